import { advanceBattle } from '@certspar/core';
import type { DataContext } from '../../context';
import { findBattle } from '../../db/queries/battles/battles';
import { findPlayerNews } from '../../db/queries/battles/battleSeats';
import { requireSide } from './results';
import { settleBattle } from './settlement';

/** Leaves a battle with no connection in hand. Its instances find that out at their next look. */
export async function forfeitLiveBattle(context: DataContext, userId: string): Promise<void> {
  const battleId = (await findPlayerNews(context.db, userId))?.battleId;
  const record = battleId && (await findBattle(context.db, battleId));
  if (!record || record.state.outcome) return;

  const now = Date.now();
  const leaving = { type: 'leave', at: now, side: requireSide(record, userId) } as const;
  const state = advanceBattle(record.state, leaving, { now, outageOf: () => undefined });
  const isSettled = await settleBattle(context, { ...record, state });
  if (!isSettled) await forfeitLiveBattle(context, userId);
}
