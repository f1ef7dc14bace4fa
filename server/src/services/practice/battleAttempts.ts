import { stepAfterAnswer } from '@certspar/core';
import { localDateIn } from '../../calendar';
import type { Db } from '../../db/connection';
import { insertBattleAttempts } from '../../db/queries/practice/battleAttempts';
import { lockStudyRecords, type StreakHolder } from '../../db/queries/practice/streaks';
import { updateStreaks } from './streaks';

interface BattleAttempt {
  userId: string;
  questionId: string;
  /** Null for a timeout, which counts as a miss. */
  choiceIndex: number | null;
  correct: boolean;
  ms: number;
}

export interface PlayedBattle {
  battleId: string;
  /** By the calendar clock. */
  endedAt: Date;
  /** One for each player and each question that was shown. */
  attempts: readonly BattleAttempt[];
}

/** Enters battles into their players' histories, review queues and streaks. */
export async function recordBattleAttempts(
  transaction: Db,
  battles: readonly PlayedBattle[],
): Promise<void> {
  const userIds = new Set(battles.flatMap(({ attempts }) => attempts.map(({ userId }) => userId)));
  if (userIds.size === 0) return;
  const players = (await lockStudyRecords(transaction, [...userIds])).map((holder) => {
    const rows = battles.flatMap((battle) => rowsOf(holder, battle));
    return { holder, rows, dates: [...new Set(rows.map(({ answeredOn }) => answeredOn))] };
  });
  await insertBattleAttempts(
    transaction,
    players.flatMap(({ rows }) => rows),
  );
  await updateStreaks(transaction, players);
}

function rowsOf({ id, timezone }: StreakHolder, { battleId, endedAt, attempts }: PlayedBattle) {
  const own = attempts.filter(({ userId }) => userId === id);
  if (own.length === 0) return [];
  const [answeredAt, answeredOn] = [endedAt.toISOString(), localDateIn(timezone, endedAt)];
  return own
    .map((attempt) => ({ battleId, mode: 'battle', answeredAt, answeredOn, ...attempt }))
    .map((attempt) => Object.assign(attempt, stepAfterAnswer(null, attempt)));
}
