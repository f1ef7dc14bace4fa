import {
  canStartPlanTrial,
  formatMoney,
  PLAN_NAMES,
  PLAN_TRIAL,
  planOffer,
  type PlanPrice,
} from '@certspar/core';
import type { Order } from '../../hooks/plans/useCheckout';
import type { Plans } from '../../hooks/plans/usePlans';
import { priceWords } from './planWording';

interface Pitch {
  note: string;
  /** The first is the main one. */
  actions: { label: string; order: Order }[];
}

/** What Plans says and offers about the price that the learner has chosen. */
export function planPitch({ membership, yearlySwitch }: Plans, price: PlanPrice): Pitch {
  const [name, heldName] = [PLAN_NAMES[price.plan], PLAN_NAMES[membership.plan]];
  const isOnTrial = membership.plan !== 'free' && membership.subscription?.isTrial;
  const start = isOnTrial ? 'Replaces your trial today' : 'Starts today';
  const purchase: Order = (billing) => billing.purchase(price.plan, price.interval);

  if (price.plan === PLAN_TRIAL.plan && canStartPlanTrial(membership)) {
    return {
      note: `Try all of ${name}, once for each account.`,
      actions: [
        {
          label: `Start ${PLAN_TRIAL.days}-day free trial`,
          order: (billing) => billing.startTrial(),
        },
        { label: `Subscribe for ${priceWords(price)}`, order: purchase },
      ],
    };
  }
  switch (planOffer(membership, price)) {
    case 'held':
      return { note: 'This is your plan.', actions: [] };
    case 'later':
      return {
        note: `You can choose this once your current ${heldName} plan has ended.`,
        actions: [],
      };
    case 'switch':
      return {
        note: yearlySwitch
          ? `Starts today. You pay ${formatMoney(yearlySwitch.due)} now, after ${formatMoney(yearlySwitch.credit)} off for your unused days.`
          : 'Starts today, with your unused days taken off the price.',
        actions: [{ label: 'Switch to yearly', order: (billing) => billing.switchToYearly() }],
      };
    case 'purchase':
      return {
        note: `${start} and renews at ${priceWords(price)}. Cancel any time.`,
        actions: [{ label: `Subscribe to ${name}`, order: purchase }],
      };
  }
}
