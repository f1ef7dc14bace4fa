import type { Question } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { asInstant, bankVersionOf } from '../fragments';

/** The questions with these ids, in the same order, whatever their status. */
export async function findQuestions(db: Db, ids: readonly string[]): Promise<Question[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Question>`
    select q.id, q.cert_id, q.section_id, q.topic, q.stem, to_json(q.choices) as choices,
           q.correct_index, q.explanation, to_json(q.why_wrong) as why_wrong, 'ai' as source,
           q.status, q.good_votes, q.bad_votes, ${asInstant(sql`q.created_at`)} as created_at,
           (select name from sections where id = q.section_id) as section_name
    from unnest(${ids}::uuid[]) with ordinality as wanted (id, position),
         lateral (select * from questions where id = wanted.id limit 1) q
    order by wanted.position`.execute(db);
  return rows;
}

export async function findBankVersion(db: Db, certId: string): Promise<number> {
  const query = db.selectNoFrom(bankVersionOf(certId).as('version'));
  return (await query.executeTakeFirstOrThrow()).version;
}

export function listBankEntries(db: Db, certId: string) {
  return db
    .selectFrom('questions')
    .select(['id', 'sectionId', 'short', 'battleOnly', 'slot'])
    .select(sql<number>`length(stem) + length(array_to_string(choices, ''))`.as('length'))
    .where('certId', '=', certId)
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();
}

export async function listOldestPracticeIds(db: Db, certId: string, count: number) {
  const rows = await db
    .selectFrom('questions')
    .select('id')
    .where('certId', '=', certId)
    .where('status', '=', 'active')
    .where('battleOnly', '=', false)
    .orderBy('slot')
    .limit(sql.lit(count))
    .execute();
  return rows.map(({ id }) => id);
}

export async function listRemovedIds(db: Db, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from questions where id = any (${ids}::uuid[]) and status = 'removed'`.execute(db);
  return rows.map(({ id }) => id);
}
