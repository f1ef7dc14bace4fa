import {
  attemptModeSchema,
  cursorAt,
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
} from '../../db/queries/practice/attemptHistory';
import { findQuestions } from '../../db/queries/questions/questions';
import { notFound } from '../../errors';
import { readPage } from '../paging';

const PAGE_SIZE = 30;
const MODES = attemptModeSchema.options;

export function listHistory(
  db: Db,
  userId: string,
  { mode, cursor }: HistoryQuery,
): Promise<Page<PastAttempt>> {
  const before = cursor && ([new Date(cursor[0]).toISOString(), cursor[1]] as const);
  const modes = mode ? [mode] : MODES;
  return readPage(
    (limit) => listAttempts(db, userId, { modes, before, limit }),
    ({ answeredAt, id }) => cursorAt(answeredAt, id),
    PAGE_SIZE,
  );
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
