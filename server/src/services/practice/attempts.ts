import {
  replayAttempts,
  type AttemptBatch,
  type AttemptMode,
  type AttemptReceipt,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import {
  changeAttemptMode,
  findMarkingFacts,
  insertAttempts,
  type AttemptRow,
  type SavedAttempt,
} from '../../db/queries/practice/attempts';
import { saveReviewSteps } from '../../db/queries/practice/reviewItems';
import { lockStudyRecords } from '../../db/queries/practice/streaks';
import type { Learner } from '../../db/tables/accounts';
import { notFound, unauthorized } from '../../errors';
import { finishAnsweredSets, saveDeviceSets } from './deviceSets';
import { markAttempt, readAttempts } from './marking';
import { findOverview } from './overview';
import { updateStreaks } from './streaks';
import { withTheirSets } from './unnamedSets';

/** Saves new answers as if they had come in the order in which they were given. */
async function weaveIn(db: Db, userId: string, rows: AttemptRow[], earlier: SavedAttempt[]) {
  const { judged, steps } = replayAttempts([...earlier, ...rows]);
  const added: (AttemptRow & { mode: AttemptMode })[] = [];
  for (const { attempt, mode } of judged) {
    if (!('mode' in attempt)) added.push({ ...attempt, mode });
    else if (attempt.mode !== mode) await changeAttemptMode(db, userId, attempt.id, mode);
  }
  await insertAttempts(db, userId, added);

  const moved = added.filter(({ correct, mode }) => !correct || mode === 'review');
  const certIds = new Map(moved.map(({ questionId, certId }) => [questionId, certId]));
  await saveReviewSteps(
    db,
    userId,
    [...certIds].map(([questionId, certId]) => ({ questionId, certId, ...steps.get(questionId) })),
  );
}

async function saveBatch(transaction: Db, userId: string, batch: AttemptBatch, now: Date) {
  const [holder] = await lockStudyRecords(transaction, [userId]);
  if (!holder) throw unauthorized();
  const arrival = { now, timezone: holder.timezone };
  await saveDeviceSets(transaction, userId, batch.sessions, arrival);

  const { attempts: sent, rejected } = readAttempts(batch.attempts);
  const attempts = await withTheirSets(transaction, userId, sent);
  const facts = await findMarkingFacts(transaction, userId, attempts);
  const questions = new Map(facts.questions.map((question) => [question.id, question]));
  const sets = new Map(facts.sets.map((set) => [set.id, set]));
  const savedIds = new Set(facts.savedIds);
  const postponed: string[] = [];
  const rows: AttemptRow[] = [];

  for (const attempt of attempts.filter(({ id }) => !savedIds.has(id))) {
    const { id, questionId, sessionId } = attempt;
    const question = questions.get(questionId);
    if (!question) rejected.push({ id, code: 'not_found', message: notFound('question').message });
    // Marking it now would tell a player, through their figures, whether that choice is the key.
    else if (facts.liveIds.includes(questionId)) postponed.push(id);
    else rows.push(markAttempt(attempt, question, sets.get(sessionId ?? ''), arrival));
  }

  if (rows.length > 0) {
    await weaveIn(transaction, userId, rows, facts.earlier);
    const dates = rows.map(({ answeredOn }) => answeredOn);
    await updateStreaks(transaction, [{ holder, dates }]);
  }
  await finishAnsweredSets(transaction, userId, { rows, known: facts.sets, now });
  return { accepted: [...savedIds, ...rows.map(({ id }) => id)], rejected, postponed };
}

/** Records a device's answers. What comes of them is the same in any order and any batches. */
export async function recordAttempts(
  context: DataContext,
  learner: Learner,
  batch: AttemptBatch,
): Promise<AttemptReceipt> {
  const outcome = await context.db
    .transaction()
    .execute((transaction) => saveBatch(transaction, learner.id, batch, context.clock.now()));
  return { ...outcome, overview: await findOverview(context, learner, batch.certId) };
}
