import {
  DIAGNOSIS,
  mondayOf,
  REVIEW_PAGE_SIZE,
  type LocalDate,
  type StudyOverview,
} from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { bankVersionOf } from '../fragments';
import { MOST_OPEN_SETS } from './drawFacts';
import { attemptCount, weeklyUsage } from './usage';

/** All of Home in one statement, each part of which reads a bounded number of rows. */
export async function findStudyOverview(db: Db, userId: string, certId: string, today: LocalDate) {
  const { rows } = await sql<Omit<StudyOverview, 'now'>>`
    select cert.id as cert_id, today, streak, last_study_date, freeze_used_week,
      ${weeklyUsage(userId, today)} as usage,
      ${attemptCount(userId)} as attempt_count,
      ${bankVersionOf(certId)} as bank_version,
      array(select date::text from study_days
            where user_id = users.id and date between monday and monday + 6
            order by study_days.date) as study_dates,
      (select section_id from practice_sessions
       where user_id = users.id and cert_id = cert.id and finished_at is null
         and section_id is not null
       order by started_at desc limit 1) as open_section_id,
      (select coalesce(json_agg(open), '[]') from (
         select id,
           (select count(*) from unnest(question_ids) asked (id), lateral (
              select from attempts
              where user_id = session.user_id and question_id = asked.id and session_id = session.id
              limit 1) first) as answered
         from practice_sessions session
         where user_id = users.id and cert_id = cert.id and finished_at is null
         order by started_at desc limit ${sql.lit(MOST_OPEN_SETS)}) open) as open_sets,
      (select count(*) from (
         select from review_items
         where user_id = users.id and cert_id = cert.id and due_on <= today
           and question_id not in (
             select id from questions where cert_id = ${certId} and status = 'removed')
         order by due_on limit ${sql.lit(REVIEW_PAGE_SIZE)}) due) as reviews_due,
      (select json_build_object('questionId', question_id, 'choiceIndex', choice_index,
                                'correct', correct)
       from attempts
       where user_id = users.id and mode = 'daily' and answered_at > today - 2
         -- Unlike =, this keeps the planner off the index of all answers in the certification.
         and (cert_id, answered_on) is not distinct from (cert.id, today)
       order by answered_at limit 1) as daily_answer,
      (select coalesce(json_agg(json_build_object(
                'id', id, 'name', name, 'weight', weight,
                'answered', coalesce(answered, 0), 'correct', coalesce(correct, 0)
              ) order by position), '[]')
       from sections left join (
         select section_id, count(*) as answered, count(*) filter (where correct) as correct
         from (select section_id, correct from attempts
               where user_id = users.id and cert_id = cert.id
               order by answered_at desc, id desc limit ${sql.lit(DIAGNOSIS.attempts)}) latest
         group by section_id) scores on section_id = sections.id
       where cert_id = cert.id and active) as sections
    from users, certifications cert,
         (select ${today}::date as today, ${mondayOf(today)}::date as monday) calendar
    where users.id = ${userId} and cert.id = ${certId}`.execute(db);
  return rows[0];
}
