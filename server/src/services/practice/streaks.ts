import { extendStreak, NO_STREAK, type LocalDate } from '@certspar/core';
import type { Db } from '../../db/connection';
import { listStudyDates, saveStreaks, type StreakHolder } from '../../db/queries/practice/streaks';

/** Brings locked learners' streaks up to date with attempts just saved on these days. */
export async function updateStreaks(
  transaction: Db,
  learners: readonly { holder: StreakHolder; dates: readonly LocalDate[] }[],
): Promise<void> {
  const changed: StreakHolder[] = [];
  for (const { holder, dates } of learners) {
    const mayFillGap = dates.some((date) => date < (holder.lastStudyDate ?? ''));
    const streak = mayFillGap
      ? extendStreak(NO_STREAK, await listStudyDates(transaction, holder.id))
      : extendStreak(holder, dates);
    if (streak !== holder) changed.push({ ...holder, ...streak });
  }
  if (changed.length > 0) await saveStreaks(transaction, changed);
}
