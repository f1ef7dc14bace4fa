import type { LocalDate } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

export interface DailyPick {
  date: LocalDate;
  questionId: string;
}

/** The picks that stand for these days, less any whose question has been removed. */
export function listDailyPicks(db: Db, certId: string, from: LocalDate, to: LocalDate) {
  return db
    .selectFrom('dailyQuestions')
    .select(['date', 'questionId'])
    .where('certId', '=', certId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(sql<boolean>`not replaced`)
    .where(sql`(select status from questions where id = question_id)`, '=', 'active')
    .orderBy('date')
    .execute();
}

/** Fills days that have no pick, or a removed one. Where two instances race, the first stands. */
export async function offerDailyPicks(db: Db, certId: string, picks: DailyPick[]): Promise<void> {
  await sql`
    update daily_questions set replaced = true
    where cert_id = ${certId} and not replaced and date = any (${picks.map(({ date }) => date)}::date[])
      and (select status from questions where id = question_id) = 'removed'`.execute(db);
  await db
    .insertInto('dailyQuestions')
    .values(picks.map((pick) => ({ ...pick, certId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
