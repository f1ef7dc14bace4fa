import { useEffect, useState } from 'react';

/** `performance.now()`, which no change to the device's clock can move, read again and again. */
export function useTicker(everyMs: number): number {
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(performance.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** Milliseconds until a `performance.now()` time, held between 0 and the span's full length. */
export function useMsUntil(moment: number, fullMs: number): number {
  return Math.min(fullMs, Math.max(0, moment - useTicker(100)));
}
