import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { theme } from '../constants/theme';
import { useOnline } from './useOnline';

/** A list's `refreshControl`. It spins for a pull only, not for a reload in the background. */
export function usePullToRefresh(reload: () => Promise<unknown>) {
  const [isPulled, setPulled] = useState(false);
  const isOnline = useOnline();

  function refresh() {
    setPulled(true);
    void reload().finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      tintColor={theme.colors.accent}
    />
  );
}
