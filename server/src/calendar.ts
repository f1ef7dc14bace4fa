import type { LocalDate } from '@certspar/core';
import { LRUCache } from 'lru-cache';

/** Tells the date for days, weeks, reviews, seasons and plans. Tokens and timers use real time. */
export interface CalendarClock {
  now(): Date;
}

export const systemClock: CalendarClock = { now: () => new Date() };

// Building a formatter costs far more than using one. Swedish dates read YYYY-MM-DD.
const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

export function localDateIn(timezone: string, moment: Date): LocalDate {
  return dateFormats.memo(timezone).format(moment);
}

export function isTimezone(name: string): boolean {
  try {
    dateFormats.memo(name);
    return true;
  } catch {
    return false;
  }
}
