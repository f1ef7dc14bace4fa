import { randomUUID } from 'node:crypto';
import type { Question } from '@certspar/core';
import type { DataContext } from '../src/context';
import type { SessionContext } from '../src/services/accounts/sessions';
import { recordBattleAttempts } from '../src/services/practice/battleAttempts';
import { castVote } from '../src/services/votes/voting';
import { signInNewLearner } from './learners';

/** Records a learner's answers outside the weekly allowance: the right ones, or else `choice`. */
export function recordAnswers(
  { db, clock }: DataContext,
  userId: string,
  questions: Question[],
  choice?: number | null,
): Promise<void> {
  const attempts = questions.map(({ id, correctIndex }) => {
    const choiceIndex = choice === undefined ? correctIndex : choice;
    return { userId, questionId: id, choiceIndex, correct: choiceIndex === correctIndex, ms: 900 };
  });
  const battle = { battleId: randomUUID(), endedAt: clock.now(), attempts };
  return db.transaction().execute((transaction) => recordBattleAttempts(transaction, [battle]));
}

/** Has this many new learners answer a question and vote on it. */
export async function gatherVotes(
  context: DataContext & SessionContext,
  question: Question,
  { good = 0, bad = 0 },
): Promise<void> {
  for (let voter = 0; voter < good + bad; voter++) {
    const { user } = await signInNewLearner(context);
    await recordAnswers(context, user.id, [question]);
    await castVote(context, user.id, question.id, { value: voter < good ? 'good' : 'bad' });
  }
}
