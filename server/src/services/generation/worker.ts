import pLimit from 'p-limit';
import type { Context } from '../../context';
import { deleteCall, LEASE_SECONDS, renewCalls } from '../../db/queries/generation/modelCalls';
import { FILL_HINTS } from '../banks/orders';
import { claimCalls, type Call } from './dispatch';
import { performCall, settleCall } from './perform';

const BEAT_MS = (LEASE_SECONDS * 1_000) / 4;

type Lane = (work: () => Promise<void>) => Promise<void>;

/**
 * Makes this instance's share of the model calls. It keeps nothing that matters in memory, so when
 * it dies another instance, or the next start, goes on from the tables. Returns its stop function.
 */
export async function startGenerationWorker(context: Context): Promise<() => Promise<void>> {
  const { db, bus, log, closing } = context;
  const underWay = new Map<string, Promise<void>>();

  // One transaction at a time, so that a burst of replies leaves the pool to the learners. The slow
  // lane merges into the fast one singly, so what someone waits for never queues behind that burst.
  const fastLane: Lane = pLimit(1);
  const merge = pLimit(1);
  const slowLane: Lane = (work) => merge(fastLane, work);
  const claimsQueued = new Set<Lane>();

  const report = (error: unknown) => log.error({ err: error }, 'generation step failed');

  async function make(call: Call): Promise<void> {
    const lane = call.urgent ? fastLane : slowLane;
    try {
      const outcome = await performCall(context, call);
      await lane(() => settleCall(context, call, outcome));
      claimIn(lane);
    } catch (error) {
      // After any other error the call is left to lapse, which spaces out the next try.
      if (!closing.aborted) throw error;
      await deleteCall(db, call.id);
      await bus.publish(FILL_HINTS, null);
    } finally {
      underWay.delete(call.id);
    }
  }

  function claimIn(lane: Lane): void {
    if (claimsQueued.has(lane)) return;
    claimsQueued.add(lane);
    lane(async () => {
      claimsQueued.delete(lane);
      if (closing.aborted) return;
      for (const call of await claimCalls(context)) underWay.set(call.id, make(call).catch(report));
    }).catch(report);
  }

  await bus.subscribe(FILL_HINTS, () => claimIn(fastLane));
  const beat = setInterval(() => {
    if (underWay.size > 0) renewCalls(db, [...underWay.keys()]).catch(report);
    claimIn(slowLane);
  }, BEAT_MS);
  claimIn(slowLane);

  return async () => {
    clearInterval(beat);
    // A claim that is running may yet start calls.
    await slowLane(async () => {});
    await Promise.all(underWay.values());
  };
}
