import type { AnswerTime, ReviewStep } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

interface BattleAttemptRow extends AnswerTime, Partial<ReviewStep> {
  battleId: string;
  userId: string;
  questionId: string;
  choiceIndex: number | null;
  correct: boolean;
  ms: number;
}

/** The ids follow from the battle, so saving it twice changes nothing. */
export async function insertBattleAttempts(db: Db, rows: BattleAttemptRow[]) {
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as given (
        "battleId" text, "userId" uuid, "questionId" uuid,
        "choiceIndex" smallint, correct boolean, ms numeric,
        "answeredAt" timestamptz, "answeredOn" date, stage smallint, "dueAt" timestamptz, "dueOn" date
      )
    ), added as (
      insert into attempts (user_id, id, question_id, cert_id, section_id, claimed_mode, mode,
                            choice_index, correct, ms, answered_at, answered_on)
      select "userId", overlay(overlay(md5("battleId" || "questionId") placing '3' from 13)
                               placing '8' from 17)::uuid,
             "questionId", cert_id, section_id, 'battle', 'battle',
             "choiceIndex", correct, ms, "answeredAt", "answeredOn"
      from given,
           lateral (select cert_id, section_id from questions where id = "questionId" limit 1) asked
      on conflict do nothing
      returning user_id, question_id, cert_id
    )
    insert into review_items (user_id, question_id, cert_id, stage, due_at, due_on)
    select user_id, question_id, cert_id, stage, "dueAt", "dueOn"
    from added join given on (user_id, question_id) = ("userId", "questionId")
    where stage is not null
    on conflict (user_id, question_id) do update
    set stage = excluded.stage, due_at = excluded.due_at, due_on = excluded.due_on`.execute(db);
}
