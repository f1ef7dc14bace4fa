import { sql } from 'kysely';
import type { Db } from '../../connection';
import { UNANSWERED_IDS } from './practiceSessions';

export interface StartedSet {
  id: string;
  sectionId: string | null;
  questionIds: string[];
  unansweredIds: string[];
  startedAt: Date;
}

/** The sets that the server last started for a learner, newest first. */
export async function listLatestSets(db: Db, userId: string, limit: number) {
  const { rows } = await sql<StartedSet>`
    select id, section_id, question_ids, started_at, ${UNANSWERED_IDS} as unanswered_ids
    from practice_sessions session
    where user_id = ${userId} and turn is not null
    order by turn desc limit ${sql.lit(limit)}`.execute(db);
  return rows;
}
