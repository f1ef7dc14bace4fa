import type { HeldPack } from '../../store/practice/usePackStore';
import type { Loadable } from '../useServerData';
import { useOfflinePack } from './useOfflinePack';
import { useStudyProgress, type StudyProgress } from './useStudyProgress';

/**
 * For a screen that needs both the figures and the cached questions. `isAwaited` is true while a
 * newer pack is on its way, so that `select` can hold back a "nothing here" that may not last.
 */
export function usePackedProgress<Data>(
  select: (progress: StudyProgress, pack: HeldPack, isAwaited: boolean) => Data | undefined,
): Loadable<Data> {
  const progress = useStudyProgress();
  const pack = useOfflinePack();
  const isLoading = progress.isLoading || pack.isLoading;
  return {
    data: progress.data && pack.data && select(progress.data, pack.data, isLoading),
    isLoading,
    error: progress.error ?? pack.error,
    reload: () => progress.reload().then(pack.reload),
  };
}
