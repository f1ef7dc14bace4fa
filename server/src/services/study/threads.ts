import { aiQuestionsLeft, type AiThread, type AskRequest } from '@certspar/core';
import type { Inquiry } from '../../ai/tasks/answerLearner';
import type { DataContext } from '../../context';
import { findThreadFacts, insertExchange } from '../../db/queries/study/aiExchanges';
import { inTurn } from '../../db/queries/locks';
import type { Learner } from '../../db/tables/accounts';
import { Refusal } from '../../errors';
import { learnerCalendar } from '../practice/today';

async function openThread(context: DataContext, learner: Learner, questionId: string) {
  const { now, today } = learnerCalendar(context, learner);
  const facts = await findThreadFacts(context.db, { userId: learner.id, questionId, today });
  const { isInBattle, question, exchanges } = facts;
  // Every thread closes. Otherwise a player could paste the open question into another one, or
  // learn which questions are still to come from the ones that are refused.
  if (isInBattle) throw new Refusal(409, 'in_battle', 'Ask AI is back once your battle is over.');
  if (!question) {
    throw new Refusal(403, 'not_answered', 'Answer this question first, then ask about it.');
  }
  return { now, today, question, exchanges, questionsLeft: aiQuestionsLeft(learner.plan, facts) };
}

export async function readThread(
  context: DataContext,
  learner: Learner,
  questionId: string,
): Promise<AiThread> {
  const { question, exchanges, questionsLeft } = await openThread(context, learner, questionId);
  return { question, items: exchanges, questionsLeft };
}

/** Takes one of the day's questions, or refuses. One that was answered before takes none. */
export function admitQuestion(
  context: DataContext,
  learner: Learner,
  questionId: string,
  { text, choiceIndex, clientId }: AskRequest,
) {
  return inTurn(context.db, `ask ai ${learner.id}`, async (db) => {
    const thread = await openThread({ ...context, db }, learner, questionId);
    const { now, today, question, exchanges, questionsLeft } = thread;

    const exchange = exchanges.find((one) => one.clientId === clientId && one.text === text);
    if (exchange) return { exchange, questionsLeft };
    if (questionsLeft === 0) {
      throw new Refusal(429, 'ask_limit', "You've used today's AI questions. More come tomorrow.");
    }

    const asked = { userId: learner.id, questionId, clientId, askedAt: now, askedOn: today };
    const { id } = await insertExchange(db, asked);
    const inquiry: Inquiry = {
      question: { ...question, choiceIndex: choiceIndex ?? question.choiceIndex },
      earlier: exchanges,
      text,
    };
    return {
      exchange: { id, text, answer: '', askedAt: now.toISOString() },
      questionsLeft: questionsLeft - 1,
      inquiry,
    };
  });
}

/** With an `inquiry`, the exchange has yet to be answered. */
export type Admission = Awaited<ReturnType<typeof admitQuestion>>;
