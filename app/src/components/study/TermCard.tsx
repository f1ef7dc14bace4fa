import type { GlossaryTerm } from '@certspar/core';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Stack from '../Stack';
import Tappable from '../Tappable';
import SwipeCard from './SwipeCard';

interface Props {
  card: GlossaryTerm;
  onMark(known: boolean): void;
}

/** A term that flips to its definition. Give each card a key of its own. */
export default function TermCard({ card: { term, definition }, onMark }: Props) {
  const [isFlipped, setFlipped] = useState(false);
  const width = useSharedValue(1);
  const turning = useAnimatedStyle(() => ({ transform: [{ scaleX: width.get() }] }));

  function flip() {
    const unfold = withTiming(1, { duration: theme.motion.reveal });
    width.set(withSequence(withTiming(0.1, { duration: 0 }), unfold));
    setFlipped(!isFlipped);
    AccessibilityInfo.announceForAccessibility(isFlipped ? term : definition);
  }

  return (
    <Animated.View style={[styles.area, turning]}>
      <SwipeCard onSwipe={onMark}>
        <Tappable onPress={flip} style={[styles.area, styles.face]}>
          <AppText variant="label" tone="accent">
            {isFlipped ? 'Definition' : 'Term'}
          </AppText>
          <Stack gap="md" style={styles.words}>
            <AppText variant={isFlipped ? 'question' : 'headline'} align="center">
              {term}
            </AppText>
            {isFlipped && <AppText align="center">{definition}</AppText>}
          </Stack>
          <AppText variant="small" tone="faint">
            Tap to flip
          </AppText>
        </Tappable>
      </SwipeCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  face: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.lg,
    padding: theme.space.xl,
  },
  words: { alignSelf: 'stretch' },
});
