import type { DataContext } from '../../context';
import type { Channel } from '../../db/bus';
import { upsertFill, type FillOrder } from '../../db/queries/generation/fills';

/** Tells the workers that there may be a call to make. */
export const FILL_HINTS: Channel<null> = 'fills';

/** Places each order, and returns whether the first was taken. */
export async function placeOrders({ db, bus }: DataContext, orders: FillOrder[]): Promise<boolean> {
  const taken: boolean[] = [];
  for (const order of orders) taken.push(await upsertFill(db, order));
  if (taken.includes(true)) await bus.publish(FILL_HINTS, null);
  return taken[0] ?? false;
}
