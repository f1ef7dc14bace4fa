import { randomUUID } from 'node:crypto';
import {
  allowanceOf,
  decideSetStart,
  type BankStatus,
  type PracticeLimit,
  type PracticeSession,
  type SetRequest,
} from '@certspar/core';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import type { OpenSet } from '../../db/queries/drawFacts';
import { finishSets, insertSet, saveSets } from '../../db/queries/practiceSessions';
import { findQuestions } from '../../db/queries/questions';
import { lockStudyRecords } from '../../db/queries/streaks';
import type { Learner } from '../../db/tables/accounts';
import { notFound, Refusal, unauthorized } from '../../errors';
import { noteBankUse, requestQuestions } from '../banks/demand';
import { retiredCertification } from '../catalog/lookup';
import { openLearnerBank, type LearnerBank } from './learnerBank';
import { learnerCalendar } from './today';

const LIMIT_MESSAGES: Record<PracticeLimit, string> = {
  practice_limit: "You've used this week's practice questions. They come back on Monday.",
  section_limit: "You've used this week's Section Practice. It comes back on Monday.",
};

interface Start extends SetRequest {
  learner: Learner;
  /** The bank will not grow for now, so a short set is better than none. */
  takesFewer: boolean;
}

type Opened = { bank: LearnerBank; set: Omit<OpenSet, 'unansweredIds'> } | { needed: number };

async function openSet(context: Context, transaction: Db, start: Start): Promise<Opened> {
  const { learner, certId, sectionId = null } = start;
  const userId = learner.id;
  if ((await lockStudyRecords(transaction, [userId])).length === 0) throw unauthorized();
  const { now, today } = learnerCalendar(context, learner);
  const bank = await openLearnerBank(context, transaction, { userId, certId, today });
  const { active, usage, openSets } = bank.facts;
  if (!active) throw retiredCertification();
  if (sectionId && !bank.sections.some(({ id }) => id === sectionId)) throw notFound('section');

  const unfinished = openSets.filter(({ unansweredIds }) => unansweredIds.length > 0);
  const emptiedIds = openSets.filter((set) => !unfinished.includes(set)).map(({ id }) => id);
  await finishSets(transaction, userId, emptiedIds, now);

  const decision = decideSetStart(sectionId, unfinished, allowanceOf(learner.plan, usage, today));
  if (decision.limit) throw new Refusal(403, decision.limit, LIMIT_MESSAGES[decision.limit]);
  const { resume, size } = decision;
  const origin = { certId, startedOn: today, drawnOffline: false };

  if (resume) {
    const answeredIds = resume.answers.map(({ questionId }) => questionId);
    const set = {
      ...resume,
      questionIds: [...answeredIds, ...resume.unansweredIds.slice(0, size)],
    };
    const isCutShort = set.questionIds.length < resume.questionIds.length;
    if (isCutShort) await saveSets(transaction, userId, [{ ...set, ...origin }]);
    return { bank, set };
  }

  const questionIds = bank.draw(size, sectionId).map(({ id }) => id);
  // The picker has shown a section's size, so a small one starts as it is.
  const least = start.takesFewer || sectionId ? 1 : size;
  if (questionIds.length < least) return { needed: size };
  const set = {
    id: start.id ?? randomUUID(),
    sectionId,
    questionIds,
    startedAt: now.toISOString(),
  };
  if (!(await insertSet(transaction, userId, { ...set, ...origin }))) {
    throw new Refusal(409, 'id_taken', 'A set with this id has been started already.');
  }
  return { bank, set: { ...set, answers: [] } };
}

/** Resumes the learner's unfinished set or draws a new one, or else says how the bank is filling. */
export async function startSet(
  context: Context,
  caller: { learner: Learner; address: string },
  request: SetRequest,
): Promise<PracticeSession | BankStatus> {
  const { certId, mode } = request;
  const open = (takesFewer: boolean) =>
    context.db
      .transaction()
      .execute((db) => openSet(context, db, { ...request, learner: caller.learner, takesFewer }));

  let opened = await open(false);
  if ('needed' in opened) {
    const demand = { ...caller, needed: opened.needed, sectionId: request.sectionId ?? undefined };
    const status = await requestQuestions(context, certId, demand);
    if (status.state === 'ready') opened = await open(true);
    if ('needed' in opened) return status;
  }

  const { bank, set } = opened;
  const questions = await findQuestions(context.db, bank.sendable(set.questionIds));
  await noteBankUse(context, certId, bank.use);
  return { ...set, certId, mode, questions, startedAt: new Date(set.startedAt).toISOString() };
}
