import type { BillingVerifier } from '../../billing/verifier';
import type { Context } from '../../context';
import { Refusal } from '../../errors';

/** Calls the verifier, always outside a transaction, since a store may be slow. */
export async function askStore<Answer>(
  { billingVerifier, log }: Context,
  ask: (verifier: BillingVerifier) => Promise<Answer>,
): Promise<Answer> {
  if (!billingVerifier) {
    throw new Refusal(409, 'billing_unavailable', 'Plans cannot be bought or changed here.');
  }
  try {
    return await ask(billingVerifier);
  } catch (error) {
    log.error({ err: error }, 'billing store gave no answer');
    const message = "We can't reach billing right now, so nothing was changed. Try again shortly.";
    throw new Refusal(503, 'store_unreachable', message);
  }
}
