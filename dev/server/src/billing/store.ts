import { hasLapsed, idSchema } from '@certspar/core';
import type { VerifiedPurchase } from '@certspar/server/billing/verifier';
import type { DataContext } from '@certspar/server/context';
import type { Db } from '@certspar/server/db/connection';
import { inTurn } from '@certspar/server/db/queries/locks';
import type { Learner } from '@certspar/server/db/tables/accounts';
import { found } from '@certspar/server/errors';
import {
  findContract,
  findOrder,
  insertOrder,
  markPaid,
  saveContract,
  type Contract,
  type Order,
  type Wish,
} from './ledger';
import { periodMs, quote, quoteYearlySwitch, requireOnOffer, subscriptionAt } from './terms';

/** A card that is `expiring` pays now and fails at the first renewal. */
type Card = 'good' | 'expiring';

function changeContract<Result>(
  db: Db,
  userId: string,
  change: (transaction: Db, held: Contract | undefined) => Promise<Result>,
): Promise<Result> {
  return inTurn(db, `store ${userId}`, async (transaction) => {
    return change(transaction, await findContract(transaction, userId));
  });
}

function contractFor({ id, isPaid, ...order }: Order, card: Card, now: Date, held?: Contract) {
  const periodEnd = new Date(now.getTime() + periodMs(order));
  const renewal = order.isTrial ? 'off' : card === 'good' ? 'automatic' : 'failed';
  return {
    ...order,
    receipt: id,
    renewal,
    startedAt: now,
    endsAt: renewal === 'automatic' ? null : periodEnd,
    trialEndsAt: order.isTrial ? periodEnd : (held?.trialEndsAt ?? null),
  } satisfies Contract;
}

/** A test login is given its plan, so the store takes it as bought on the day that they meet. */
function contractOf({ db, clock }: DataContext, { id, plan, planInterval: interval }: Learner) {
  if (plan === 'free' || !interval) return findContract(db, id);
  return changeContract(db, id, async (transaction, held) => {
    if (held) return held;
    const order = await insertOrder(transaction, id, { plan, interval, isTrial: false });
    const contract = contractFor(order, 'good', clock.now());
    await markPaid(transaction, order.id);
    await saveContract(transaction, contract);
    return contract;
  });
}

export async function storeStatus(context: DataContext, learner: Learner) {
  const contract = await contractOf(context, learner);
  if (!contract) return { purchase: null, yearlySwitch: null };
  const now = context.clock.now();
  return {
    purchase: { receipt: contract.receipt, subscription: subscriptionAt(contract, now) },
    yearlySwitch: quoteYearlySwitch(contract, now),
  };
}

export async function placeOrder(context: DataContext, learner: Learner, wish: Wish) {
  requireOnOffer(await contractOf(context, learner), wish, context.clock.now());
  const { id } = await insertOrder(context.db, learner.id, wish);
  return { checkoutPath: `/dev/store/checkout/${id}` };
}

async function requireOrder(db: Db, id: string): Promise<Order> {
  return found(await findOrder(db, id), 'order');
}

export async function billFor({ db, clock }: DataContext, orderId: string) {
  const order = await requireOrder(db, orderId);
  return { order, ...quote(await findContract(db, order.userId), order, clock.now()) };
}

/** Paying an order again changes nothing. */
export async function payOrder({ db, clock }: DataContext, orderId: string, card: Card) {
  const order = await requireOrder(db, orderId);
  await changeContract(db, order.userId, async (transaction, held) => {
    if (!(await markPaid(transaction, order.id))) return;
    // Another order may have been paid since this one was placed.
    requireOnOffer(held, order, clock.now());
    await saveContract(transaction, contractFor(order, card, clock.now(), held));
  });
  return { receipt: order.id };
}

export async function verifyReceipt(
  { db, clock }: DataContext,
  receipt: string,
): Promise<VerifiedPurchase | null> {
  const order = idSchema.safeParse(receipt).success ? await findOrder(db, receipt) : undefined;
  const contract = order?.isPaid && (await findContract(db, order.userId));
  if (!contract) return null;
  return { userId: contract.userId, subscription: subscriptionAt(contract, clock.now()) };
}

export function stopRenewing({ db, clock }: DataContext, userId: string): Promise<void> {
  return changeContract(db, userId, async (transaction, held) => {
    if (!held) return;
    const subscription = subscriptionAt(held, clock.now());
    if (hasLapsed(subscription, clock.now())) return;
    const endsAt = new Date(subscription.periodEndsAt);
    await saveContract(transaction, { ...held, renewal: 'off', endsAt });
  });
}
