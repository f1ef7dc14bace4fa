import type { AttemptMode, PastAttempt, VoteValue } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { LOWEST_ID } from '../fragments';
import { liveQuestionIds } from '../battles/liveQuestions';

const NEWEST = ['infinity', LOWEST_ID] as const;

interface HistoryPage {
  modes: readonly AttemptMode[];
  before: readonly [answeredAt: string, id: string] | undefined;
  limit: number;
}

/** Newest first. Each mode gives a page from its own stretch of the index, and these are merged. */
export async function listAttempts(db: Db, userId: string, page: HistoryPage) {
  const [answeredAt, id] = page.before ?? NEWEST;
  const { rows } = await sql<Omit<PastAttempt, 'answeredAt'> & { answeredAt: Date }>`
    select past.*, (select stem from questions where id = past.question_id)
    from unnest(array[${sql.join(page.modes)}]) wanted (mode), lateral (
      select id, question_id, mode, choice_index, correct, ms, answered_at from attempts
      where user_id = ${userId} and mode = wanted.mode
        and (answered_at, id) < (${answeredAt}::timestamptz, ${id}::uuid)
        and question_id <> all (${liveQuestionIds(userId)})
      order by answered_at desc, id desc limit ${sql.lit(page.limit)}) past
    order by answered_at desc, id desc limit ${sql.lit(page.limit)}`.execute(db);
  return rows.map((row): PastAttempt => ({ ...row, answeredAt: row.answeredAt.toISOString() }));
}

export function listModeTotals(db: Db, userId: string) {
  return db
    .selectFrom('attemptTotals')
    .select(['mode', 'answered', 'correct'])
    .where('userId', '=', userId)
    .where('answered', '>', 0)
    .execute();
}

/** Nothing unless the learner has attempted the question and is not now asked it in a battle. */
export async function findAttemptedQuestion(db: Db, userId: string, questionId: string) {
  const { rows } = await sql<{ vote: VoteValue | null }>`
    select value as vote from attempts left join votes using (user_id, question_id)
    where attempts.user_id = ${userId} and attempts.question_id = ${questionId}
      and attempts.question_id <> all (${liveQuestionIds(userId)})
    limit 1`.execute(db);
  return rows[0];
}
