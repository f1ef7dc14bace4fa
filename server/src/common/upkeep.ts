import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';

type Lifetime = Pick<Context, 'log' | 'closing'>;

/** For work that nobody waits on, and that a later round repeats if it fails. */
export async function logFailure({ log, closing }: Lifetime, work: Promise<unknown>) {
  try {
    await work;
  } catch (error) {
    if (!closing.aborted) log.error({ err: error }, 'background work failed');
  }
}

/** Waits, and gives false as soon as the signal aborts. */
export function pause(ms: number, signal: AbortSignal): Promise<boolean> {
  return sleep(ms, true, { signal }).catch(() => false);
}

/** Does a chore after every pause, so rounds never overlap. It settles after the last one. */
export async function repeatUntilClosing(
  lifetime: Lifetime,
  pauseMs: number,
  chore: () => Promise<unknown>,
): Promise<void> {
  while (await pause(pauseMs, lifetime.closing)) await logFailure(lifetime, chore());
}
