/** A deviation score among fewer players says too little to be shown. */
export const PLAYERS_FOR_DEVIATION = 10;

/** Totals over the ratings of everyone with at least one match in a season. */
export interface RatingTotals {
  players: number;
  sum: number;
  sumOfSquares: number;
}

/** 50 at the season's mean, and 10 more for each population standard deviation above it. */
export function deviationScore(rating: number, totals: RatingTotals): number | null {
  const { players, sum, sumOfSquares } = totals;
  if (players < PLAYERS_FOR_DEVIATION) return null;
  const mean = sum / players;
  const variance = sumOfSquares / players - mean ** 2;
  if (variance <= 0) return 50;
  const score = 50 + (10 * (rating - mean)) / Math.sqrt(variance);
  return Math.round(score * 10) / 10;
}

/** Ranks the head of a table, given best first. Equal ratings share a rank: 1, 2, 2, 4. */
export function withRanks<Entry extends { rating: number }>(
  entries: readonly Entry[],
): (Entry & { rank: number })[] {
  let rank = 0;
  return entries.map((entry, index) => {
    if (entry.rating !== entries[index - 1]?.rating) rank = index + 1;
    return { rank, ...entry };
  });
}
