import type { Subscription } from '@certspar/core';

export interface SubscriptionRow extends Omit<Subscription, 'periodEndsAt'> {
  userId: string;
  receipt: string;
  periodEndsAt: Date;
  askedAt: Date;
  checkAt: Date | null;
}

export interface PlanTables {
  subscriptions: SubscriptionRow;
}
