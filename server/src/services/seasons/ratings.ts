import { applyElo, ratedOutcomeFor, seasonAt, START_RATING } from '@certspar/core';
import type { Db } from '../../db/connection';
import {
  deleteRankEntries,
  findRating,
  lockRatings,
  saveRatingChanges,
  type RatingChange,
} from '../../db/queries/seasons/ratings';

interface RankedBattle {
  battleId: string;
  certId: string;
  /** By the calendar clock. It decides the season, however late the battle is settled. */
  startedAt: Date;
  playerIds: readonly [string, string];
  /** Null for a draw. */
  winnerId: string | null;
}

export async function currentRating(
  db: Db,
  { certId, userId, now }: { certId: string; userId: string; now: Date },
): Promise<number> {
  const entry = await findRating(db, { certId, isoWeek: seasonAt(now).isoWeek }, userId);
  return entry?.rating ?? START_RATING;
}

function inPlayerOrder<Row extends { userId: string }>(
  rows: Row[],
  playerIds: RankedBattle['playerIds'],
): [Row, Row] | null {
  const [first, second] = playerIds.map((id) => rows.find(({ userId }) => userId === id));
  return first && second ? [first, second] : null;
}

/**
 * Rates a battle inside the transaction that settles it, and gives the changes in the order of
 * `playerIds`. A repeat changes nothing and gives the same. Null means that the battle stays
 * unrated, because a player's account is gone.
 */
export async function rateBattle(
  transaction: Db,
  { playerIds, winnerId, ...battle }: RankedBattle,
): Promise<[RatingChange, RatingChange] | null> {
  const inSeason = { ...battle, isoWeek: seasonAt(battle.startedAt).isoWeek };
  const entries = inPlayerOrder(await lockRatings(transaction, inSeason, playerIds), playerIds);
  if (!entries) return null;

  const [first, second] = entries;
  const outcome = ratedOutcomeFor(first.userId, winnerId);
  const [firstAfter, secondAfter] = applyElo([first.rating, second.rating], outcome);
  const changes = entries.map(({ userId, rating }) => ({
    userId,
    before: rating,
    after: userId === first.userId ? firstAfter : secondAfter,
    outcome: ratedOutcomeFor(userId, winnerId),
  }));
  return inPlayerOrder(await saveRatingChanges(transaction, inSeason, changes), playerIds);
}

/**
 * Takes an account that is locked for deletion out of the running seasons. Finished tables are
 * frozen, so they keep its place without its name.
 */
export function withdrawFromSeasons(transaction: Db, userId: string, now: Date): Promise<void> {
  return deleteRankEntries(transaction, userId, seasonAt(now).isoWeek);
}
