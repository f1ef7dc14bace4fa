import { PLAN_NAMES } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { appParts } from '../../config/parts';
import { BillingError, type BillingService, type Checkout } from '../../services/billing';
import { isPassingFault } from '../../services/http';
import { claimReceipt } from '../../services/membership';
import { toast } from '../../utils/toast';
import { useLearner } from '../useLearner';
import { reloadPlans } from './usePlans';

export type Order = (billing: BillingService) => Promise<Checkout>;

const PAGE_FAILED = "The checkout didn't load. Check your connection and try again.";

/** Takes an order through the store's page, and its receipt to the server. */
export function useCheckout() {
  const { id } = useLearner();
  const { billing } = appParts();
  const [pageError, setPageError] = useState<BillingError | null>(null);

  const claiming = useMutation({
    mutationFn: (receipt: string) => claimReceipt(id, receipt),
    async onSuccess({ plan }) {
      await reloadPlans();
      toast('success', `You're on ${PLAN_NAMES[plan]}.`);
    },
  });
  const ordering = useMutation({
    mutationFn: async (order: Order) => billing && order(billing),
    onError: () => void reloadPlans(),
  });
  const checkout = ordering.data;

  function place(order: Order) {
    setPageError(null);
    claiming.reset();
    ordering.mutate(order);
  }

  // The learner may have paid all the same, which the reload finds out.
  function leavePage(error: BillingError | null) {
    ordering.reset();
    setPageError(error);
    void reloadPlans();
  }

  function onMessage(message: string) {
    try {
      const receipt = checkout?.receiptIn(message);
      if (!receipt) return;
      ordering.reset();
      claiming.mutate(receipt);
    } catch (error) {
      if (!(error instanceof BillingError)) throw error;
      leavePage(error);
    }
  }

  const unconfirmed = isPassingFault(claiming.error) ? claiming.variables : undefined;
  return {
    place,
    isBusy: ordering.isPending || claiming.isPending,
    error: ordering.error ?? pageError ?? (unconfirmed ? null : claiming.error),
    /** Set while an order went through at the store but the server has not heard of it. */
    confirmAgain: unconfirmed ? () => claiming.mutate(unconfirmed) : undefined,
    /** Set while the store's page is open. */
    page: checkout && {
      url: checkout.url,
      onMessage,
      onError: () => leavePage(new BillingError('unavailable', PAGE_FAILED)),
      onClose: () => leavePage(null),
    },
  };
}
