import type { FillState } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { Fill, FillKey, Wait } from '../../tables/generation';

export interface FillOrder extends FillKey {
  target: number;
  wait?: Wait;
  forGuest?: boolean;
  /** Starts even while the fill rests after a bad end. */
  overridesRest?: boolean;
}

/** Starts a fill, or adds the order to the one that is running. False if it is resting. */
export async function upsertFill(db: Db, order: FillOrder): Promise<boolean> {
  const { certId, kind, target, wait, forGuest = false, overridesRest = false } = order;
  const { rows } = await sql`
    insert into fills (cert_id, kind, target, awaited, for_guest)
    values (${certId}, ${kind}, ${target}, ${JSON.stringify(wait ? [wait] : [])}, ${forGuest})
    on conflict (cert_id, kind) do update set
      state = 'running',
      target = greatest(excluded.target, case when fills.state = 'running' then fills.target end),
      for_guest = excluded.for_guest and (fills.for_guest or fills.state <> 'running'),
      awaited = (
        select coalesce(jsonb_agg(distinct wait), '[]')
        from jsonb_array_elements(fills.awaited || excluded.awaited) wait
      )
    where ${overridesRest} or fills.state = 'running' or fills.rests_until <= clock_timestamp()
    returning kind`.execute(db);
  return rows.length > 0;
}

/** Learners' fills come before guests', and among equals the one served longest ago. */
export function listRunningFills(db: Db) {
  return db
    .selectFrom('fills')
    .select(['certId', 'kind', 'awaited'])
    .where('state', '=', sql.lit('running'))
    .orderBy('forGuest')
    .orderBy('servedAt')
    .execute();
}

/** Whoever changes a fill's drafts, calls or bank holds this lock first. */
export function lockFill(transaction: Db, { certId, kind }: FillKey): Promise<Fill> {
  return transaction
    .selectFrom('fills')
    .selectAll()
    .where('certId', '=', certId)
    .where('kind', '=', kind)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

const changeFill = (db: Db, { certId, kind }: FillKey) =>
  db.updateTable('fills').where('certId', '=', certId).where('kind', '=', kind);

export async function saveFillTallies(db: Db, fill: Fill): Promise<void> {
  const { topicMisses, misses, strikes, lastError, setbacks, shortRun } = fill;
  await changeFill(db, fill)
    .set({ topicMisses, misses, strikes, lastError, setbacks, shortRun })
    .execute();
}

export async function markFillServed(db: Db, fill: FillKey, stillAwaited: Wait[]): Promise<void> {
  await changeFill(db, fill)
    .set({ awaited: JSON.stringify(stillAwaited), servedAt: sql`clock_timestamp()` })
    .execute();
}

export async function endFill(db: Db, fill: Fill, state: FillState, restSeconds: number) {
  await changeFill(db, fill)
    .set({ state, awaited: '[]', topicMisses: {}, misses: 0, strikes: 0 })
    .set('setbacks', fill.setbacks + Number(restSeconds > 0))
    .set('restsUntil', sql`now() + make_interval(secs => ${restSeconds})`)
    .execute();
}

/** How much there is of one kind, and what its fill is doing. A section is counted only as far as needed. */
export function findStanding(db: Db, { certId, kind }: FillKey, wait?: Wait) {
  const questions = wait?.sectionId
    ? sql<number>`(select count(*) from (
        select from questions where cert_id = ${certId} and section_id = ${wait.sectionId}
          and status = 'active' and not battle_only limit ${wait.needed}
      ) found)`
    : sql<number>`coalesce(practice_count, 0)`;
  const terms = sql<number>`(select count(*) from glossary_terms where cert_id = ${certId})`;
  return db
    .selectFrom('certifications')
    .leftJoin('banks', 'banks.certId', 'id')
    .leftJoin('fills', (join) => join.onRef('fills.certId', '=', 'id').on('kind', '=', kind))
    .select(['active', 'state', 'target', 'setbacks', 'lastError'])
    .select((kind === 'questions' ? questions : terms).as('published'))
    .select(sql<number>`coalesce(active_count, 0)`.as('activeCount'))
    .select(sql<boolean | null>`state <> 'running' and rests_until > now()`.as('isResting'))
    .where('id', '=', certId)
    .executeTakeFirst();
}

export async function forgetOldBankStarts(db: Db): Promise<void> {
  await sql`delete from bank_starts where started_at < now() - interval '1 hour'`.execute(db);
}

/** Records the start, unless the visitor has started `most` other banks within the hour. */
export async function recordBankStart(db: Db, visitor: Buffer, certId: string, most: number) {
  const { rows } = await sql`
    insert into bank_starts (visitor, cert_id)
    select ${visitor}, ${certId}
    where ${most}::float8 > (
      select count(*) from bank_starts
      where visitor = ${visitor} and cert_id <> ${certId} and started_at > now() - interval '1 hour'
    )
    on conflict (visitor, cert_id) do update set started_at = now()
    returning cert_id`.execute(db);
  return rows.length > 0;
}
