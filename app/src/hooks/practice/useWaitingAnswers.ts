import { useStudyRecord } from './useStudyRecord';

/** How many of the learner's answers have yet to reach the server. */
export function useWaitingAnswers(): number {
  return useStudyRecord(({ outbox }) => outbox.attempts.length);
}
