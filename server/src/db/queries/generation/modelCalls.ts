import type { Slot } from '@certspar/core';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../../connection';
import type { FillKey, GenerationTables } from '../../tables/generation';

/** A call that its instance has not renewed for this long is taken to have died with it. */
export const LEASE_SECONDS = 10;

const hasLapsed = sql<boolean>`renewed_at < now() - make_interval(secs => ${LEASE_SECONDS})`;

export async function countLiveCalls(db: Db): Promise<number> {
  const { rows } = await sql`select from model_calls where not ${hasLapsed}`.execute(db);
  return rows.length;
}

/** What is under way, and what one day has spent, on all instances together. */
export async function findModelLoad(db: Db, day: string) {
  return db
    .selectFrom('modelUsage')
    .select([
      sql<number>`(select count(*) from model_calls)`.as('underWay'),
      sql<number>`(select count(*) from model_calls where not urgent)`.as('inBackground'),
      sql<number>`coalesce(sum(calls), 0)`.as('spent'),
      sql<number>`coalesce(sum(calls) filter (where for_guest), 0)`.as('spentOnGuests'),
    ])
    .where('day', '=', day)
    .executeTakeFirstOrThrow();
}
export type ModelLoad = Awaited<ReturnType<typeof findModelLoad>>;

export function listCalls(db: Db, { certId, kind }: FillKey) {
  return db
    .selectFrom('modelCalls')
    .select('slots')
    .where('certId', '=', certId)
    .where('kind', '=', kind)
    .execute();
}

interface NewCall {
  id: string;
  urgent: boolean;
  slots: Slot[];
  draftIds: number[];
}

/** Records the calls, and hands each its drafts. */
export async function insertCalls(db: Db, { certId, kind }: FillKey, calls: NewCall[]) {
  await sql`
    with given as (
      select * from jsonb_to_recordset(${JSON.stringify(calls)})
        as call (id uuid, urgent boolean, slots jsonb, "draftIds" bigint[])
    ), inserted as (
      insert into model_calls (id, cert_id, kind, urgent, slots)
      select id, ${certId}, ${kind}, urgent, slots from given
    )
    update drafts set call_id = given.id from given
    where cert_id = ${certId} and drafts.id = any (given."draftIds")`.execute(db);
}

export async function renewCalls(db: Db, ids: string[]): Promise<void> {
  // A call that is locked is being ended, and must not hold up the others.
  await sql`
    update model_calls set renewed_at = now() where id in (
      select id from model_calls where id = any (${ids}::uuid[]) for no key update skip locked
    )`.execute(db);
}

export async function deleteLapsedCalls(db: Db): Promise<void> {
  await sql`
    delete from model_calls where id in (
      select id from model_calls where ${hasLapsed} for update skip locked
    )`.execute(db);
}

/** Ends a call and frees its drafts. False if it had lapsed, and its work is now another's. */
export async function deleteCall(db: Db, id: string): Promise<boolean> {
  const deleted = await db.deleteFrom('modelCalls').where('id', '=', id).executeTakeFirst();
  return deleted.numDeletedRows > 0;
}

export async function addUsage(db: Db, usage: Insertable<GenerationTables['modelUsage']>[]) {
  await db
    .insertInto('modelUsage')
    .values(usage)
    .onConflict((conflict) =>
      conflict.columns(['day', 'certId', 'task', 'forGuest']).doUpdateSet({
        calls: sql`model_usage.calls + excluded.calls`,
        failures: sql`model_usage.failures + excluded.failures`,
        inputTokens: sql`model_usage.input_tokens + excluded.input_tokens`,
        outputTokens: sql`model_usage.output_tokens + excluded.output_tokens`,
      }),
    )
    .execute();
}
