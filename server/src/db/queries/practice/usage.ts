import { isoWeekOf, mondayOf, type LocalDate, type WeeklyUsage } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

/** An expression for what a learner has used in the week of `today`. */
export function weeklyUsage(userId: string, today: LocalDate) {
  return sql<WeeklyUsage>`(
    select json_build_object(
      'isoWeek', ${isoWeekOf(today)}::text,
      'practiceQuestions', (
        select coalesce(sum(practice_questions), 0) from study_days
        where user_id = learner and date between monday and monday + 6),
      'sectionPracticeUsed', (
        select count(*) from practice_sessions
        where user_id = learner and section_id is not null
          and started_on between monday and monday + 6))
    from (select ${userId}::uuid as learner, ${mondayOf(today)}::date as monday) week)`;
}

export async function findWeeklyUsage(db: Db, userId: string, today: LocalDate) {
  const query = db.selectNoFrom(weeklyUsage(userId, today).as('usage'));
  return (await query.executeTakeFirstOrThrow()).usage;
}

/** An expression for how many answers a learner has ever given. */
export function attemptCount(userId: string) {
  return sql<number>`(
    select coalesce(sum(answered), 0) from attempt_totals where user_id = ${userId})`;
}
