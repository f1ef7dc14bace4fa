import { callApi } from '@certspar/app/src/services/api';
import {
  BillingError,
  type BillingService,
  type Checkout,
} from '@certspar/app/src/services/billing';
import { serverUrl } from '@certspar/app/src/utils/serverUrl';
import type { ErrorReply } from '@certspar/core';
import { createStoreMemory } from './storeMemory';

function refuse({ code, message }: ErrorReply['error']): never {
  const isRefusal = code === 'declined' || code === 'not_offered';
  throw new BillingError(isRefusal ? code : 'unavailable', message);
}

const callStore = <Reply>(method: 'GET' | 'POST', path: string, data?: object) =>
  callApi<Reply>({ method, url: `/dev/store/${path}`, data }).catch(refuse);

function receiptIn(message: string): string {
  const outcome: { receipt: string } | ErrorReply = JSON.parse(message);
  return 'error' in outcome ? refuse(outcome.error) : outcome.receipt;
}

async function order(path: string, data = {}): Promise<Checkout> {
  const { checkoutPath } = await callStore<{ checkoutPath: string }>('POST', path, data);
  return { url: serverUrl(checkoutPath), receiptIn };
}

/** The app's side of the dev server's stand-in store. */
export function createLocalBillingService(): BillingService {
  const freshOrLast = createStoreMemory();
  return {
    getPlans: () => freshOrLast('prices', () => callStore('GET', 'prices')),
    status: () => freshOrLast('status', () => callStore('GET', 'status')),
    startTrial: () => order('trial'),
    purchase: (plan, interval) => order('purchase', { plan, interval }),
    switchToYearly: () => order('yearly'),
  };
}
