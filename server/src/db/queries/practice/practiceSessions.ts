import type { DeviceSet, LocalDate } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

/** The questions that the row named `session` has yet to ask. Removed ones are not waited for. */
export const UNANSWERED_IDS = sql<string[]>`array(
  select asked.id from unnest(session.question_ids) asked (id)
  where (select status from questions where id = asked.id) = 'active'
    and (select true from attempts
         where user_id = session.user_id and question_id = asked.id and session_id = session.id
         limit 1) is null)`;

const SET_COLUMNS = sql`
  user_id, id, cert_id, section_id, question_ids, drawn_offline, started_at, started_on`;

export type SetRow = DeviceSet & { startedOn: LocalDate; drawnOffline: boolean };

/** False when the learner already has a set with this id or this turn, or has just been deleted. */
export async function insertSet(db: Db, userId: string, set: SetRow, turn: number) {
  const { numAffectedRows } = await sql`
    insert into practice_sessions (${SET_COLUMNS}, turn)
    select id, ${set.id}, ${set.certId}, ${set.sectionId}, ${set.questionIds},
           ${set.drawnOffline}, ${set.startedAt}, ${set.startedOn}, ${turn}
    from users where id = ${userId} for key share
    on conflict do nothing`.execute(db);
  return numAffectedRows === 1n;
}

export async function shortenSet(db: Db, userId: string, id: string, questionIds: string[]) {
  await sql`update practice_sessions set question_ids = ${questionIds}
            where user_id = ${userId} and id = ${id}`.execute(db);
}

/**
 * Adds these sets, whose ids must differ. One that is already there and unfinished only takes the
 * new list of questions. One that names no known certification or section is left out.
 */
export async function saveSets(db: Db, userId: string, sets: SetRow[]): Promise<void> {
  if (sets.length === 0) return;
  await sql`
    insert into practice_sessions (${SET_COLUMNS})
    select ${userId}, given.* from json_to_recordset(${JSON.stringify(sets)}) as given (
      id uuid, "certId" text, "sectionId" uuid, "questionIds" uuid[], "drawnOffline" boolean,
      "startedAt" timestamptz, "startedOn" date)
    where (select true from sections
           where cert_id = "certId" and id = coalesce("sectionId", id) limit 1)
    on conflict (user_id, id) do update set question_ids = excluded.question_ids
    where practice_sessions.finished_at is null`.execute(db);
}

export async function finishSets(db: Db, userId: string, ids: string[], now: Date): Promise<void> {
  // One at a time: given a list, the planner would read every set that the learner has started.
  for (const id of ids) {
    await sql`update practice_sessions set finished_at = ${now}
              where user_id = ${userId} and id = ${id}`.execute(db);
  }
}
