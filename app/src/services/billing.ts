import type { PaidPlan, PlanInterval, PlanPrice, Proration, Subscription } from '@certspar/core';

/** A refusal by the store, or a failure to reach it. Its message is fit to show. */
export class BillingError extends Error {
  constructor(
    readonly code: 'declined' | 'not_offered' | 'unavailable',
    message: string,
  ) {
    super(message);
  }
}

/** An order that waits for the learner's consent on the store's own page. */
export interface Checkout {
  url: string;
  /** Reads what the page posts. Null means that it is not the outcome; a refusal throws. */
  receiptIn(message: string): string | null;
}

export interface BillingStatus {
  /** The account's latest. The server checks its receipt with the store before it counts. */
  purchase: { receipt: string; subscription: Subscription } | null;
  /** What `switchToYearly` would cost now, or null when it is not on offer. */
  yearlySwitch: Proration | null;
}

/** The store, on behalf of the signed-in account. Every method fails with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<PlanPrice[]>;
  startTrial(): Promise<Checkout>;
  purchase(plan: PaidPlan, interval: PlanInterval): Promise<Checkout>;
  switchToYearly(): Promise<Checkout>;
  status(): Promise<BillingStatus>;
}
