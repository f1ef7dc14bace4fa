import type { BillingVerifier } from '@certspar/server/billing/verifier';
import type { CertsparServer } from '@certspar/server/createServer';

export function createLocalBilling(): {
  verifier?: BillingVerifier;
  attach(server: CertsparServer): Promise<void>;
} {
  return { attach: async () => {} };
}
