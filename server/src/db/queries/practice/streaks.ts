import type { LocalDate, Streak } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { givenRows } from '../fragments';

export type StreakHolder = Streak & { id: string; timezone: string };

/** Whatever changes a learner's study record takes this lock first. A deleted account is left out. */
export async function lockStudyRecords(transaction: Db, userIds: readonly string[]) {
  const { rows } = await sql<StreakHolder>`
    select id, timezone, streak, last_study_date, freeze_used_week from users
    where id = any (${userIds}::uuid[]) order by id for no key update`.execute(transaction);
  return rows;
}

export async function saveStreaks(transaction: Db, holders: StreakHolder[]): Promise<void> {
  await sql`
    update users
    set streak = given.streak, last_study_date = "lastStudyDate", freeze_used_week = "freezeUsedWeek"
    from ${givenRows(holders, 'id uuid, streak integer, "lastStudyDate" date, "freezeUsedWeek" text')}
    where users.id = any (${holders.map(({ id }) => id)}) and users.id = given.id
  `.execute(transaction);
}

export async function listStudyDates(db: Db, userId: string): Promise<LocalDate[]> {
  const days = await db
    .selectFrom('studyDays')
    .select('date')
    .where('userId', '=', userId)
    .execute();
  return days.map(({ date }) => date);
}
