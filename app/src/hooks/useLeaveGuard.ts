import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Holds back every way out of a screen that has unsaved work. While one is held, it returns the
 * two answers of a `ConfirmSheet`.
 */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setWayOut(data.action));

  if (!wayOut) return null;
  return { onConfirm: () => navigation.dispatch(wayOut), onCancel: () => setWayOut(null) };
}
