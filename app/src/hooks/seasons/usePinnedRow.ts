import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

const viewabilityConfig = { itemVisiblePercentThreshold: 95 };

/** The edge of a list beyond which a row lies, or null while it is in view. */
export function usePinnedRow(rowIndex: number) {
  const [inView, setInView] = useState<number[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setInView(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
  const beyond: 'top' | 'bottom' = inView.some((index) => index > rowIndex) ? 'top' : 'bottom';
  return {
    edge: inView.includes(rowIndex) ? null : beyond,
    listProps: { viewabilityConfig, onViewableItemsChanged },
  };
}
