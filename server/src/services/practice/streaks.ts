import { extendStreak, NO_STREAK, type LocalDate, type Streak } from '@certspar/core';
import type { Db } from '../../db/connection';
import { listStudyDates, type StreakHolder } from '../../db/queries/practice/streaks';
import { updateUser } from '../../db/queries/accounts/users';

/** Brings a locked learner's streak up to date with attempts just saved on these days. */
export async function updateStreak(
  transaction: Db,
  holder: StreakHolder,
  dates: readonly LocalDate[],
): Promise<Streak> {
  const mayFillGap = dates.some((date) => date < (holder.lastStudyDate ?? ''));
  const streak = mayFillGap
    ? extendStreak(NO_STREAK, await listStudyDates(transaction, holder.id))
    : extendStreak(holder, dates);
  if (streak !== holder) await updateUser(transaction, holder.id, streak);
  return streak;
}
