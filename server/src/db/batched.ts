import { setImmediate as endOfTurn, setTimeout as sleep } from 'node:timers/promises';
import { isDatabaseOutage } from './outage';

const MOST_ITEMS = 100;
/** The longest that a batch which is waiting for a lock holds up the next. */
const PATIENCE_MS = 500;

interface Call<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns a query for many items, which gives their results in order, into a call for one. A call
 * goes out at once, and those made while it is away go together next. `gatherMs` spaces the batches
 * for as long as calls overlap, which suits work that can wait; a lone caller still never does.
 */
export function batched<Item, Result>(
  query: (items: Item[]) => Promise<Result[]>,
  { gatherMs = 0 } = {},
): (item: Item) => Promise<Result> {
  const queue: Call<Item, Result>[] = [];
  let isDraining = false;

  async function send(calls: Call<Item, Result>[]): Promise<void> {
    try {
      const results = await query(calls.map(({ item }) => item));
      calls.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      const mayBeOneItem = calls.length > 1 && !isDatabaseOutage(error);
      for (const call of calls) {
        if (mayBeOneItem) await send([call]);
        else call.reject(error);
      }
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    await endOfTurn();
    while (queue.length > 0) {
      const calls = queue.splice(0, MOST_ITEMS);
      await waitAtMost(PATIENCE_MS, send(calls));
      const isBusy = calls.length + queue.length > 1;
      if (gatherMs > 0 && isBusy && queue.length < MOST_ITEMS) await sleep(gatherMs);
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) void drain();
    });
}

function waitAtMost(ms: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void work.then(() => resolve(clearTimeout(timer)));
  });
}
