import { seasonAt, seasonBefore } from '@certspar/core';
import type { DataContext } from '../../context';
import { deleteRatingChangesBefore } from '../../db/queries/seasons/ratings';

/**
 * The calendar alone opens and freezes seasons. All that is left to do when the week turns is to
 * drop the graph points of seasons that can no longer be opened; their final tables are kept.
 */
export async function rollSeasons({ db, clock }: DataContext) {
  const now = clock.now();
  const oldestShown = new Date(seasonBefore(now).startsAt);
  const pointsDropped = await deleteRatingChangesBefore(db, oldestShown);
  return { season: seasonAt(now).isoWeek, pointsDropped };
}
