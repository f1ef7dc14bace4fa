import { daysBetween, isoWeekOf, type LocalDate } from '../common/dates';

export interface Streak {
  /** As it stood on the last study date. */
  streak: number;
  lastStudyDate: LocalDate | null;
  freezeUsedWeek: string | null;
}

export const NO_STREAK: Streak = { streak: 0, lastStudyDate: null, freezeUsedWeek: null };

export function isFreezeUsed({ freezeUsedWeek }: Streak, today: LocalDate): boolean {
  return freezeUsedWeek === isoWeekOf(today);
}

function afterStudyDay(before: Streak, date: LocalDate): Streak {
  const missed = before.lastStudyDate ? daysBetween(before.lastStudyDate, date) - 1 : Infinity;
  if (missed < 0) return before;
  const freezes = missed === 1 && !isFreezeUsed(before, date);
  return {
    streak: missed === 0 || freezes ? before.streak + 1 : 1,
    lastStudyDate: date,
    freezeUsedWeek: freezes ? isoWeekOf(date) : before.freezeUsedWeek,
  };
}

/**
 * The streak after studying on these days, given in any order. Days up to its last study date add
 * nothing: to fill a gap, start again from `NO_STREAK` with every day.
 */
export function extendStreak(before: Streak, dates: readonly LocalDate[]): Streak {
  return [...dates].sort().reduce(afterStudyDay, before);
}

/** The number to show: 0 once studying today could no longer save it. */
export function liveStreak(held: Streak, today: LocalDate): number {
  const next = afterStudyDay(held, today);
  return next === held || next.streak > held.streak ? held.streak : 0;
}
