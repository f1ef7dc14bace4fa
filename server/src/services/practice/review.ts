import {
  cursorAt,
  REVIEW_PAGE_SIZE,
  type Page,
  type ReviewItem,
  type ReviewQuery,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { findQuestions } from '../../db/queries/questions/questions';
import { listReviewRows, type ReviewScope } from '../../db/queries/practice/reviewItems';
import type { Learner } from '../../db/tables/accounts';
import { learnerCalendar } from './today';

export async function listReviewItems(db: Db, userId: string, scope: ReviewScope) {
  const rows = await listReviewRows(db, userId, scope);
  const questions = await findQuestions(
    db,
    rows.map(({ questionId }) => questionId),
  );
  return rows.flatMap(({ battleOnly, dueAt, ...row }, index): ReviewItem[] => {
    const question = questions[index];
    if (!question) return [];
    return [{ ...row, userId, dueAt: dueAt.toISOString(), question: { ...question, battleOnly } }];
  });
}

export async function listDueReviews(
  context: DataContext,
  learner: Learner,
  { certId, cursor }: ReviewQuery,
): Promise<Page<ReviewItem>> {
  const { today } = learnerCalendar(context, learner);
  const scope = { dueBy: today, certId, after: cursor, withBattleOnly: true };
  const items = await listReviewItems(context.db, learner.id, scope);
  const last = items[REVIEW_PAGE_SIZE - 1];
  return { items, nextCursor: last ? cursorAt(last.dueOn, last.questionId) : null };
}
