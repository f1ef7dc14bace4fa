import { useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** How far down the window an explanation can start and still be noticed above the buttons. */
const LOWEST_START = 0.58;

/** Scrolls just far enough to show that a long question has an explanation below its choices. */
export function useVerdictScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const hasShown = useRef(false);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();

  function onExplanationLayout({ nativeEvent }: LayoutChangeEvent) {
    const y = nativeEvent.layout.y - height * LOWEST_START;
    if (y > 0 && !hasShown.current) scrollRef.current?.scrollTo({ y, animated });
    hasShown.current = true;
  }

  return { scrollRef, onExplanationLayout };
}
