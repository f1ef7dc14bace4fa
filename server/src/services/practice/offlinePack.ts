import {
  OFFLINE_PACK,
  SET_SIZE,
  shiftDate,
  type OfflinePack,
  type PackRequest,
} from '@certspar/core';
import type { Context } from '../../context';
import { findQuestions, listRemovedIds } from '../../db/queries/questions/questions';
import type { Learner } from '../../db/tables/accounts';
import { requestQuestions } from '../banks/demand';
import { pickDailyQuestions } from './dailyQuestions';
import { openLearnerBank } from './learnerBank';
import { listReviewItems } from './review';
import { learnerCalendar } from './today';

/** What a device needs in order to go on studying for a few days without the server. */
export async function buildOfflinePack(
  context: Context,
  caller: { learner: Learner; address: string },
  { certId, heldIds, fillsEmptyBank }: PackRequest,
): Promise<OfflinePack> {
  const { db } = context;
  const { learner } = caller;
  const { today } = learnerCalendar(context, learner);
  const bank = await openLearnerBank(context, learner.id, certId, today);
  const { active, bankVersion, attemptCount } = bank.facts;

  // A retired certification asks nothing new, but what was missed in it can still be reviewed.
  const drawn = active ? bank.draw(OFFLINE_PACK.questions) : [];
  const pool = () => bank.sections.flatMap(({ questions }) => questions);
  const days = { from: today, count: OFFLINE_PACK.daysAhead + 1 };
  const picks = active ? await pickDailyQuestions(context, certId, pool, days) : [];
  const dueBy = shiftDate(today, OFFLINE_PACK.daysAhead);
  const [reviews, questions, picked, removedIds] = await Promise.all([
    listReviewItems(db, learner.id, { certId, dueBy, withBattleOnly: false }),
    findQuestions(db, bank.sendable(drawn.map(({ id }) => id))),
    findQuestions(db, bank.sendable(picks.map(({ questionId }) => questionId))),
    listRemovedIds(db, heldIds),
  ]);
  const mustFill = fillsEmptyBank && active && drawn.length === 0;

  return {
    certId,
    today,
    bankVersion,
    attemptCount,
    sections: bank.sections.map(({ questions, ...section }) => section),
    questions,
    seenIds: bank.sendable(drawn.filter(bank.isSeen).map(({ id }) => id)),
    reviews,
    dailies: picks.flatMap(({ date, questionId }) => {
      const question = picked.find(({ id }) => id === questionId);
      return question ? [{ date, question }] : [];
    }),
    removedIds,
    bank: mustFill
      ? await requestQuestions(context, certId, { ...caller, needed: SET_SIZE })
      : undefined,
  };
}
