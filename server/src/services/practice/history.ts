import {
  attemptModeSchema,
  type AnsweredQuestion,
  type HistoryQuery,
  type Page,
  type PastAttempt,
} from '@certspar/core';
import type { Db } from '../../db/connection';
import {
  findAttemptedQuestion,
  listAttempts,
  listModeTotals,
} from '../../db/queries/attemptHistory';
import { findQuestions } from '../../db/queries/questions';
import { notFound } from '../../errors';

const PAGE_SIZE = 30;
const MODES = attemptModeSchema.options;

export async function listHistory(
  db: Db,
  userId: string,
  { mode, cursor }: HistoryQuery,
): Promise<Page<PastAttempt>> {
  const before = cursor && ([new Date(cursor[0]).toISOString(), cursor[1]] as const);
  const page = { modes: mode ? [mode] : MODES, before, limit: PAGE_SIZE };
  const items = await listAttempts(db, userId, page);
  const last = items[PAGE_SIZE - 1];
  return { items, nextCursor: last ? `${last.answeredAt}_${last.id}` : null };
}

export async function totalHistory(db: Db, userId: string) {
  const totals = await listModeTotals(db, userId);
  return { items: totals.sort((a, b) => MODES.indexOf(a.mode) - MODES.indexOf(b.mode)) };
}

export async function showAttemptedQuestion(
  db: Db,
  userId: string,
  questionId: string,
): Promise<AnsweredQuestion> {
  const attempted = await findAttemptedQuestion(db, userId, questionId);
  const [question] = attempted ? await findQuestions(db, [questionId]) : [];
  if (!attempted || !question) throw notFound('question');
  return { ...question, ...attempted };
}
