import { randomUUID } from 'node:crypto';
import { recordBattleAttempts } from '../src/services/practice/battleAttempts';
import { castVote } from '../src/services/votes/voting';
import { signInNewLearner } from './learners';

/** Records a learner's answers, outside the weekly allowance. They are right unless told otherwise. */
export function recordAnswers({ db, clock }, userId, questions, choice) {
  const attempts = questions.map(({ id, correctIndex }) => {
    const choiceIndex = choice === undefined ? correctIndex : choice;
    return { userId, questionId: id, choiceIndex, correct: choiceIndex === correctIndex, ms: 900 };
  });
  const battle = { battleId: randomUUID(), endedAt: clock.now(), attempts };
  return db.transaction().execute((transaction) => recordBattleAttempts(transaction, battle));
}

/** Has this many new learners answer a question and vote on it. */
export async function gatherVotes(context, question, { good = 0, bad = 0 }) {
  for (const value of [...Array(good).fill('good'), ...Array(bad).fill('bad')]) {
    const { user } = await signInNewLearner(context);
    await recordAnswers(context, user.id, [question]);
    await castVote(context, user.id, question.id, { value });
  }
}
