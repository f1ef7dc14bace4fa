import { START_RATING, type RatedOutcome } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { SeasonKey } from '../../tables/seasons';

export interface RatingChange {
  userId: string;
  before: number;
  after: number;
}

export function findRating(db: Db, { certId, isoWeek }: SeasonKey, userId: string) {
  return db
    .selectFrom('rankEntries')
    .select('rating')
    .where('userId', '=', userId)
    .where('isoWeek', '=', isoWeek)
    .where('certId', '=', certId)
    .executeTakeFirst();
}

/**
 * Locks both players' entries in user order, opening any that is missing. It gives none if either
 * account is gone. Accounts are locked before entries, as when one is deleted.
 */
export async function lockRatings(
  transaction: Db,
  { certId, isoWeek }: SeasonKey,
  [firstId, secondId]: readonly [string, string],
) {
  const { rows } = await sql<{ userId: string; rating: number }>`
    with players as (
      select id from users where id in (${firstId}, ${secondId}) order by id for key share
    )
    insert into rank_entries (cert_id, iso_week, user_id, rating)
    select ${certId}, ${isoWeek}, id, ${START_RATING} from players
    where (select count(*) from players) = 2
    order by id
    on conflict (user_id, iso_week, cert_id) do update set iso_week = excluded.iso_week
    returning user_id, rating`.execute(transaction);
  return rows;
}

/** Applies a battle's changes. If it has been rated before, gives those changes and does nothing. */
export async function saveRatingChanges(
  transaction: Db,
  battle: SeasonKey & { battleId: string; startedAt: Date },
  changes: (RatingChange & { outcome: RatedOutcome })[],
): Promise<RatingChange[]> {
  const { battleId, certId, isoWeek, startedAt } = battle;
  const given = changes.map(
    ({ userId, before, after, outcome }) =>
      sql`(${userId}::uuid, ${before}::integer, ${after}::integer, ${outcome})`,
  );
  const { rows } = await sql<RatingChange>`
    with given (user_id, before, after, outcome) as (values ${sql.join(given)}),
    saved as (
      insert into rating_changes (battle_id, user_id, cert_id, iso_week, started_at, before, after)
      select ${battleId}, user_id, ${certId}, ${isoWeek}, ${startedAt}, before, after from given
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
    select user_id, before, after from rating_changes where battle_id = ${battleId}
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
