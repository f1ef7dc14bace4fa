import { advanceBattle } from '@certspar/core';
import type { DataContext } from '../../context';
import { findBattle } from '../../db/queries/battles/battles';
import { findPlayerNews } from '../../db/queries/battles/battleSeats';
import { waitForOtherWriter } from './persistence';
import { requireSide } from './results';
import { settleBattles } from './settlement';

/** Leaves a battle with no connection in hand. Its instances find that out at their next look. */
export async function forfeitLiveBattle(context: DataContext, userId: string): Promise<void> {
  const [news] = await findPlayerNews(context.db, [userId]);
  const record = news?.battleId && (await findBattle(context.db, news.battleId));
  if (!record || record.state.outcome) return;

  const now = Date.now();
  const leaving = { type: 'leave', at: now, side: requireSide(record, userId) } as const;
  const state = advanceBattle(record.state, leaving, { now, outageOf: () => undefined });
  const [settled] = await settleBattles(context, [{ ...record, state }]);
  if (settled) return;
  await waitForOtherWriter();
  await forfeitLiveBattle(context, userId);
}
