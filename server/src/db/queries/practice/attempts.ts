import type { Attempt, AttemptMode, ClaimedAttempt, LocalDate } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { opaqueList } from '../fragments';
import { liveQuestionIds } from '../battles/liveQuestions';
import { UNANSWERED_IDS } from './practiceSessions';

export interface AttemptRow extends ClaimedAttempt {
  certId: string;
  sectionId: string;
  choiceIndex: number;
  ms: number;
}

export interface QuestionKey {
  id: string;
  certId: string;
  sectionId: string;
  correctIndex: number;
  /** The days on which it is the Daily Question. */
  dailyOn: LocalDate[];
}

export interface KnownSet {
  id: string;
  sectionId: string | null;
  /** Null for a set that a device drew. */
  serverStartedAt: string | null;
  /** Null once it is finished. */
  unansweredIds: string[] | null;
}

export type SavedAttempt = ClaimedAttempt & { mode: AttemptMode };

const CLAIM_COLUMNS = sql`
  id, question_id as "questionId", session_id as "sessionId", guest_id as "guestId", mode, correct,
  claimed_mode as "claimedMode", answered_at as "answeredAt", answered_on as "answeredOn"`;

/**
 * All that is needed to mark these attempts, in one statement. Each id is looked up by itself: the
 * planner expects a short history, and given a list it would read all of a long one.
 */
export function findMarkingFacts(db: Db, userId: string, attempts: readonly Attempt[]) {
  const ids = opaqueList(attempts.map(({ id }) => id));
  const questionIds = opaqueList(attempts.map(({ questionId }) => questionId));
  const setIds = opaqueList(attempts.flatMap(({ sessionId }) => sessionId ?? []));
  return db
    .selectNoFrom([
      liveQuestionIds(userId).as('liveIds'),
      sql<string[]>`array(
        select id from unnest(${ids}) wanted (id), lateral (
          select from attempts where user_id = ${userId} and id = wanted.id limit 1) saved)`.as(
        'savedIds',
      ),
      sql<QuestionKey[]>`to_json(array(
        select question from unnest(${questionIds}) wanted (id), lateral (
          select id, cert_id as "certId", section_id as "sectionId", correct_index as "correctIndex",
                 array(select date from daily_questions where question_id = wanted.id) as "dailyOn"
          from questions where id = wanted.id limit 1) question))`.as('questions'),
      sql<KnownSet[]>`to_json(array(
        select known from unnest(${setIds}) wanted (id), lateral (
          select id, section_id as "sectionId",
                 case when not drawn_offline then started_at end as "serverStartedAt",
                 case when finished_at is null then ${UNANSWERED_IDS} end as "unansweredIds"
          from practice_sessions session
          where user_id = ${userId} and id = wanted.id limit 1) known))`.as('sets'),
      sql<SavedAttempt[]>`to_json(array(
        select earlier from (
          select ${CLAIM_COLUMNS} from attempts
          where user_id = ${userId} and question_id = any (${questionIds})
          union
          select ${CLAIM_COLUMNS} from attempts
          where user_id = ${userId} and mode = 'trial') earlier))`.as('earlier'),
    ])
    .executeTakeFirstOrThrow();
}

export async function insertAttempts(
  db: Db,
  userId: string,
  rows: (AttemptRow & { mode: AttemptMode })[],
): Promise<void> {
  await sql`
    insert into attempts (user_id, id, question_id, cert_id, section_id, session_id, guest_id,
                          claimed_mode, mode, choice_index, correct, ms, answered_at, answered_on)
    select ${userId}, * from json_to_recordset(${JSON.stringify(rows)}) as given (
      id uuid, "questionId" uuid, "certId" text, "sectionId" uuid, "sessionId" uuid, "guestId" uuid,
      "claimedMode" text, mode text, "choiceIndex" smallint, correct boolean, ms integer,
      "answeredAt" timestamptz, "answeredOn" date)`.execute(db);
}

export async function changeAttemptMode(db: Db, userId: string, id: string, mode: AttemptMode) {
  await db
    .updateTable('attempts')
    .set({ mode })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}
