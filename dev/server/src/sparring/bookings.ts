import { BATTLE, type BattleKind } from '@certspar/core';
import type { Db } from '@certspar/server/db/connection';
import { sql } from 'kysely';
import { createDevTable } from '../devTables';

const ALONE_MS = 5_000;
const REMATCH_PAUSE_MS = 1_000;
const MOST_BOTS = 50;

export interface Booking {
  /** The bot's account. An account has one seat, so each battle needs its own. */
  email: string;
  playerId: string;
  certId: string;
  kind: BattleKind;
}

/** Bookings are rows, so that dev servers on one database send a player one bot between them. */
export function prepareBookings(db: Db): Promise<void> {
  const columns = `email text primary key, player_id uuid not null unique
                   references public.users on delete cascade, until timestamptz not null`;
  return createDevTable(db, 'sparring', columns);
}

/** Books a bot for a player who has waited alone, or who wants a rematch with one. */
export async function bookNextPlayer(db: Db): Promise<Booking | undefined> {
  const { rows } = await sql<Booking>`
    with lapsed as (
      delete from dev.sparring where until < now()
    ), bots as (
      select number, 'sparring' || number || '@certspar.test' as email
      from generate_series(1, ${MOST_BOTS}::int) number
    ), booked as (
      insert into dev.sparring
      select bots.email, seat.user_id, now() + interval '3 minutes'
      from battle_seats seat
      join instances on instances.id = seat.host
      join banks on banks.cert_id = seat.cert_id and active_count >= ${BATTLE.questions}
      left join users rival on rival.id = seat.rival_id
      join bots on seat.kind <> 'friendly' or bots.email = rival.email,
      lateral (select extract(epoch from now()) * 1000 as ms) clock
      where seat.battle_id is null and beat_at > clock.ms - ${ALONE_MS}
        and clock.ms - joined_at >= case when rival.id is null then ${ALONE_MS}::int
                                         else ${REMATCH_PAUSE_MS}::int end
        and seat.user_id not in (select id from users join bots using (email))
        and not exists (
          select from dev.sparring where sparring.email = bots.email or player_id = seat.user_id
        )
      order by joined_at, number limit 1
      on conflict do nothing
      returning email, player_id
    )
    select email, player_id, cert_id, kind
    from booked join battle_seats on user_id = player_id`.execute(db);
  return rows[0];
}

export async function endBooking(db: Db, { email }: Booking): Promise<void> {
  await sql`delete from dev.sparring where email = ${email}`.execute(db);
}
