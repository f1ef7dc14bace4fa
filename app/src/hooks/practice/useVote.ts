import type { Vote, VoteValue } from '@certspar/core';
import { castVote } from '../../store/practice/answers';
import { useLearner } from '../useLearner';
import { useStudyRecord } from './useStudyRecord';

/** The learner's vote on a question: the last cast on this device, or else the one on record. */
export function useVote(questionId: string, onRecord: VoteValue | null) {
  const { id } = useLearner();
  const cast = useStudyRecord(({ votes }) => votes.find((one) => one.questionId === questionId));
  const vote: Vote = cast ?? { value: onRecord };
  return [vote, (next: Vote) => castVote(id, { ...next, questionId })] as const;
}
