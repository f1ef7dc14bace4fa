import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

// Every date that a learner reads is worded here, day first. Each takes an ISO date or instant.

/** `Monday 4 January`, for a day that is near. */
export const dayName = (when: string) => format(parseISO(when), 'EEEE d MMMM');

/** `4 January 2027`. */
export const fullDate = (when: string) => format(parseISO(when), 'd MMMM yyyy');

/** `4 Jan`, or `30 Dec 2026` in another year. */
export function shortDate(when: string): string {
  const moment = parseISO(when);
  return format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');
}

/** When something was written: `14:05`, `Yesterday, 14:05` or `3 Jan, 14:05`. */
export function sentAt(when: string): string {
  const time = format(when, 'HH:mm');
  if (isToday(when)) return time;
  return `${isYesterday(when) ? 'Yesterday' : shortDate(when)}, ${time}`;
}
