import { RANKINGS_SIZE, type RankEntry, type RatingPoint, type RatingTotals } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { SeasonKey } from '../../tables/seasons';

/** More points than a phone's graph can tell apart. */
const HISTORY_SIZE = 200;

type Results = Pick<RankEntry, 'rating' | 'wins' | 'losses' | 'draws'>;

interface SeasonTable extends RatingTotals {
  certName: string;
  top: (Results & Pick<RankEntry, 'userId' | 'avatarUrl'> & { displayName: string | null })[];
  own: Results | null;
  /** How many players have a higher rating than `own`. */
  ahead: number;
  history: RatingPoint[];
}

/** One statement, so that all figures are of one moment. No part of it reads a whole season. */
export async function findSeasonTable(db: Db, { certId, isoWeek }: SeasonKey, userId: string) {
  // Subqueries hide the values from the planner. A new week is missing from its statistics, so it
  // would take the season for empty and plan every call afresh.
  const inSeason = sql`cert_id = (select ${certId}) and iso_week = (select ${isoWeek})`;
  const { rows } = await sql<SeasonTable>`
    with own as (
      select rating, wins, losses, draws from rank_entries where user_id = ${userId} and ${inSeason}
    ),
    totals as (
      select coalesce(sum(players), 0) as players,
        coalesce(sum(players) filter (where rating > (select rating from own)), 0) as ahead,
        coalesce(sum(players::float8 * rating), 0) as sum,
        coalesce(sum(players::float8 * rating * rating), 0) as sum_of_squares
      from rating_counts where ${inSeason}
    ),
    top as (
      select user_id as "userId", display_name as "displayName", avatar_url as "avatarUrl",
        rating, wins, losses, draws
      from top_rank_entries(${certId}, ${isoWeek}, ${RANKINGS_SIZE}) entry
      -- The limit keeps this a lookup for each row. A plain join may read every user.
      left join lateral (
        select display_name, avatar_url from users where users.id = user_id limit 1
      ) person on true
      order by rating desc, entry.id
    ),
    history as (
      select started_at as at, before, after
      from (
        select * from rating_changes where user_id = ${userId} and ${inSeason}
        order by position desc limit ${sql.lit(HISTORY_SIZE)}
      ) latest
      order by position
    )
    select name as cert_name, totals.*,
      (select to_json(own) from own) as own,
      (select coalesce(json_agg(top), '[]') from top) as top,
      (select coalesce(json_agg(history), '[]') from history) as history
    from certifications, totals where id = ${certId}`.execute(db);
  return rows[0];
}
