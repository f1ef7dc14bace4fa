import type { PlanInterval } from '../account/schemas';
import type { PlanChoice } from './schemas';

export interface Money {
  /** In whole units of the currency, such as 9.99. */
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PlanPrice = PlanChoice & Money;

/** What a change of plan costs today. */
export interface Proration {
  /** For the unused part of the period that was already paid. */
  credit: Money;
  due: Money;
}

export const INTERVAL_DAYS: Record<PlanInterval, number> = { month: 30, year: 365 };

export function pricePerDay({ amount, currency, interval }: PlanPrice): Money {
  return { amount: amount / INTERVAL_DAYS[interval], currency };
}

/** A plan's price at that interval, or at its only one. */
export function nearestPrice(prices: PlanPrice[], choice: PlanChoice): PlanPrice | undefined {
  const ofPlan = prices.filter(({ plan }) => plan === choice.plan);
  return ofPlan.find(({ interval }) => interval === choice.interval) ?? ofPlan[0];
}

export function formatMoney({ amount, currency }: Money): string {
  return amount.toLocaleString('en-US', { style: 'currency', currency });
}
