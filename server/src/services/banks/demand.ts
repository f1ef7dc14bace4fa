import { FIRST_BATCH, type BankStatus } from '@certspar/core';
import { LRUCache } from 'lru-cache';
import { oncePer } from '../../common/oncePer';
import type { Context, DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { listActiveBanks } from '../../db/queries/questions/banks';
import type { FillOrder } from '../../db/queries/generation/fills';
import type { Wait } from '../../db/tables/generation';
import { Capacity } from '../generation/capacity';
import { placeOrders } from './orders';
import { describeFill, requireStanding, type Standing } from './status';
import { admitBankStart, type Visitor } from './visitors';

const GLOSSARY_TARGET = 50;
/** A bank grows by a step when a learner has fewer unseen questions than two practice sets. */
const GROWTH = { whenUnseenBelow: 20, step: 30 };
const REORDER_AFTER_MS = 30_000;

const glossaryOrder = (certId: string): FillOrder => ({
  certId,
  kind: 'glossary',
  target: GLOSSARY_TARGET,
});

/** Starts a fill that someone will wait for, or joins the one that is running. */
async function requestFill(context: Context, visitor: Visitor, order: FillOrder & { wait: Wait }) {
  const { db, settings } = context;
  const { needed } = order.wait;
  const standing = await requireStanding(db, order, order.wait);
  const statusIf = (state = standing.state) => describeFill(order, { ...standing, state }, needed);
  if (standing.published >= needed || standing.isResting || !standing.active) return statusIf();

  const forGuest = !visitor.learner;
  if (standing.state !== 'running') {
    const capacity = await Capacity.read(db, settings);
    if (!capacity.canAfford({ urgent: true, forGuest })) return statusIf('over_budget');
    if (standing.activeCount === 0) await admitBankStart(context, order.certId, visitor);
  }
  const extras = forGuest ? [] : [glossaryOrder(order.certId)];
  if (await placeOrders(context, [{ ...order, forGuest }, ...extras])) return statusIf('running');
  // The fill ended between the look and the order.
  return describeFill(order, await requireStanding(db, order, order.wait), needed);
}

/** For a draw that found too few questions. A guest starts only the first batch. */
export function requestQuestions(
  context: Context,
  certId: string,
  { needed, sectionId, ...visitor }: Visitor & Wait,
): Promise<BankStatus> {
  const size = visitor.learner
    ? { target: context.settings.BANK_TARGET, wait: { needed, sectionId } }
    : { target: FIRST_BATCH, wait: { needed: Math.min(needed, FIRST_BATCH) } };
  return requestFill(context, visitor, { certId, kind: 'questions', ...size });
}

/** For a glossary that was found empty. A guest starts only the first call. */
export function requestTerms(context: Context, certId: string, visitor: Visitor) {
  return requestFill(context, visitor, {
    certId,
    kind: 'glossary',
    target: 1,
    wait: { needed: 1 },
  });
}

const recentOrdersIn = oncePer<Db, LRUCache<string, number>>(
  () => new LRUCache({ max: 1_000, ttl: REORDER_AFTER_MS }),
);

/** Remembers the order, and says whether this instance has just placed one as large. */
function wasJustOrdered(db: Db, fill: string, target: number): boolean {
  const recent = recentOrdersIn(db);
  if ((recent.get(fill) ?? 0) >= target) return true;
  recent.set(fill, target);
  return false;
}

/** Every learner's draw calls this to keep the bank ahead of them. It never throws. */
export async function noteBankUse(
  context: Context,
  certId: string,
  { activeCount, unseenCount }: { activeCount: number; unseenCount: number },
): Promise<void> {
  const { BANK_TARGET, BANK_LIMIT } = context.settings;
  const isRunningOut = unseenCount < GROWTH.whenUnseenBelow;
  const grown = isRunningOut ? Math.min(activeCount + GROWTH.step, BANK_LIMIT) : 0;
  const target = activeCount < BANK_TARGET ? BANK_TARGET : grown;
  if (target <= activeCount || wasJustOrdered(context.db, certId, target)) return;
  try {
    await placeOrders(context, [{ certId, kind: 'questions', target }, glossaryOrder(certId)]);
  } catch (error) {
    context.log.warn({ err: error, certId }, 'bank growth not ordered');
  }
}

/** A learner's read takes up a glossary that a guest only began, or that was left short. */
export async function completeGlossary(
  context: DataContext,
  certId: string,
  { published, active }: Standing,
): Promise<boolean> {
  if (!active || published >= GLOSSARY_TARGET) return false;
  if (wasJustOrdered(context.db, `glossary ${certId}`, GLOSSARY_TARGET)) return false;
  return placeOrders(context, [glossaryOrder(certId)]);
}

/**
 * After removals or a syllabus change, grows each bank back to the most that it has held and gives
 * its empty sections questions. A certification that nobody has opened is left alone.
 */
export async function replenishBanks(context: DataContext, certIds: string[]): Promise<void> {
  const orders = (await listActiveBanks(context.db, certIds)).map(
    ({ certId, peakCount }): FillOrder => ({
      certId,
      kind: 'questions',
      target: peakCount,
      overridesRest: true,
    }),
  );
  await placeOrders(context, orders);
}

/** An operator's order, which starts at once however the last fill ended. */
export async function growBank(context: DataContext, certId: string, target: number) {
  const orders = [{ certId, kind: 'questions', target } as const, glossaryOrder(certId)];
  await placeOrders(
    context,
    orders.map((order) => ({ ...order, overridesRest: true })),
  );
}
