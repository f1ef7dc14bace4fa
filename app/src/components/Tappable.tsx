import { useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { theme } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & Pick<ViewProps, 'style'>;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: big enough for a thumb, and visibly pressed. */
export default function Tappable({ style, ...rest }: Props) {
  const [isPressed, setPressed] = useState(false);
  const motion = useMotion('press');
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, motion, isPressed && !rest.disabled && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: theme.size.touch, minWidth: theme.size.touch },
  pressed: { opacity: 0.7 },
});
