import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { isDatabaseOutage } from '../../db/outage';

const PATIENCE_MS = 5_000;
const PAUSE_MS = 100;

/** Repeats work that is safe to repeat through a short loss of the database. */
export async function persistently<Result>(
  { closing }: Context,
  work: () => Promise<Result>,
): Promise<Result> {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (!isDatabaseOutage(error) || closing.aborted || performance.now() > giveUpAt) throw error;
      await sleep(PAUSE_MS);
    }
  }
}
