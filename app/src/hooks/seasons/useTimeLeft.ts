import type { Season } from '@certspar/core';
import { timeLeft } from '../../utils/seasonWording';
import { useTicker } from '../useTicker';

const TICK_MS = 10_000;

/** A season's countdown in words, kept up to date. */
export function useTimeLeft(season: Season | undefined): string | undefined {
  const now = useTicker(TICK_MS, Date.now);
  return season && timeLeft(Date.parse(season.endsAt) - now);
}
