import { isDue, SET_SIZE } from '@certspar/core';
import { randomUUID } from 'expo-crypto';
import { fetchDueReviews } from '../../services/practice';
import { startReview } from '../../store/practice/startSet';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';
import { usePackedProgress } from './usePackedProgress';
import { useStudyRecord } from './useStudyRecord';

/** Today's review items, longest overdue first: the cached ones, and those that need a connection. */
export function useDueReviews() {
  const learner = useLearner();
  const certId = learner.targetCertId;
  const waiting = useStudyRecord(({ outbox }) => outbox.attempts);
  const held = usePackedProgress((progress, { reviews }, isAwaited) => ({
    ...progress,
    isAwaited,
    cached: reviews.filter((item) => isDue(item, progress.today)),
  }));
  const { cached = [], reviewsDue = 0, today, attemptCount, isAwaited } = held.data ?? {};
  const served = useServerData(
    ['review', certId, today, attemptCount],
    () => fetchDueReviews(certId),
    {
      enabled: reviewsDue > cached.length,
    },
  );

  const battleOnly = (served.data?.items ?? []).filter(
    ({ question }) => question.battleOnly && !waiting.some((one) => one.questionId === question.id),
  );
  const items = [...cached, ...battleOnly]
    .map((item) => ({ ...item, id: item.questionId }))
    .sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  const mayBeMore = isAwaited || (reviewsDue > 0 && !served.data);
  const data = held.data && (items.length > 0 || !mayBeMore) ? items : undefined;
  const questions = items.slice(0, SET_SIZE).map(({ question }) => question);

  return {
    source: {
      data,
      isLoading: held.isLoading || served.isLoading,
      // What the device holds can be reviewed whether or not the server answers.
      error: data ? null : (held.error ?? served.error),
      reload: () => Promise.all([held.reload(), served.reload()]),
    },
    begin: () => startReview(learner, randomUUID(), questions),
  };
}
