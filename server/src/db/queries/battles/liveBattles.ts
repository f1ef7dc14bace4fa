import { nextDeadline, type BattleRef, type BattleState } from '@certspar/core';
import { CompiledQuery, sql } from 'kysely';
import type { Db } from '../../connection';
import { givenRows } from '../fragments';

interface Versioned {
  id: string;
  version: number;
}

/** A battle's next state. */
interface Change {
  card: BattleRef;
  state: BattleState;
}

export function liveRowOf({ card, state }: Change) {
  return { id: card.battleId, version: state.version, due_at: nextDeadline(state).at, state };
}

// The given states whose rows are still at the version that each was made from. A locked row is
// passed over, so that no battle waits for another's lock.
const CURRENT = `
  from json_to_recordset($1) given (id uuid, version integer, due_at bigint, state json),
       lateral (select from live_battles where id = given.id and version = given.version - 1
                for update skip locked) free`;

// An upsert finds its row by the key, however small the planner believes the table to be.
const UPDATE = `
  insert into live_battles (id, version, due_at, state) select given.* ${CURRENT}
  on conflict (id) do update
  set version = excluded.version, due_at = excluded.due_at, state = excluded.state
  returning id || ' ' || version as written`;

const DELETE = `
  delete from live_battles where id = any (array(select given.id ${CURRENT}))
  returning id || ' ' || version + 1 as written`;

// Every answer comes through here, so it skips even the cost of a template.
async function writeCurrent(db: Db, text: string, changes: Change[]): Promise<boolean[]> {
  const given = changes.map(liveRowOf);
  const query = CompiledQuery.raw(text, [JSON.stringify(given)]);
  const { rows } = await db.executeQuery<{ written: string }>(query);
  const unclaimed = new Set(rows.map(({ written }) => written));
  return given.map(({ id, version }) => unclaimed.delete(`${id} ${version}`));
}

/** Stores each state only over the version that it was made from, and says of each if it did. */
export const updateLiveBattles = (db: Db, changes: Change[]) => writeCurrent(db, UPDATE, changes);

/** The same for last states, which take their rows away. */
export const deleteLiveBattles = (transaction: Db, changes: Change[]) =>
  writeCurrent(transaction, DELETE, changes);

/** Those of the battles that have moved past these versions. One that has ended has no state. */
export async function findNewerStates(db: Db, known: Versioned[]) {
  const { rows } = await sql<{ id: string; state: BattleState | null }>`
    select id, state
    from ${givenRows(known, 'id uuid, version integer')}
    left join lateral (select version, state from live_battles where id = given.id limit 1) live
      on true
    where live.version is distinct from given.version`.execute(db);
  return rows;
}

export function findBattlesDueBefore(db: Db, moment: number, limit: number) {
  return db
    .selectFrom('liveBattles')
    .select('id')
    .where('dueAt', '<', moment)
    .orderBy(sql`random()`)
    .limit(limit)
    .execute();
}
