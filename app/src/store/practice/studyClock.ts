import type { LocalDate } from '@certspar/core';
import { localDayOf } from '../../utils/localDay';
import { isStored } from './isStored';
import { useStudyStore } from './useStudyStore';

/** The time by the server's calendar, so that a wrong device clock moves no answer to another day. */
export function studyNow(): Date {
  return new Date(Date.now() + useStudyStore.getState().clockOffsetMs);
}

export function studyToday(): LocalDate {
  return localDayOf(studyNow());
}

/** Now, in the three forms that an answer or a set records. */
export function stampNow() {
  const now = studyNow();
  return { at: now.toISOString(), on: localDayOf(now), utcOffsetMinutes: -now.getTimezoneOffset() };
}

/**
 * The server read its clock somewhere between `askedAt` and now. An offset which that rules out is
 * replaced by the least that fits, so that no answer is stamped in the server's future.
 */
export function followServerClock(serverNow: string, askedAt: number): void {
  const least = Date.parse(serverNow) - Date.now();
  const most = Date.parse(serverNow) - askedAt;
  const held = useStudyStore.getState().clockOffsetMs;
  if (held >= least && held <= most) return;
  void isStored(() => useStudyStore.setState({ clockOffsetMs: least }));
}
