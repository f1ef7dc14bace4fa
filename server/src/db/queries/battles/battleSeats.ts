import {
  START_RATING,
  type BattleKind,
  type Contender,
  type Invitation,
  type Person,
  type SeatClaim,
} from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { hasBlocked, personOf } from '../community/people';
import { givenRows, opaqueList } from '../fragments';

interface Queue {
  certId: string;
  kind: BattleKind;
}

export interface Wish extends Queue {
  rivalId: string | null;
}

export interface NewSeat extends Wish, SeatClaim {
  userId: string;
  /** The season whose rating it is paired by. */
  isoWeek: string;
}

export interface WaitingSeat extends Contender, SeatClaim {
  player: Omit<Person, 'id'>;
}

export interface WaitingQueue extends Queue {
  certName: string;
  bankVersion: number;
  seats: WaitingSeat[];
}

interface Seating {
  /** Null for an unknown certification. */
  isActive: boolean | null;
  questionCount: number;
  isSeated: boolean;
}

/** Puts each seat in a queue, unless it is in a live battle or the certification is not active. */
export async function upsertWaitingSeats(db: Db, seats: NewSeat[]): Promise<Seating[]> {
  const given = givenRows(
    seats,
    `"userId" uuid, "certId" text, kind battle_kind, "rivalId" uuid, host text, ticket bigint,
     "isoWeek" text`,
  );
  // It looks for an ended battle, not for a live one: this statement cannot see a battle that
  // started while it was waiting for the seat's lock.
  const { rows } = await sql<Seating>`
    with wished as materialized (
      select *, (select active from certifications where id = "certId") as is_active,
             (select id from users where id = "userId" for key share) as player_id
      from ${given}
    ), seated as (
      insert into battle_seats as old
        (user_id, cert_id, kind, rival_id, host, ticket, joined_at, rating)
      select player_id, "certId", kind, "rivalId", host, ticket, ticket, coalesce(
               (select rating from rank_entries
                where (user_id, iso_week, cert_id) = (player_id, "isoWeek", "certId")),
               ${START_RATING})
      from wished where is_active and player_id is not null
      order by player_id
      on conflict (user_id) do update
      set cert_id = excluded.cert_id, kind = excluded.kind, rating = excluded.rating,
          rival_id = excluded.rival_id, host = excluded.host, ticket = excluded.ticket,
          joined_at = excluded.joined_at, battle_id = null
      where old.battle_id is null
         or (select ended_at from battles where id = old.battle_id) is not null
      returning user_id, ticket
    )
    select is_active, ("userId", ticket) in (select * from seated) as is_seated,
           coalesce((select active_count from banks where cert_id = "certId"), 0) as question_count
    from wished order by ordinality`.execute(db);
  return rows;
}

/**
 * These certifications' queues that hold two or more, each with its longest waits. Seats on
 * instances that are down are left out.
 */
export async function listQueues(db: Db, certIds: string[], downHosts: string[], limit: number) {
  const { rows } = await sql<WaitingQueue>`
    select cert_id, kind,
           (select name from certifications where id = seat.cert_id) as cert_name,
           coalesce((select version from banks where cert_id = seat.cert_id), 0) as bank_version,
           json_agg(json_build_object(
             'userId', user_id, 'rating', rating, 'rivalId', rival_id, 'host', host,
             'ticket', ticket, 'joinedAt', joined_at,
             'blockedIds', array(select blocked_id from blocks where user_id = seat.user_id),
             'player', (select json_build_object('displayName', display_name, 'avatarUrl', avatar_url)
                        from users where id = seat.user_id)
           )) as seats
    from (
      select *, row_number() over (partition by cert_id, kind order by joined_at) as place
      from battle_seats
      where cert_id = any (${certIds}) and battle_id is null and host <> all (${downHosts})
    ) seat
    where place <= ${sql.lit(limit)}
    group by cert_id, kind having count(*) > 1`.execute(db);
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
    from battle_seats seat where user_id = any (${opaqueList(userIds)})`.execute(db);
  return rows;
}

/** What each player who has just connected must be told about. */
export async function findPlayerNews(db: Db, userIds: string[]) {
  const players = userIds.map((id) => ({ id }));
  const { rows } = await sql<{ battleId: string | null; isInvited: boolean }>`
    select (select battle_id from battle_seats where user_id = given.id),
           (select true from battle_seats where rival_id = given.id limit 1) is true as is_invited
    from ${givenRows(players, 'id uuid')} order by ordinality`.execute(db);
  return rows;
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
  // Every statement that takes many seats locks them in this order.
  await sql`
    delete from battle_seats where user_id = any (array(
      select user_id from battle_seats
      where user_id = any (${[...battleIds.keys()]})
        and (user_id, battle_id) in (
          select * from unnest(${[...battleIds.keys()]}::uuid[], ${[...battleIds.values()]}::uuid[])
        )
      order by user_id for update))`.execute(db);
}
