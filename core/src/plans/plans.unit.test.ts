import fc from 'fast-check';
import { expect, it } from 'vitest';
import { canStartPlanTrial, hasLapsed, planOffer } from './offers';
import { formatMoney, nearestPrice, pricePerDay } from './prices';

const PRICES = [
  { plan: 'lite', interval: 'month', amount: 4.99, currency: 'USD' },
  { plan: 'standard', interval: 'month', amount: 9.99, currency: 'USD' },
  { plan: 'standard', interval: 'year', amount: 79.99, currency: 'USD' },
];
const END = '2027-02-01T00:00:00.000Z';
const FREE = { plan: 'free', planInterval: null, trialEndsAt: null, subscription: null };
const member = (plan, interval, more = {}) => ({
  ...FREE,
  plan,
  planInterval: interval,
  subscription: {
    plan,
    interval,
    isTrial: false,
    renewal: 'automatic',
    periodEndsAt: END,
    ...more,
  },
});

it('prices a day as a 30th of a month or a 365th of a year, in any currency', () => {
  const yen = { interval: 'month', amount: 1_500, currency: 'JPY' };
  const perDay = [...PRICES, yen].map((price) => formatMoney(pricePerDay(price)));
  expect(perDay).toEqual(['$0.17', '$0.33', '$0.22', '¥50']);
});

it('falls back on the only interval at which a plan is sold', () => {
  expect(nearestPrice(PRICES, { plan: 'standard', interval: 'year' }).amount).toBe(79.99);
  expect(nearestPrice(PRICES, { plan: 'lite', interval: 'year' }).interval).toBe('month');
});

it.each([
  ['Free', FREE, 'purchase purchase purchase'],
  ['a trial', member('standard', 'month', { isTrial: true }), 'purchase purchase purchase'],
  ['Lite', member('lite', 'month'), 'held purchase purchase'],
  ['monthly Standard', member('standard', 'month'), 'later held switch'],
  ['a given plan', { ...member('standard', 'month'), subscription: null }, 'later held switch'],
  ['yearly Standard', member('standard', 'year'), 'later later held'],
  ['a cancelled year', member('standard', 'year', { renewal: 'off' }), 'later later purchase'],
])('offers each price to a member on %s', (_, membership, offers) => {
  expect(PRICES.map((price) => planOffer(membership, price)).join(' ')).toBe(offers);
});

it('offers the trial once, and only on Free', () => {
  const members = [FREE, { ...FREE, trialEndsAt: END }, member('lite', 'month')];
  expect(members.map(canStartPlanTrial)).toEqual([true, false, false]);
});

it('lapses exactly at the end of the period, and never while it renews', () => {
  const renewals = fc.constantFrom('automatic', 'off', 'failed');
  fc.assert(
    fc.property(renewals, fc.integer(), (renewal, msAfterEnd) => {
      const { subscription } = member('lite', 'month', { renewal });
      const now = new Date(Date.parse(END) + msAfterEnd);
      expect(hasLapsed(subscription, now)).toBe(renewal !== 'automatic' && msAfterEnd >= 0);
    }),
    {
      seed: 1,
      examples: [
        ['off', 0],
        ['failed', -1],
      ],
    },
  );
});
