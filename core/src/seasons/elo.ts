export const START_RATING = 1500;

const K = 32;
/** The lead in rating at which a player is expected to win ten times as often as to lose. */
const TENFOLD_LEAD = 400;
const SCORES = { win: 1, draw: 0.5, loss: 0 } as const;

export type RatedOutcome = keyof typeof SCORES;

/** A battle with no winner is a draw. */
export function ratedOutcomeFor(playerId: string, winnerId: string | null): RatedOutcome {
  if (winnerId === null) return 'draw';
  return winnerId === playerId ? 'win' : 'loss';
}

/** Both ratings after a battle. The change is rounded once, so one gains what the other loses. */
export function applyElo(
  [first, second]: readonly [number, number],
  outcomeForFirst: RatedOutcome,
): [number, number] {
  const expected = 1 / (1 + 10 ** ((second - first) / TENFOLD_LEAD));
  const gain = Math.round(K * (SCORES[outcomeForFirst] - expected));
  return [first + gain, second - gain];
}
