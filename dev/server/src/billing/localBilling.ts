import type { BillingVerifier } from '@certspar/server/billing/verifier';
import type { DataContext } from '@certspar/server/context';
import type { CertsparServer } from '@certspar/server/createServer';
import { createLedger } from './ledger';
import { stopRenewing, verifyReceipt } from './store';
import { addCheckoutRoutes, addStoreRoutes } from './storeRoutes';

/** A stand-in store. It lives in the server that its verifier is handed to, once attached. */
export function createLocalBilling() {
  let context: DataContext;
  const verifier: BillingVerifier = {
    verify: (receipt) => verifyReceipt(context, receipt),
    cancel: (userId) => stopRenewing(context, userId),
  };

  async function attach(server: CertsparServer): Promise<void> {
    context = server.context;
    await createLedger(context.db);
    addStoreRoutes(server);
    addCheckoutRoutes(server);
  }

  return { verifier, attach };
}
