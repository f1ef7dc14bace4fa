import { localDateIn } from '../../calendar';
import type { DataContext } from '../../context';
import type { Learner } from '../../db/tables/accounts';

/** One reading of the calendar, as an instant and as the learner's own day. */
export function learnerCalendar({ clock }: Pick<DataContext, 'clock'>, learner: Learner) {
  const now = clock.now();
  return { now, today: localDateIn(learner.timezone, now) };
}
