import { START_RATING, type RatedOutcome } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { SeasonKey } from '../../tables/seasons';
import { givenRows } from '../fragments';

export interface RatingChange {
  userId: string;
  before: number;
  after: number;
}

interface RatedSeat extends RatingChange, SeasonKey {
  battleId: string;
  startedAt: Date;
  outcome: RatedOutcome;
}

/**
 * Locks the players' entries in user order, opening any that is missing. It gives none for a pair
 * of whom either account is gone. Accounts are locked before entries, as when one is deleted.
 */
export async function lockRatings(
  transaction: Db,
  pairs: (SeasonKey & { playerIds: readonly [string, string] })[],
) {
  const { rows } = await sql<{ userId: string; rating: number }>`
    with players as (
      select id from users where id = any (${pairs.flatMap(({ playerIds }) => playerIds)})
      order by id for key share
    )
    insert into rank_entries (cert_id, iso_week, user_id, rating)
    select "certId", "isoWeek", unnest("playerIds") as user_id, ${START_RATING}
    from ${givenRows(pairs, '"certId" text, "isoWeek" text, "playerIds" uuid[]')}
    where "playerIds" <@ array(select id from players)
    order by user_id
    on conflict (user_id, iso_week, cert_id) do update set iso_week = excluded.iso_week
    returning user_id, rating`.execute(transaction);
  return rows;
}

/** Applies the changes. For a battle that has been rated before, it gives those and does nothing. */
export async function saveRatingChanges(
  transaction: Db,
  seats: RatedSeat[],
): Promise<RatingChange[]> {
  const given = givenRows(
    seats,
    `"battleId" uuid, "userId" uuid, "certId" text, "isoWeek" text, "startedAt" timestamptz,
     before integer, after integer, outcome text`,
  );
  const { rows } = await sql<RatingChange>`
    with given as (select *, "userId" as user_id from ${given}),
    saved as (
      insert into rating_changes (battle_id, user_id, cert_id, iso_week, started_at, before, after)
      select "battleId", user_id, "certId", "isoWeek", "startedAt", before, after from given
      on conflict do nothing
      returning user_id, cert_id, iso_week, before, after
    ),
    -- An upsert finds its row by the unique key, however few rows the planner expects in a season.
    applied as (
      insert into rank_entries as entry (user_id, cert_id, iso_week, rating, wins, losses, draws)
      select user_id, cert_id, iso_week, saved.after,
        (outcome = 'win')::integer, (outcome = 'loss')::integer, (outcome = 'draw')::integer
      from saved join given using (user_id)
      on conflict (user_id, iso_week, cert_id) do update set
        rating = excluded.rating,
        wins = entry.wins + excluded.wins,
        losses = entry.losses + excluded.losses,
        draws = entry.draws + excluded.draws
    )
    select user_id, before, after from saved
    union all
    select earlier.* from given, lateral (
      select user_id, before, after from rating_changes
      where (battle_id, user_id) = ("battleId", "userId") limit 1
    ) earlier
  `.execute(transaction);
  return rows;
}

export async function deleteRankEntries(transaction: Db, userId: string, isoWeek: string) {
  await transaction
    .deleteFrom('rankEntries')
    .where('userId', '=', userId)
    .where('isoWeek', '=', isoWeek)
    .execute();
}

export async function deleteRatingChangesBefore(db: Db, moment: Date): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('ratingChanges')
    .where('startedAt', '<', moment)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
