import {
  DELETED_USER_NAME,
  nextDeadline,
  type BattleResult,
  type BattleStart,
  type BattleState,
} from '@certspar/core';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Db } from '../../connection';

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

/** Starts the battle if both players still wait on the tickets in its state, and says if it did. */
export async function insertBattle(db: Db, record: BattleRecord): Promise<boolean> {
  const { card, state } = record;
  const [first, second] = card.playerIds;
  // Accounts are locked before seats, in the order that deleting an account takes them.
  const { numAffectedRows } = await sql`
    with players as (
      select id from users where id in (${first}, ${second}) order by id for key share
    ), seats as (
      select user_id from battle_seats
      where user_id in (${first}, ${second}) and battle_id is null
        and (select count(*) from players) = 2
        and ticket = case user_id when ${first} then ${state.seats[0].ticket}::bigint
                                  else ${state.seats[1].ticket}::bigint end
      order by user_id for update
    ), battle as (
      insert into battles
        (id, cert_id, kind, first_player_id, second_player_id, question_ids, started_at)
      select ${card.battleId}, ${card.certId}, ${card.kind}, ${first}, ${second},
             ${record.questionIds}, ${record.startedAt}
      where (select count(*) from seats) = 2
      returning id
    ), live as (
      insert into live_battles (id, version, due_at, state)
      select id, ${state.version}, ${nextDeadline(state).at}, ${JSON.stringify(state)} from battle
    )
    update battle_seats set battle_id = battle.id, rival_id = null
    from battle where user_id in (${first}, ${second})`.execute(db);
  return Boolean(numAffectedRows);
}

// Every answer runs this, so it skips even the cost of a template.
const UPDATE_LIVE_BATTLE = `
  update live_battles set version = $2, due_at = $3, state = $4 where id = $1 and version = $2 - 1`;

/** Stores a state only over the version that it was made from, and says if it did. */
export async function updateLiveBattle(db: Db, id: string, state: BattleState): Promise<boolean> {
  const values = [id, state.version, nextDeadline(state).at, JSON.stringify(state)];
  const { numAffectedRows } = await db.executeQuery(CompiledQuery.raw(UPDATE_LIVE_BATTLE, values));
  return Boolean(numAffectedRows);
}

/** The same for a last state. It returns the players, of whom one may have gone by now. */
export async function endLiveBattle(db: Db, { card, state, ratings }: BattleRecord, endedAt: Date) {
  const { rows } = await sql<Pick<BattleStart, 'playerIds'>>`
    with ended as (
      delete from live_battles where id = ${card.battleId} and version = ${state.version - 1}
      returning id
    )
    update battles
    set ended_at = ${endedAt}, final_state = ${JSON.stringify(state)},
        ratings = ${ratings && JSON.stringify(ratings)}
    where id = (select id from ended)
    returning json_build_array(first_player_id, second_player_id) as player_ids`.execute(db);
  return rows[0]?.playerIds;
}

/** Those of the battles that have moved past these versions. One that has ended has no state. */
export async function findNewerStates(db: Db, known: { id: string; version: number }[]) {
  const { rows } = await sql<{ id: string; state: BattleState | null }>`
    select id, state
    from json_to_recordset(${JSON.stringify(known)}) as known (id uuid, version integer)
    left join live_battles live using (id)
    where live.version is distinct from known.version`.execute(db);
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
