import type { Vote, VoteReply } from '@certspar/core';
import type { DataContext } from '../../context';
import { findTally, saveVote } from '../../db/queries/votes/votes';
import { found, Refusal } from '../../errors';

export async function castVote(
  { db }: DataContext,
  userId: string,
  questionId: string,
  vote: Vote,
): Promise<VoteReply> {
  await saveVote(db, { userId, questionId }, vote);
  const { answered, ...tally } = found(await findTally(db, { userId, questionId }), 'question');
  if (!answered) throw new Refusal(403, 'not_answered', 'Answer this question before you vote.');
  return { questionId, value: vote.value, reason: vote.reason ?? null, ...tally };
}
