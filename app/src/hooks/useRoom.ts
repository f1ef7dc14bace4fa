import { useWindowDimensions } from 'react-native';

/** How much room the screen has. Larger text leaves less, just as a smaller phone does. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Columns give way to lines. */
    isNarrow: width / fontScale < 360,
    /** Decoration gives way to words. */
    isCrowded: width / fontScale < 280,
    isShort: height / fontScale < 780,
  };
}
