import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { isDatabaseOutage } from '../../db/outage';

const PATIENCE_MS = 5_000;
const PAUSE_MS = 100;
const OTHER_WRITER_MS = 25;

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

/** For a write that found its battle locked, by a transaction that may yet commit or fail. */
export const waitForOtherWriter = () => sleep(OTHER_WRITER_MS);
