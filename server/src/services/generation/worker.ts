import pLimit from 'p-limit';
import type { Context } from '../../context';
import { deleteCall, LEASE_SECONDS, renewCalls } from '../../db/queries/modelCalls';
import { FILL_HINTS } from '../banks/orders';
import { claimCalls, type Call } from './dispatch';
import { performCall, settleCall } from './perform';

const BEAT_MS = (LEASE_SECONDS * 1_000) / 4;

/**
 * Makes this instance's share of the model calls. It keeps nothing that matters in memory, so when
 * it dies another instance, or the next start, goes on from the tables. Returns its stop function.
 */
export async function startGenerationWorker(context: Context): Promise<() => Promise<void>> {
  const { db, bus, log, closing } = context;
  const underWay = new Map<string, Promise<unknown>>();
  // One transaction at a time, so that a burst of replies leaves the pool to the learners.
  const inTurn = pLimit(1);
  let isClaimQueued = false;

  const report = (error: unknown) => log.error({ err: error }, 'generation step failed');

  async function make(call: Call): Promise<void> {
    try {
      const outcome = await performCall(context, call);
      await inTurn(() => settleCall(context, call, outcome));
    } catch (error) {
      // After any other error the call is left to lapse, which spaces out the next try.
      if (!closing.aborted) throw error;
      await deleteCall(db, call.id);
      await bus.publish(FILL_HINTS, null);
    }
  }

  async function claim(): Promise<void> {
    isClaimQueued = false;
    if (closing.aborted) return;
    for (const call of await claimCalls(context)) {
      const made = make(call).catch(report);
      underWay.set(call.id, made);
      void made.then(() => underWay.delete(call.id)).then(wake);
    }
  }

  function wake(): void {
    if (isClaimQueued) return;
    isClaimQueued = true;
    inTurn(claim).catch(report);
  }

  await bus.subscribe(FILL_HINTS, wake);
  const beat = setInterval(() => {
    if (underWay.size > 0) renewCalls(db, [...underWay.keys()]).catch(report);
    wake();
  }, BEAT_MS);
  wake();

  return async () => {
    clearInterval(beat);
    // A claim that is running may yet start calls.
    await inTurn(() => undefined);
    await Promise.all(underWay.values());
  };
}
