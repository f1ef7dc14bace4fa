import type { Season } from '@certspar/core';
import { useEffect, useState } from 'react';
import { timeLeft } from '../../utils/seasonWording';

const TICK_MS = 10_000;

/** A season's countdown in words, kept up to date. */
export function useTimeLeft(season: Season | undefined): string | undefined {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return season && timeLeft(Date.parse(season.endsAt) - now);
}
