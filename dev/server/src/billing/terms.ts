import {
  canStartPlanTrial,
  DAY_MS,
  hasLapsed,
  INTERVAL_DAYS,
  PLAN_TRIAL,
  planOffer,
  type Membership,
  type Money,
  type PlanChoice,
  type PlanPrice,
  type Proration,
  type Subscription,
} from '@certspar/core';
import { Refusal } from '@certspar/server/errors';
import type { Contract, Wish } from './ledger';

const dollars = (amount: number): Money => ({
  amount: Math.round(amount * 100) / 100,
  currency: 'USD',
});

export const PRICES: PlanPrice[] = [
  { plan: 'lite', interval: 'month', ...dollars(4.99) },
  { plan: 'standard', interval: 'month', ...dollars(9.99) },
  { plan: 'standard', interval: 'year', ...dollars(79.99) },
];

export const notOffered = (message: string) => new Refusal(409, 'not_offered', message);

export function priceOf({ plan, interval }: PlanChoice): PlanPrice {
  const price = PRICES.find((one) => one.plan === plan && one.interval === interval);
  if (!price) throw notOffered(`That plan is not sold by the ${interval}.`);
  return price;
}

export function periodMs({ isTrial, interval }: Wish): number {
  return (isTrial ? PLAN_TRIAL.days : INTERVAL_DAYS[interval]) * DAY_MS;
}

/** Renewals are worked out from the clock, so moving it is all that it takes to see them. */
export function subscriptionAt(contract: Contract, now: Date): Subscription {
  const { plan, interval, isTrial, startedAt, endsAt } = contract;
  const length = periodMs(contract);
  const renewals = Math.max(0, Math.floor((now.getTime() - startedAt.getTime()) / length));
  const periodEnd = endsAt ?? new Date(startedAt.getTime() + (renewals + 1) * length);
  // Nobody knows that a card will fail until it is charged.
  const renewal = contract.renewal === 'failed' && now < periodEnd ? 'automatic' : contract.renewal;
  return { plan, interval, isTrial, renewal, periodEndsAt: periodEnd.toISOString() };
}

function membershipAt(contract: Contract, now: Date): Membership {
  const subscription = subscriptionAt(contract, now);
  const isOver = hasLapsed(subscription, now);
  return {
    plan: isOver ? 'free' : contract.plan,
    planInterval: isOver ? null : contract.interval,
    trialEndsAt: contract.trialEndsAt?.toISOString() ?? null,
    subscription,
  };
}

function unusedValue(contract: Contract, now: Date): number {
  if (contract.isTrial) return 0;
  const leftMs = Date.parse(subscriptionAt(contract, now).periodEndsAt) - now.getTime();
  return priceOf(contract).amount * Math.min(1, Math.max(0, leftMs / periodMs(contract)));
}

export function requireOnOffer(contract: Contract | undefined, wish: Wish, now: Date): void {
  const price = priceOf(wish);
  if (!contract) return;
  const membership = membershipAt(contract, now);
  if (wish.isTrial && !canStartPlanTrial(membership)) {
    throw notOffered('The free trial is for new subscribers, once for each account.');
  }
  if (['held', 'later'].includes(planOffer(membership, price))) {
    throw notOffered('Your plan already covers this, so you were not charged.');
  }
}

/** What the holder of `contract` would pay for a wish today. */
export function quote(contract: Contract | undefined, wish: Wish, now: Date): Proration {
  const credit = dollars(contract ? unusedValue(contract, now) : 0);
  return { credit, due: dollars(wish.isTrial ? 0 : priceOf(wish).amount - credit.amount) };
}

export const TRIAL: Wish = { plan: PLAN_TRIAL.plan, interval: 'month', isTrial: true };
export const YEARLY: Wish = { plan: 'standard', interval: 'year', isTrial: false };

export function quoteYearlySwitch(contract: Contract, now: Date): Proration | null {
  const canSwitch = planOffer(membershipAt(contract, now), YEARLY) === 'switch';
  return canSwitch ? quote(contract, YEARLY, now) : null;
}
