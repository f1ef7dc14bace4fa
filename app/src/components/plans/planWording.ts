import { formatMoney, type Membership, type PlanPrice } from '@certspar/core';
import { fullDate } from '../../utils/dateWording';

export const INTERVAL_NAMES = { month: 'Monthly', year: 'Yearly' } as const;

export const priceWords = (price: PlanPrice) => `${formatMoney(price)} a ${price.interval}`;

/** What happens to the plan next, or why it ended. */
export function membershipNews({ plan, subscription }: Membership): string | null {
  if (!subscription) return null;
  const { isTrial, renewal, periodEndsAt } = subscription;
  const day = fullDate(periodEndsAt);
  const reason = renewal === 'failed' ? 'A payment failed. ' : '';
  const subject = isTrial ? 'Your trial' : 'Your subscription';
  if (plan === 'free') return `${reason}${subject} ended on ${day}.`;
  if (renewal === 'automatic') return `Renews on ${day}.`;
  return `${reason}${subject} ends on ${day}. Then you return to Free.`;
}
