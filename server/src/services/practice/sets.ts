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
import type { OpenSet } from '../../db/queries/practice/drawFacts';
import { finishSets, insertSet, shortenSet } from '../../db/queries/practice/practiceSessions';
import { findQuestions } from '../../db/queries/questions/questions';
import type { Learner } from '../../db/tables/accounts';
import { notFound, rateLimited, Refusal } from '../../errors';
import { noteBankUse } from '../banks/demand';
import { retiredCertification } from '../catalog/lookup';
import { requireQuestions } from './awaitedBank';
import { openLearnerBank, type LearnerBank } from './learnerBank';
import { learnerCalendar } from './today';

const MOST_TRIES = 20;

const LIMIT_MESSAGES: Record<PracticeLimit, string> = {
  practice_limit: "You've used this week's practice questions. They come back on Monday.",
  section_limit: "You've used this week's Section Practice. It comes back on Monday.",
};

interface Start extends SetRequest {
  learner: Learner;
  address: string;
  /** The bank will not grow for now, so a short set is better than none. */
  takesFewer?: boolean;
}

/** What was answered, and then as much of the rest as is still there and still allowed. */
async function resumeSet({ db }: Context, bank: LearnerBank, set: OpenSet, size: number) {
  const answeredIds = set.answers.map(({ questionId }) => questionId);
  const questionIds = [...answeredIds, ...set.unansweredIds.slice(0, size)];
  if (questionIds.length < set.questionIds.length) {
    await shortenSet(db, bank.userId, set.id, questionIds);
  }
  const questions = await findQuestions(db, bank.sendable(questionIds));
  return { ...set, questions, startedAt: new Date(set.startedAt).toISOString() };
}

/** Gives nothing if another start by this learner came between its reading and its writing. */
async function tryToStart(
  context: Context,
  start: Start,
): Promise<PracticeSession | { needed: number } | undefined> {
  const { db } = context;
  const { learner, certId, mode, sectionId = null, id = randomUUID() } = start;
  const { now, today } = learnerCalendar(context, learner);
  const bank = await openLearnerBank(context, learner.id, certId, today);
  const { active, usage, openSets, nextTurn } = bank.facts;
  if (!active) throw retiredCertification();
  if (sectionId && !bank.sections.some((one) => one.id === sectionId)) throw notFound('section');

  const unfinished = openSets.filter(({ unansweredIds }) => unansweredIds.length > 0);
  const emptiedIds = openSets.filter((set) => !unfinished.includes(set)).map((set) => set.id);
  await finishSets(db, learner.id, emptiedIds, now);

  const decision = decideSetStart(sectionId, unfinished, allowanceOf(learner.plan, usage, today));
  if (decision.limit) throw new Refusal(403, decision.limit, LIMIT_MESSAGES[decision.limit]);
  const { resume, size } = decision;
  if (resume) return { certId, mode, ...(await resumeSet(context, bank, resume, size)) };

  const questionIds = bank.draw(size, sectionId).map((entry) => entry.id);
  // The picker has shown a section's size, so a small one starts as it is.
  const least = start.takesFewer || sectionId ? 1 : size;
  if (questionIds.length < least) return { needed: size };

  const set = { id, certId, sectionId, questionIds, startedAt: now.toISOString() };
  const [isSaved, questions] = await Promise.all([
    insertSet(db, learner.id, { ...set, startedOn: today, drawnOffline: false }, nextTurn),
    findQuestions(db, bank.sendable(questionIds)),
    noteBankUse(context, certId, bank.use),
  ]);
  return isSaved ? { ...set, mode, questions, answers: [] } : undefined;
}

async function openSet(context: Context, start: Start) {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    // The device's own id may be what was taken.
    const opened = await tryToStart(context, tries === 0 ? start : { ...start, id: undefined });
    if (opened) return opened;
  }
  throw rateLimited();
}

/** Resumes the learner's unfinished set or draws a new one, or else says how the bank is filling. */
export async function startSet(
  context: Context,
  start: Start,
): Promise<PracticeSession | BankStatus> {
  const full = await openSet(context, start);
  if ('questions' in full) return full;

  const { certId, learner, address } = start;
  const demand = { learner, address, needed: full.needed, sectionId: start.sectionId ?? undefined };
  const status = await requireQuestions(context, certId, demand);
  if (status.state !== 'ready') return status;
  const short = await openSet(context, { ...start, takesFewer: true });
  return 'questions' in short ? short : status;
}
