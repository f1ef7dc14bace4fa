import { useQuery } from '@tanstack/react-query';
import { refreshPack } from '../../store/practice/refresh';
import {
  isPackBehind,
  packOf,
  usePackStore,
  type HeldPack,
} from '../../store/practice/usePackStore';
import { useLearner } from '../useLearner';
import type { Loadable } from '../useServerData';
import { useStudyRecord } from './useStudyRecord';
import { useWaitingAnswers } from './useWaitingAnswers';

/** The cached questions, which are fetched anew whenever an overview shows them to be behind. */
export function useOfflinePack(): Loadable<HeldPack> {
  const learner = useLearner();
  const pack = usePackStore((state) => packOf(learner, state));
  const overview = useStudyRecord((record) => record.overview);
  // A new pack would know nothing of the answers that are still waiting.
  const isSettled = useWaitingAnswers() === 0;
  const isBehind = !pack || (overview?.certId === pack.certId && isPackBehind(pack, overview));
  const state = pack && overview && [overview.today, overview.bankVersion, overview.attemptCount];

  const { isFetching, error, refetch } = useQuery({
    queryKey: ['offline-pack', learner.targetCertId, state],
    queryFn: () => refreshPack(learner).then(() => null),
    enabled: isBehind && isSettled,
    staleTime: 0,
  });
  return { data: pack, isLoading: isFetching, error, reload: async () => isSettled && refetch() };
}
