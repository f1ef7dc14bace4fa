/** A calendar day as `YYYY-MM-DD`, already in the learner's time zone. */
export type LocalDate = string;

export const DAY_MS = 86_400_000;

/** The UTC calendar day of a moment. */
export function utcDateOf(moment: Date | number): LocalDate {
  return new Date(moment).toISOString().slice(0, 10);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function mondayOf(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return shiftDate(date, -daysSinceMonday);
}

/** The ISO week, such as `2026-W53`. A week belongs to the year of its Thursday. */
export function isoWeekOf(date: LocalDate): string {
  const thursday = shiftDate(mondayOf(date), 3);
  const year = thursday.slice(0, 4);
  const week = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}
