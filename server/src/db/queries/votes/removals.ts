import { REMOVAL_BAD_VOTES, type RemovalCause, type RemovedQuery } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

/** Locks in order of id, as the tally triggers do, and lets answers be recorded meanwhile. */
const lockedQuestions = (transaction: Db) =>
  transaction
    .selectFrom('questions')
    .leftJoin('removals', 'removals.questionId', 'questions.id')
    .select(['id', 'questions.certId', 'sectionId', 'status', 'goodVotes', 'badVotes', 'cause'])
    .orderBy('id')
    .forNoKeyUpdate('questions');

export function lockDislikedQuestions(transaction: Db) {
  return lockedQuestions(transaction)
    .where(sql<boolean>`status = 'active' and bad_votes >= ${sql.lit(REMOVAL_BAD_VOTES)}`)
    .execute();
}

export function lockSectionQuestions(transaction: Db, sections: { id: string; certId: string }[]) {
  return lockedQuestions(transaction)
    .where(sql<boolean>`questions.cert_id = any (${sections.map(({ certId }) => certId)})`)
    .where(sql<boolean>`section_id = any (${sections.map(({ id }) => id)})`)
    .execute();
}

export async function markRemoved(db: Db, ids: string[], cause: RemovalCause, now: Date) {
  await sql`
    with removed as (
      update questions set status = 'removed' where id = any (${ids}) returning id, cert_id
    )
    insert into removals select id, cert_id, ${cause}, ${now} from removed
    on conflict (question_id) do update set cause = excluded.cause`.execute(db);
}

export async function markActive(db: Db, ids: string[]): Promise<void> {
  await sql`
    with forgotten as (delete from removals where question_id = any (${ids}))
    update questions set status = 'active' where id = any (${ids})`.execute(db);
}

export function findRemoval(db: Db, questionId: string) {
  return db
    .selectFrom('removals')
    .select(['cause', 'removedAt'])
    .where('questionId', '=', questionId)
    .executeTakeFirst();
}

/** The latest first. */
export function listRemovals(db: Db, { certId, cursor }: RemovedQuery, limit: number) {
  let query = db
    .selectFrom('removals')
    .innerJoin('questions', 'questions.id', 'removals.questionId')
    .select(['id', 'removals.certId', 'stem', 'goodVotes', 'badVotes', 'cause', 'removedAt']);
  if (certId) query = query.where('removals.certId', '=', certId);
  if (cursor) {
    const [removedAt, id] = cursor;
    query = query.where(sql<boolean>`(removed_at, question_id) < (${new Date(removedAt)}, ${id})`);
  }
  return query
    .orderBy('removedAt', 'desc')
    .orderBy('questionId', 'desc')
    .limit(sql.lit(limit))
    .execute();
}
