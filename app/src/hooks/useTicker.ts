import { useEffect, useState } from 'react';

/** No change to the device's clock can move this one. */
const steadyNow = () => performance.now();

/** A clock, read again and again. Counting ticks would not do, as they stop in the background. */
export function useTicker(everyMs: number, readClock = steadyNow): number {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    const timer = setInterval(() => setNow(readClock()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, readClock]);
  return now;
}

/** Milliseconds until a `performance.now()` time, held between 0 and the span's full length. */
export function useMsUntil(moment: number, fullMs: number, everyMs = 100): number {
  return Math.min(fullMs, Math.max(0, moment - useTicker(everyMs)));
}
