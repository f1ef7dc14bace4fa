import { setTimeout as sleep } from 'node:timers/promises';
import { replyBehind, toModelFailure } from './failures';

const WAITS_MS = [250, 750];
const LONGEST_WAIT_MS = 5_000;

/** How long a server's headers ask to be left alone, within what a waiting learner can bear. */
export function retryWaitMs(headers: Headers | undefined, usualMs: number): number {
  const after = headers?.get('retry-after') ?? '';
  const asked = [
    parseFloat(headers?.get('retry-after-ms') ?? ''),
    parseFloat(after) * 1_000,
    Date.parse(after) - Date.now(),
  ].find(Number.isFinite);
  return Math.max(0, Math.min(asked ?? usualMs, LONGEST_WAIT_MS));
}

/** The one layer that repeats a request: twice at most, and only after a fault that may pass. */
export async function withRetries<Reply>(
  send: () => Promise<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  for (const usualMs of WAITS_MS) {
    try {
      return await send();
    } catch (error) {
      if (toModelFailure(error).kind !== 'unreachable') throw error;
      const { headers } = replyBehind(error);
      await sleep(retryWaitMs(headers, usualMs), undefined, { signal });
    }
  }
  return send();
}
