import { DAY_MS, isoWeekOf, mondayOf, shiftDate, utcDateOf } from '../common/dates';
import type { Season } from './schemas';

/** The season that holds a moment: the week from Monday 00:00 UTC. */
export function seasonAt(moment: Date | number): Season {
  const monday = mondayOf(utcDateOf(moment));
  return {
    isoWeek: isoWeekOf(monday),
    startsAt: new Date(monday).toISOString(),
    endsAt: new Date(shiftDate(monday, 7)).toISOString(),
  };
}

/** The last season to have ended by a moment. */
export function seasonBefore(moment: Date | number): Season {
  return seasonAt(Number(moment) - 7 * DAY_MS);
}
