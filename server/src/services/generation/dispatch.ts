import { randomUUID } from 'node:crypto';
import type { FillState, Syllabus } from '@certspar/core';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import {
  endFill,
  listRunningFills,
  lockFill,
  markFillServed,
} from '../../db/queries/generation/fills';
import { inTurn } from '../../db/queries/locks';
import { addUsage, deleteLapsedCalls, insertCalls } from '../../db/queries/generation/modelCalls';
import type { Fill, FillKey } from '../../db/tables/generation';
import { requireSyllabus } from '../catalog/lookup';
import { Capacity } from './capacity';
import { hasFailed, restAfter } from './patience';
import { planFill, type Plan, type Step } from './plan';

/** A step that has its seat, and has been charged to a day's budget. */
export interface Call extends Step, FillKey {
  id: string;
  syllabus: Syllabus;
  day: string;
  forGuest: boolean;
}

/** How a fill with no call under way ends, if it has nothing left that it can do. */
function endingOf(fill: Fill, plan: Plan, capacity: Capacity): FillState | undefined {
  const { forGuest } = fill;
  const canGoOn = plan.steps.some(({ urgent }) => capacity.canAfford({ urgent, forGuest }));
  if (canGoOn && !hasFailed(fill)) return undefined;
  if (plan.isFull) return 'complete';
  if (hasFailed(fill)) return 'failed';
  return plan.steps.length > 0 ? 'over_budget' : 'exhausted';
}

async function advanceFill(db: Db, key: FillKey, capacity: Capacity, urgentOnly: boolean) {
  const fill = await lockFill(db, key);
  if (fill.state !== 'running') return [];
  const { certId, kind, forGuest } = fill;
  const syllabus = await requireSyllabus(db, certId);
  const plan = await planFill(db, fill, syllabus, capacity.seats);

  const ending = syllabus.active ? endingOf(fill, plan, capacity) : 'complete';
  if (ending && !plan.isBusy) {
    await endFill(db, fill, ending, restAfter(ending, fill, plan.isEmpty));
  }
  if (ending) return [];

  const steps = plan.steps
    .filter(({ urgent }) => (urgent || !urgentOnly) && capacity.take({ urgent, forGuest }))
    .map((step) => ({ ...step, id: randomUUID() }));
  if (steps.length > 0 || plan.stillAwaited.length < fill.awaited.length) {
    await markFillServed(db, fill, plan.stillAwaited);
  }
  if (steps.length === 0) return [];

  const account = { day: capacity.day, certId, forGuest };
  const charges = [...new Set(steps.map(({ task }) => task))].map((task) => ({
    ...account,
    task,
    calls: steps.filter((step) => step.task === task).length,
  }));
  await addUsage(db, charges);
  await insertCalls(db, fill, steps);
  return steps.map((step): Call => ({ ...step, ...account, kind, syllabus }));
}

/**
 * Claims the calls that this instance should make now, and ends the fills that are over. Instances
 * take turns here, which is what makes the concurrency and the budget hold for all of them.
 */
export async function claimCalls({ db, settings }: Context): Promise<Call[]> {
  if ((await listRunningFills(db)).length === 0) return [];
  return inTurn(db, 'model calls', async (transaction) => {
    await deleteLapsedCalls(transaction);
    const capacity = await Capacity.read(transaction, settings);
    const fills = await listRunningFills(transaction);
    const calls: Call[] = [];
    for (const urgentOnly of [true, false]) {
      for (const fill of fills.filter(({ awaited }) => awaited.length > 0 || !urgentOnly)) {
        if (!capacity.hasSeat(urgentOnly)) break;
        calls.push(...(await advanceFill(transaction, fill, capacity, urgentOnly)));
      }
    }
    return calls;
  });
}
