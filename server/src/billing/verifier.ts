import type { Subscription } from '@certspar/core';

export interface VerifiedPurchase {
  /** The account that the store sold it to. */
  userId: string;
  /** As it stands now, after any renewal, change or refund, and not as it was when bought. */
  subscription: Subscription;
}

/**
 * The server's only source of truth about what a learner has paid for. A call throws when the
 * store gives no answer.
 */
export interface BillingVerifier {
  /** Null when the store does not honour the receipt. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
  /** Stops every future charge to the account. It does nothing where there is none. */
  cancel(userId: string): Promise<void>;
}
