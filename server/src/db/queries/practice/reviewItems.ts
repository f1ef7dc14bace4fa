import { REVIEW_PAGE_SIZE, type LocalDate, type ReviewStep } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { LOWEST_ID } from '../fragments';
import { liveQuestionIds } from '../battles/liveQuestions';

const SOONEST = ['-infinity', LOWEST_ID] as const;

export interface ReviewScope {
  dueBy: LocalDate;
  /** Without one, every certification. */
  certId?: string;
  after?: readonly [dueOn: string, questionId: string];
  withBattleOnly: boolean;
}

type ReviewRow = Omit<ReviewStep, 'dueAt'> & {
  questionId: string;
  dueAt: Date;
  battleOnly: boolean;
};

/** One page, longest overdue first. */
export async function listReviewRows(db: Db, userId: string, scope: ReviewScope) {
  const [dueOn, questionId] = scope.after ?? SOONEST;
  const { rows } = await sql<ReviewRow>`
    select question_id, stage, due_at, due_on, battle_only
    from review_items,
         lateral (select status, battle_only from questions where id = question_id limit 1) asked
    where user_id = ${userId} and due_on <= ${scope.dueBy}
      and (due_on, question_id) > (${dueOn}::date, ${questionId}::uuid)
      and cert_id = coalesce(${scope.certId}, cert_id)
      and status = 'active' and (${scope.withBattleOnly} or not battle_only)
      and question_id <> all (${liveQuestionIds(userId)})
    order by due_on, question_id limit ${sql.lit(REVIEW_PAGE_SIZE)}`.execute(db);
  return rows;
}

/** Puts each of a locked learner's questions at its step. One without a step leaves the queue. */
export async function saveReviewSteps(
  db: Db,
  userId: string,
  steps: (Partial<ReviewStep> & { questionId: string; certId: string })[],
): Promise<void> {
  if (steps.length === 0) return;
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(steps)}) as given (
        "questionId" uuid, "certId" text, stage smallint, "dueAt" timestamptz, "dueOn" date)
    ), cleared as (
      -- Found one by one, or the planner would read the learner's whole queue.
      delete from review_items where ctid = any (array(
        select (select ctid from review_items where (user_id, question_id) = (${userId}, "questionId"))
        from given where stage is null))
    )
    insert into review_items (user_id, question_id, cert_id, stage, due_at, due_on)
    select ${userId}, * from given where stage is not null
    on conflict (user_id, question_id) do update
    set stage = excluded.stage, due_at = excluded.due_at, due_on = excluded.due_on`.execute(db);
}
