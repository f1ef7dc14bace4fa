import { stepAfterAnswer } from '@certspar/core';
import { localDateIn } from '../../calendar';
import type { Db } from '../../db/connection';
import { insertBattleAttempts } from '../../db/queries/practice/battleAttempts';
import { lockStudyRecords } from '../../db/queries/practice/streaks';
import { updateStreak } from './streaks';

export interface BattleAttempt {
  userId: string;
  questionId: string;
  /** Null for a timeout, which counts as a miss. */
  choiceIndex: number | null;
  correct: boolean;
  ms: number;
}

interface PlayedBattle {
  battleId: string;
  /** By the calendar clock. */
  endedAt: Date;
  /** One for each player and each question that was shown. */
  attempts: readonly BattleAttempt[];
}

/** Enters a battle into its players' histories, review queues and streaks. */
export async function recordBattleAttempts(
  transaction: Db,
  { battleId, endedAt, attempts }: PlayedBattle,
): Promise<void> {
  if (attempts.length === 0) return;
  const userIds = [...new Set(attempts.map(({ userId }) => userId))];
  const answeredAt = endedAt.toISOString();
  const players = (await lockStudyRecords(transaction, userIds)).map((holder) => ({
    holder,
    answeredOn: localDateIn(holder.timezone, endedAt),
  }));
  const rows = players.flatMap(({ holder, answeredOn }) =>
    attempts
      .filter(({ userId }) => userId === holder.id)
      .map((attempt) => ({ ...attempt, mode: 'battle', answeredAt, answeredOn }))
      .map((attempt) => ({ ...attempt, ...stepAfterAnswer(null, attempt) })),
  );
  await insertBattleAttempts(transaction, battleId, rows);
  for (const { holder, answeredOn } of players) {
    await updateStreak(transaction, holder, [answeredOn]);
  }
}
