import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { theme, type Hue } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
  hue?: Hue;
}

export default function Meter({ share, label, hue = 'accent' }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const motion = useMotion('bar');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}
    >
      <Animated.View
        style={[styles.bar, motion, { width: `${percent}%`, backgroundColor: theme.colors[hue] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: theme.size.bar, borderRadius: theme.radius.full },
  track: { backgroundColor: theme.colors.outline },
});
