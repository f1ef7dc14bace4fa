import type { BattleKind, Contender, Invitation, Person, SeatClaim } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { BattleTables } from '../../tables/battles';
import { hasBlocked, personOf } from '../community/people';

export interface Queue {
  certId: string;
  kind: BattleKind;
}

export interface WaitingSeat extends Contender, SeatClaim, Omit<Person, 'id'> {
  certName: string;
  bankVersion: number;
}

/**
 * Puts the account's seat in a queue, unless it is in a live battle or the certification is retired.
 * Returns nothing for an unknown certification.
 */
export async function upsertWaitingSeat(
  db: Db,
  seat: Omit<BattleTables['battleSeats'], 'battleId'>,
) {
  // It looks for an ended battle, not for a live one: this statement cannot see a battle that
  // started while it was waiting for the seat's lock.
  const { rows } = await sql<{ isActive: boolean; questionCount: number; isSeated: boolean }>`
    with certification as (
      select id, active as is_active, coalesce(active_count, 0) as question_count
      from certifications left join banks on cert_id = id where id = ${seat.certId}
    ), seated as (
      insert into battle_seats as old
        (user_id, cert_id, kind, rating, rival_id, host, ticket, joined_at)
      select player.id, certification.id, ${seat.kind}, ${seat.rating}, ${seat.rivalId},
             ${seat.host}, ${seat.ticket}, ${seat.joinedAt}
      from certification, (select id from users where id = ${seat.userId} for key share) player
      where is_active
      on conflict (user_id) do update
      set cert_id = excluded.cert_id, kind = excluded.kind, rating = excluded.rating,
          rival_id = excluded.rival_id, host = excluded.host, ticket = excluded.ticket,
          joined_at = excluded.joined_at, battle_id = null
      where old.battle_id is null
         or (select ended_at from battles where id = old.battle_id) is not null
      returning user_id
    )
    select is_active, question_count, exists (select from seated) as is_seated
    from certification`.execute(db);
  return rows[0];
}

/** The longest waits in a queue, leaving out those on instances that are down. */
export async function listWaitingSeats(db: Db, queue: Queue, downHosts: string[], limit: number) {
  const { rows } = await sql<WaitingSeat>`
    select user_id, rating, rival_id, host, ticket, joined_at, display_name, avatar_url,
           to_json(array(select blocked_id from blocks where user_id = seat.user_id)) as blocked_ids,
           (select name from certifications where id = ${queue.certId}) as cert_name,
           coalesce((select version from banks where cert_id = ${queue.certId}), 0) as bank_version
    from battle_seats seat,
         lateral (select display_name, avatar_url from users where id = user_id limit 1) player
    where cert_id = ${queue.certId} and kind = ${queue.kind} and battle_id is null
      and host <> all (${downHosts})
    order by joined_at limit ${sql.lit(limit)}`.execute(db);
  return rows;
}

export async function findSeats(db: Db, userIds: string[]) {
  const { rows } = await sql<
    SeatClaim & { userId: string; battleId: string | null; hasCompany: boolean }
  >`
    select user_id, host, ticket, battle_id, exists (
             select from battle_seats other
             where (cert_id, kind) = (seat.cert_id, seat.kind) and battle_id is null
               and user_id <> seat.user_id
           ) as has_company
    from battle_seats seat where user_id = any (${userIds})`.execute(db);
  return rows;
}

/** What a player who has just connected must be told about. */
export async function findPlayerNews(db: Db, userId: string) {
  const { rows } = await sql<{ battleId: string | null; isInvited: boolean }>`
    select (select battle_id from battle_seats where user_id = ${userId}),
           exists (select from battle_seats where rival_id = ${userId}) as is_invited`.execute(db);
  return rows[0];
}

export async function listInvitations(db: Db, userId: string, downHosts: string[]) {
  const { rows } = await sql<Invitation>`
    select ${personOf(sql`seat.user_id`)} as "from", cert_id, c.name as cert_name
    from battle_seats seat join certifications c on c.id = cert_id
    where rival_id = ${userId} and host <> all (${downHosts})
      and not ${hasBlocked(userId, sql`seat.user_id`)}
    order by joined_at limit 10`.execute(db);
  return rows;
}

/** Takes a seat out of its queue, and says whether it was in one. */
export async function deleteWaitingSeat(
  db: Db,
  which: { userId: string; rivalId?: string } & Partial<SeatClaim>,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('battleSeats')
    .where((seat) => seat.and(which))
    .where('battleId', 'is', null)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Frees seats, given the ended battle that each user's must still be in. */
export async function deleteEndedSeats(db: Db, battleIds: Map<string, string>): Promise<void> {
  await sql`
    delete from battle_seats
    where user_id = any (${[...battleIds.keys()]})
      and (user_id, battle_id) in (
        select * from unnest(${[...battleIds.keys()]}::uuid[], ${[...battleIds.values()]}::uuid[])
      )`.execute(db);
}
