import type { LocalDate, Section, SetAnswer, WeeklyUsage } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { bankVersionOf } from '../fragments';
import { liveQuestionIds } from '../battles/liveQuestions';
import { UNANSWERED_IDS } from './practiceSessions';
import { seenBits, type SeenBits } from './seenQuestions';
import { attemptCount, weeklyUsage } from './usage';

export const MOST_OPEN_SETS = 20;

export interface OpenSet {
  id: string;
  sectionId: string | null;
  startedAt: string;
  questionIds: string[];
  unansweredIds: string[];
  answers: SetAnswer[];
}

interface DrawFacts {
  active: boolean;
  bankVersion: number;
  sections: Pick<Section, 'id' | 'name' | 'weight'>[];
  seen: SeenBits;
  votedBadIds: string[];
  liveIds: string[];
  usage: WeeklyUsage;
  attemptCount: number;
  nextTurn: number;
  /** Newest first. */
  openSets: OpenSet[];
}

/** Everything about a learner and a certification that decides what they are asked next. */
export async function findDrawFacts(db: Db, userId: string, certId: string, today: LocalDate) {
  const { rows } = await sql<DrawFacts>`
    select active,
      ${bankVersionOf(certId)} as bank_version,
      (select coalesce(json_agg(json_build_object('id', id, 'name', name, 'weight', weight)
                                order by position), '[]')
       from sections where cert_id = cert.id and active) as sections,
      ${seenBits([userId], certId)} as seen,
      array(select question_id from votes
            where user_id = ${userId} and value = 'bad') as voted_bad_ids,
      ${liveQuestionIds(userId)} as live_ids,
      ${weeklyUsage(userId, today)} as usage,
      ${attemptCount(userId)} as attempt_count,
      (select coalesce(max(turn), 0) + 1 from practice_sessions
       where user_id = ${userId}) as next_turn,
      (select coalesce(json_agg(open), '[]') from (
         select id, section_id as "sectionId", started_at as "startedAt",
           question_ids as "questionIds", ${UNANSWERED_IDS} as "unansweredIds",
           array(
             select first from unnest(question_ids) asked (id), lateral (
               select question_id as "questionId", choice_index as "choiceIndex", ms from attempts
               where user_id = session.user_id and question_id = asked.id and session_id = session.id
               order by answered_at limit 1) first
           ) as answers
         from practice_sessions session
         where user_id = ${userId} and cert_id = cert.id and finished_at is null
         order by started_at desc limit ${sql.lit(MOST_OPEN_SETS)}) open) as open_sets
    from certifications cert where id = ${certId}`.execute(db);
  return rows[0];
}
