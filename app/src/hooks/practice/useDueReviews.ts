import { isDue, SET_SIZE, type ReviewQuestion, type ReviewStep } from '@certspar/core';
import { randomUUID } from 'expo-crypto';
import { fetchDueReviews } from '../../services/practice';
import { startReview } from '../../store/practice/startSet';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';
import { usePackedProgress } from './usePackedProgress';
import { useStudyRecord } from './useStudyRecord';

export type DueReview = ReviewStep & { id: string } & (
    { question: ReviewQuestion } | { question?: never; term: string }
  );

/** Today's cards and questions, longest overdue first: cached, or else needing a connection. */
export function useDueReviews() {
  const learner = useLearner();
  const certId = learner.targetCertId;
  const waiting = useStudyRecord(({ outbox }) => outbox.attempts);
  const held = usePackedProgress((progress, { reviews }, isAwaited) => ({
    ...progress,
    isAwaited,
    cached: reviews.filter((item) => isDue(item, progress.today)),
  }));
  const { cached = [], cardsDue = [], today, attemptCount, isAwaited } = held.data ?? {};
  const questionsDue = (held.data?.reviewsDue ?? 0) - cardsDue.length;
  const served = useServerData(
    ['review', certId, today, attemptCount],
    () => fetchDueReviews(certId),
    {
      enabled: questionsDue > cached.length,
    },
  );

  const battleOnly = (served.data?.items ?? []).filter(
    ({ question }) => question.battleOnly && !waiting.some((one) => one.questionId === question.id),
  );
  const items: DueReview[] = [
    ...[...cached, ...battleOnly].map((item) => ({ ...item, id: item.questionId })),
    ...cardsDue.map(({ id, term, step }) => ({ ...step, id, term })),
  ].sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  const mayBeMore = isAwaited || (questionsDue > 0 && !served.data);
  const data = held.data && (items.length > 0 || !mayBeMore) ? items : undefined;
  const questions = items.flatMap(({ question }) => question ?? []).slice(0, SET_SIZE);

  return {
    source: {
      data,
      isLoading: held.isLoading || served.isLoading,
      // What the device holds can be reviewed whether or not the server answers.
      error: data ? null : (held.error ?? served.error),
      reload: () => Promise.all([held.reload(), served.reload()]),
    },
    setSize: questions.length,
    cardCount: cardsDue.length,
    begin: () => startReview(learner, randomUUID(), questions),
  };
}
