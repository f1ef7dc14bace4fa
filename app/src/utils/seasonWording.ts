import {
  PLAYERS_FOR_DEVIATION,
  type RankEntry,
  type Rankings,
  type SeasonChoice,
} from '@certspar/core';
import { counted } from './wording';

export const SEASON_NAMES: Record<SeasonChoice, string> = {
  current: 'This season',
  previous: 'Last season',
};

/** `2d 14h left`, `3h 5m left`, `1m left`. */
export function timeLeft(ms: number): string {
  if (ms <= 0) return 'Ended';
  const minutes = Math.ceil(ms / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h left`;
  return hours > 0 ? `${hours}h ${minutes % 60}m left` : `${minutes}m left`;
}

/** `10 wins, 3 losses`, and the draws if there were any. */
export function recordOf({ wins, losses, draws }: RankEntry): string {
  const record = `${counted(wins, 'win')}, ${counted(losses, 'loss', 'losses')}`;
  return draws > 0 ? `${record}, ${counted(draws, 'draw')}` : record;
}

/** How to read the deviation score, or why there is none. */
export function deviationNote({ me, players }: Rankings, season: SeasonChoice): string {
  const isOver = season === 'previous';
  if (!me) return isOver ? 'You played no ranked battle' : 'Needs one ranked battle';
  if (me.deviation !== null) return 'Season average is 50';
  return isOver
    ? `Fewer than ${PLAYERS_FOR_DEVIATION} players took part`
    : `Needs ${PLAYERS_FOR_DEVIATION} players, ${players} so far`;
}
