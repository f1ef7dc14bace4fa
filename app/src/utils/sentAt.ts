import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** When something was written: `14:05`, `Yesterday, 14:05`, `Jan 3, 14:05` or `Dec 30, 2026`. */
export function sentAt(moment: string): string {
  if (isToday(moment)) return format(moment, 'HH:mm');
  if (isYesterday(moment)) return format(moment, "'Yesterday,' HH:mm");
  return format(moment, isThisYear(moment) ? 'MMM d, HH:mm' : 'MMM d, yyyy');
}
