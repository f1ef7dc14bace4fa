import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { theme } from '../../constants/theme';

interface Props {
  onSwipe(isRightward: boolean): void;
  children: ReactNode;
}

/** Points that a finger travels before the card follows, and before letting go counts. */
const SLACK = 12;
const REACH = 90;
const EDGE_COLOURS = [theme.colors.caution, theme.colors.outlineStrong, theme.colors.right];
const SETTLE = { duration: theme.motion.reveal };

export default function SwipeCard({ onSwipe, children }: Props) {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-SLACK, SLACK])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && Math.abs(translationX) >= REACH) scheduleOnRN(onSwipe, translationX > 0);
      else offset.set(withTiming(0, SETTLE));
    });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 24}deg` }],
    borderColor: interpolateColor(offset.get(), [-REACH, 0, REACH], EDGE_COLOURS),
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.card, dragged]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  },
});
