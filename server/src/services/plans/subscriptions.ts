import type { Membership } from '@certspar/core';
import type { Context } from '../../context';
import { claimDueSubscriptions, findSubscription } from '../../db/queries/plans/subscriptions';
import type { SubscriptionRow } from '../../db/tables/plans';
import { found, Refusal } from '../../errors';
import { askStore } from './askStore';
import { RECHECK_MS, recordStoreAnswer, toSubscription } from './membership';

const CHECKS_AT_ONCE = 4;

/** A receipt only tells the server what to ask the store, so sending one again gains nothing. */
export async function claimReceipt(
  context: Context,
  userId: string,
  receipt: string,
): Promise<Membership> {
  const askedAt = new Date();
  const purchase = await askStore(context, (store) => store.verify(receipt));
  if (purchase?.userId !== userId) {
    throw new Refusal(403, 'receipt_refused', 'The store has no such purchase for this account.');
  }
  return recordStoreAnswer(context, { ...purchase, receipt, askedAt });
}

async function recheck(context: Context, held: SubscriptionRow): Promise<Membership> {
  const { userId, receipt } = held;
  const askedAt = new Date();
  const purchase = await askStore(context, (store) => store.verify(receipt));
  const periodEndsAt = new Date(
    Math.min(context.clock.now().getTime(), held.periodEndsAt.getTime()),
  );
  const revoked = toSubscription({ ...held, renewal: 'off', periodEndsAt });
  const subscription = purchase?.userId === userId ? purchase.subscription : revoked;
  return recordStoreAnswer(context, { userId, receipt, askedAt, subscription });
}

/** The plan stays until the end of the period that was paid for. */
export async function cancelSubscription(context: Context, userId: string): Promise<Membership> {
  const held = found(await findSubscription(context.db, userId), 'subscription');
  await askStore(context, (store) => store.cancel(userId));
  return recheck(context, held);
}

/** Learns of renewals, failed payments and refunds. A check that fails changes no plan. */
export async function checkDueSubscriptions(context: Context): Promise<void> {
  const { db, clock, log, closing, billingVerifier } = context;
  const noteFailure = (error: unknown) => log.warn({ err: error }, 'subscription not checked');
  while (billingVerifier && !closing.aborted) {
    const now = clock.now();
    const retryAt = new Date(now.getTime() + RECHECK_MS);
    const due = await claimDueSubscriptions(db, now, retryAt, CHECKS_AT_ONCE);
    if (due.length === 0) return;
    await Promise.all(due.map((held) => recheck(context, held).catch(noteFailure)));
  }
}
