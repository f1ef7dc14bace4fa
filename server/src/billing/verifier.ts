/** The server's only source of truth about what a learner has paid for. */
export interface BillingVerifier {
  cancel(userId: string): Promise<void>;
}
