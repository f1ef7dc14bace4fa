import { planSchema } from '../account/schemas';
import type { Membership, PlanChoice, Subscription } from './schemas';

export const PLAN_TRIAL = { plan: 'standard', days: 7 } as const;

/**
 * When the plan returns to Free. One that renews has no such moment: only the store's word ends
 * it, so late news of a renewal costs a paying learner nothing.
 */
export function lapseOf({ renewal, periodEndsAt }: Subscription): Date | null {
  return renewal === 'automatic' ? null : new Date(periodEndsAt);
}

export function hasLapsed(subscription: Subscription, now: Date): boolean {
  const lapse = lapseOf(subscription);
  return lapse !== null && lapse <= now;
}

/** The trial ends in Free, so it is not offered on top of a paid plan. */
export function canStartPlanTrial({ plan, trialEndsAt }: Membership): boolean {
  return plan === 'free' && trialEndsAt === null;
}

/** How a member can get a plan. A step down comes `later`, so that no paid time is thrown away. */
type PlanOffer = 'purchase' | 'switch' | 'held' | 'later';

export function planOffer(membership: Membership, choice: PlanChoice): PlanOffer {
  const { plan, planInterval, subscription } = membership;
  if (plan === 'free' || subscription?.isTrial) return 'purchase';
  if (choice.plan !== plan) {
    const isStepUp = planSchema.options.indexOf(choice.plan) > planSchema.options.indexOf(plan);
    return isStepUp ? 'purchase' : 'later';
  }
  if (choice.interval !== planInterval) return choice.interval === 'year' ? 'switch' : 'later';
  return subscription && lapseOf(subscription) ? 'purchase' : 'held';
}
