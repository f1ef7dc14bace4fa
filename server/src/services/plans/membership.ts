import { DAY_MS, hasLapsed, lapseOf, type Membership, type Subscription } from '@certspar/core';
import type { DataContext } from '../../context';
import { findSubscription, saveSubscription } from '../../db/queries/plans/subscriptions';
import { lockUser, updateUser } from '../../db/queries/accounts/users';
import type { Learner } from '../../db/tables/accounts';
import type { SubscriptionRow } from '../../db/tables/plans';
import { Refusal, unauthorized } from '../../errors';
import { withCurrentPlan } from '../accounts/profile';

/** How soon to ask again when the store gave no answer, or has not yet settled a renewal. */
export const RECHECK_MS = 15 * 60_000;

interface StoreAnswer extends Pick<SubscriptionRow, 'userId' | 'receipt' | 'askedAt'> {
  subscription: Subscription;
}

export function toSubscription(row: SubscriptionRow): Subscription {
  const { plan, interval, isTrial, renewal, periodEndsAt } = row;
  return { plan, interval, isTrial, renewal, periodEndsAt: periodEndsAt.toISOString() };
}

function toMembership(learner: Learner, row: SubscriptionRow | undefined, now: Date): Membership {
  const { plan, planInterval, trialEndsAt } = withCurrentPlan(learner, now);
  return {
    plan,
    planInterval,
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
    subscription: row ? toSubscription(row) : null,
  };
}

export async function membershipOf({ db, clock }: DataContext, learner: Learner) {
  return toMembership(learner, await findSubscription(db, learner.id), clock.now());
}

/** At the end of the period, and daily until then to learn of changes made at the store. */
function nextCheck(subscription: Subscription, now: Date): Date | null {
  if (hasLapsed(subscription, now)) return null;
  const leftMs = Date.parse(subscription.periodEndsAt) - now.getTime();
  return new Date(now.getTime() + (leftMs > 0 ? Math.min(leftMs, DAY_MS) : RECHECK_MS));
}

/** An answer overtaken by a newer one, or a spent receipt from before the running subscription. */
function isOldNews(answer: StoreAnswer, held: SubscriptionRow, now: Date): boolean {
  if (answer.askedAt < held.askedAt) return true;
  const isSpent = answer.receipt !== held.receipt && hasLapsed(answer.subscription, now);
  return isSpent && !hasLapsed(toSubscription(held), now);
}

/** After the first, only news of that same trial is taken, and it can never grow longer. */
function isSecondTrial(answer: StoreAnswer, { trialEndsAt }: Learner, held?: SubscriptionRow) {
  if (!answer.subscription.isTrial || !trialEndsAt) return false;
  const laterByMs = Date.parse(answer.subscription.periodEndsAt) - trialEndsAt.getTime();
  return answer.receipt === held?.receipt ? laterByMs > 0 : laterByMs !== 0;
}

/** The one place where a plan changes. */
export function recordStoreAnswer({ db, clock }: DataContext, answer: StoreAnswer) {
  const { subscription, ...source } = answer;
  const periodEndsAt = new Date(subscription.periodEndsAt);

  return db.transaction().execute(async (transaction): Promise<Membership> => {
    const learner = await lockUser(transaction, source.userId);
    if (!learner) throw unauthorized();
    const held = await findSubscription(transaction, learner.id);
    const now = clock.now();
    if (isSecondTrial(answer, learner, held)) {
      throw new Refusal(409, 'trial_used', 'This account has already had its free trial.');
    }
    if (held && isOldNews(answer, held, now)) return toMembership(learner, held, now);

    const row = { ...source, ...subscription, periodEndsAt, checkAt: nextCheck(subscription, now) };
    const change = {
      plan: subscription.plan,
      planInterval: subscription.interval,
      planEndsAt: lapseOf(subscription),
      trialEndsAt: subscription.isTrial ? periodEndsAt : learner.trialEndsAt,
    };
    await saveSubscription(transaction, row);
    await updateUser(transaction, learner.id, change);
    return toMembership({ ...learner, ...change }, row, now);
  });
}
