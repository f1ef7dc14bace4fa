import {
  DELETED_USER_NAME,
  type BattleResult,
  type BattleStart,
  type BattleState,
} from '@certspar/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../connection';
import { givenRows, opaqueList } from '../fragments';
import { liveRowOf } from './liveBattles';

/** A battle, live or over. */
export interface BattleRecord {
  card: Omit<BattleStart, 'side'>;
  questionIds: string[];
  /** By the calendar clock. */
  startedAt: Date;
  state: BattleState;
  ratings: BattleResult['ratings'];
}

const asPlayer = (user: string) => sql`json_build_object(
  'displayName', coalesce(${sql.ref(user)}.display_name, ${DELETED_USER_NAME}),
  'avatarUrl', ${sql.ref(user)}.avatar_url)`;

async function selectBattles(db: Db, source: RawBuilder<unknown>): Promise<BattleRecord[]> {
  const { rows } = await sql<BattleRecord>`
    select json_build_object(
             'battleId', b.id, 'certId', b.cert_id, 'certName', c.name, 'kind', b.kind,
             'playerIds', array[first_player_id, second_player_id],
             'players', array[${asPlayer('one')}, ${asPlayer('other')}]
           ) as card,
           question_ids, started_at, ratings,
           coalesce(final_state, (select state from live_battles where id = b.id)) as state
    from (${source}) b
    join certifications c on c.id = b.cert_id
    left join users one on one.id = first_player_id
    left join users other on other.id = second_player_id
    order by started_at desc, b.id desc`.execute(db);
  return rows;
}

export async function findBattle(db: Db, id: string): Promise<BattleRecord | undefined> {
  const [record] = await selectBattles(db, sql`select * from battles where id = ${id}`);
  return record;
}

export async function findBattles(db: Db, ids: string[]): Promise<(BattleRecord | undefined)[]> {
  const records = await selectBattles(
    db,
    sql`select * from battles where id = any (${opaqueList(ids)})`,
  );
  return ids.map((id) => records.find(({ card }) => card.battleId === id));
}

/** A learner's ended battles, newest first, from after the battle `afterId`. */
export function listEndedBattles(db: Db, userId: string, limit: number, afterId?: string) {
  const newestFirst = sql`order by started_at desc, id desc limit ${limit}`;
  const isEarlier = afterId
    ? sql`(started_at, id) < ((select started_at from battles where id = ${afterId}), ${afterId})`
    : sql`true`;
  const playedAs = (column: string) => sql`(
    select * from battles
    where ${sql.ref(column)} = ${userId} and ended_at is not null and ${isEarlier} ${newestFirst})`;
  return selectBattles(
    db,
    sql`${playedAs('first_player_id')} union all ${playedAs('second_player_id')} ${newestFirst}`,
  );
}

/**
 * Takes battles that share no player. It starts each whose players still wait on the claims in its
 * state, and says of each if it did.
 */
export async function insertBattles(db: Db, records: BattleRecord[]): Promise<boolean[]> {
  const userIds = records.flatMap(({ card }) => card.playerIds.filter((id) => id !== null));
  const given = givenRows(
    records.map((record) => {
      const { questionIds, startedAt } = record;
      const { certId, kind, playerIds } = record.card;
      return { certId, kind, playerIds, questionIds, startedAt, ...liveRowOf(record) };
    }),
    `id uuid, version integer, due_at bigint, state json, "certId" text, kind battle_kind,
     "playerIds" uuid[], "questionIds" uuid[], "startedAt" timestamptz`,
  );
  const claims = records.flatMap(({ card, state }) =>
    state.seats.map(({ host, ticket }, side) => `${card.playerIds[side]} ${host} ${ticket}`),
  );
  // Accounts are locked before seats, in the order that deleting an account takes them.
  const { rows } = await sql<{ id: string }>`
    with players as (
      select id from users where id = any (${opaqueList(userIds)}) for key share skip locked
    ), seats as (
      select user_id from battle_seats
      where user_id = any (array(select id from players)) and battle_id is null
        and concat_ws(' ', user_id, host, ticket) in (select json_array_elements_text(${JSON.stringify(claims)}))
      order by user_id for update
    ), started as (
      select * from ${given} where "playerIds" <@ array(select user_id from seats)
    ), battle as (
      insert into battles
        (id, cert_id, kind, first_player_id, second_player_id, question_ids, started_at)
      select id, "certId", kind, "playerIds"[1], "playerIds"[2], "questionIds", "startedAt"
      from started
    ), live as (
      insert into live_battles (id, version, due_at, state)
      select id, version, due_at, state from started
    ), seated as (
      update battle_seats
      set battle_id = (select id from started where user_id = any ("playerIds")), rival_id = null
      where user_id = any (array(select unnest("playerIds") from started))
    )
    select id from started`.execute(db);
  return records.map(({ card }) => rows.some(({ id }) => id === card.battleId));
}

/** Gives each battle's players by its id, since one may have gone by now. */
export async function saveResults(transaction: Db, records: BattleRecord[], endedAt: Date) {
  const results = records.map(({ card, state, ratings }) => ({
    id: card.battleId,
    state,
    ratings,
  }));
  const { rows } = await sql<{ id: string } & Pick<BattleStart, 'playerIds'>>`
    update battles set ended_at = ${endedAt}, final_state = state, ratings = given.ratings
    from ${givenRows(results, 'id uuid, state json, ratings json')}
    where battles.id = any (${opaqueList(results.map(({ id }) => id))}) and battles.id = given.id
    returning battles.id, json_build_array(first_player_id, second_player_id) as player_ids
  `.execute(transaction);
  return new Map(rows.map(({ id, playerIds }) => [id, playerIds]));
}
