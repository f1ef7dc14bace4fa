import type { Membership, Proration } from '@certspar/core';
import { shallow } from 'zustand/shallow';
import { appParts } from '../config/parts';
import { callApi } from './api';

export const claimReceipt = (onlyAs: string, receipt: string) =>
  callApi<Membership>({
    onlyAs,
    method: 'POST',
    url: '/v1/membership/receipts',
    data: { receipt },
  });

export const cancelRenewal = () =>
  callApi<Membership>({ method: 'DELETE', url: '/v1/membership/renewal' });

export interface Standing {
  membership: Membership;
  yearlySwitch: Proration | null;
}

/**
 * The server's word on the plan. Where the store knows more, as after a payment whose confirmation
 * was lost, the server gets the receipt first. A store that is away is asked again next time.
 */
export async function fetchStanding(userId: string): Promise<Standing> {
  const { billing } = appParts();
  const [known, status] = await Promise.all([
    callApi<Membership>({ onlyAs: userId, url: '/v1/membership' }),
    billing?.status().catch(() => undefined),
  ]);
  const { purchase, yearlySwitch = null } = status ?? {};
  const membership =
    purchase && !shallow(purchase.subscription, known.subscription)
      ? await claimReceipt(userId, purchase.receipt).catch(() => known)
      : known;
  return { membership, yearlySwitch };
}
