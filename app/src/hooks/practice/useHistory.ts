import type { AnsweredQuestion, AttemptMode } from '@certspar/core';
import { fetchAnsweredQuestion, fetchHistory, fetchModeTotals } from '../../services/practice';
import { sendOutbox } from '../../store/practice/outbox';
import { useLearner } from '../useLearner';
import { usePagedData, useServerData, type Loadable } from '../useServerData';
import { useStudyRecord } from './useStudyRecord';

/** History should hold the answer just given, but is worth showing even if that cannot be sent. */
function useAfterSync() {
  const learner = useLearner();
  return <Reply>(load: () => Promise<Reply>) => sendOutbox(learner).then(load, load);
}

export function useModeTotals() {
  const afterSync = useAfterSync();
  return useServerData(['attempt-totals'], () => afterSync(fetchModeTotals), { keepOffline: true });
}

export function useHistory(mode: AttemptMode | undefined) {
  const afterSync = useAfterSync();
  return usePagedData(['attempts', mode], (cursor) => afterSync(() => fetchHistory(mode, cursor)));
}

/** A question of a set on this device opens at once, and offline. Any other is fetched. */
export function useAnsweredQuestion(questionId: string): Loadable<AnsweredQuestion> {
  const held = useStudyRecord(({ sets }) =>
    sets.flatMap(({ questions }) => questions).find(({ id }) => id === questionId),
  );
  const source = useServerData(['question', questionId], () => fetchAnsweredQuestion(questionId), {
    enabled: !held,
  });
  return held ? { ...source, data: { ...held, vote: null } } : source;
}
