import { applyElo, ratedOutcomeFor, seasonAt, type Pair } from '@certspar/core';
import type { Db } from '../../db/connection';
import {
  deleteRankEntries,
  lockRatings,
  saveRatingChanges,
  type RatingChange,
} from '../../db/queries/seasons/ratings';

export interface RankedBattle {
  battleId: string;
  certId: string;
  /** By the calendar clock. It decides the season, however late the battle is settled. */
  startedAt: Date;
  playerIds: readonly [string, string];
  /** Null for a draw. */
  winnerId: string | null;
}

function inPlayerOrder<Row extends { userId: string }>(
  rows: Row[],
  playerIds: RankedBattle['playerIds'],
): [Row, Row] | null {
  const [first, second] = playerIds.map((id) => rows.find(({ userId }) => userId === id));
  return first && second ? [first, second] : null;
}

/**
 * Rates battles that share no player, inside the transaction that settles them. It gives each one's
 * changes by its id, in the order of `playerIds`. A repeat changes nothing and gives the same. Null
 * means that the battle stays unrated, because a player's account is gone.
 */
export async function rateBattles(
  transaction: Db,
  battles: readonly RankedBattle[],
): Promise<Map<string, Pair<RatingChange> | null>> {
  if (battles.length === 0) return new Map();
  const inSeason = battles.map((one) => ({ isoWeek: seasonAt(one.startedAt).isoWeek, ...one }));
  const locked = await lockRatings(transaction, inSeason);

  const seats = inSeason.flatMap(({ playerIds, winnerId, ...battle }) => {
    const entries = inPlayerOrder(locked, playerIds);
    if (!entries) return [];
    const [first, second] = entries;
    const outcome = ratedOutcomeFor(first.userId, winnerId);
    const [firstAfter, secondAfter] = applyElo([first.rating, second.rating], outcome);
    return entries.map(({ userId, rating }) => ({
      userId,
      before: rating,
      after: userId === first.userId ? firstAfter : secondAfter,
      outcome: ratedOutcomeFor(userId, winnerId),
      ...battle,
    }));
  });
  const changes = await saveRatingChanges(transaction, seats);
  return new Map(battles.map((one) => [one.battleId, inPlayerOrder(changes, one.playerIds)]));
}

/**
 * Takes an account that is locked for deletion out of the running seasons. Finished tables are
 * frozen, so they keep its place without its name.
 */
export function withdrawFromSeasons(transaction: Db, userId: string, now: Date): Promise<void> {
  return deleteRankEntries(transaction, userId, seasonAt(now).isoWeek);
}
