import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@certspar/core';
import { checkDueSubscriptions } from '@certspar/server/services/plans/subscriptions';
import { createClient } from '@certspar/server/test/client';
import { createScratchDatabase } from '@certspar/server/test/databases';
import { CERT_ID } from '@certspar/server/test/learners';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { startDevServer } from '../startDevServer';

const LITE = { plan: 'lite', interval: 'month' };
const STANDARD = { plan: 'standard', interval: 'month' };
let server, guest;

beforeAll(async () => {
  const database = await createScratchDatabase();
  const quiet = { SAMPLES: 'off', SPARRING: 'off', LOG_LEVEL: 'silent' };
  server = await startDevServer({ DATABASE_URL: database.url, PORT: '0', ...quiet });
  guest = createClient(server.url);
  return () => server.close().then(database.drop);
});

async function goToDay(day) {
  await guest.post('/dev/clock', { now: new Date(Date.UTC(2027, 2, 1) + day * DAY_MS) });
  await checkDueSubscriptions(server.context);
}
beforeEach(() => goToDay(0));

async function shopper(plan) {
  const { body } = await guest.post('/dev/logins', { certId: CERT_ID, plan });
  const client = createClient(server.url, body.accessToken);
  const order = (path, choice) => client.post(`/dev/store/${path}`, choice);
  const claim = (receipt) => client.post('/v1/membership/receipts', { receipt });
  return {
    ...client,
    order,
    claim,
    buy: async (path, choice, card) =>
      claim((await pay(await order(path, choice), card)).body.receipt),
    membership: async () => (await client.get('/v1/membership')).body,
  };
}

const pay = (order, card = 'good') => guest.post(`${order.body.checkoutPath}?card=${card}`);
const expectMembership = (learner, fields) => expect.poll(learner.membership).toMatchObject(fields);
const endingOn = (day) => ({ periodEndsAt: expect.stringMatching(`^${day}`) });

it('honours no receipt of an order that was not paid', async () => {
  const learner = await shopper();
  const order = await learner.order('purchase', STANDARD);
  expect((await pay(order, 'declined')).body.error.code).toBe('declined');
  for (const receipt of [order.body.checkoutPath.split('/').pop(), randomUUID(), 'made-up']) {
    expect((await learner.claim(receipt)).status).toBe(403);
  }
  expect((await learner.order('purchase', { ...LITE, interval: 'year' })).status).toBe(409);
  expect((await learner.delete('/v1/membership/renewal')).status).toBe(404);
});

it('gives one trial of seven days, however many are ordered at once', async () => {
  const learner = await shopper();
  const orders = await Promise.all([1, 2, 3].map(() => learner.order('trial')));
  const payments = await Promise.all(orders.map((order) => pay(order)));
  expect(payments.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  await learner.claim(payments.find(({ status }) => status === 200).body.receipt);
  await goToDay(6.9);
  await expectMembership(learner, { plan: 'standard' });
  await goToDay(7.1);
  await expectMembership(learner, { plan: 'free' });
  expect((await learner.order('trial')).status).toBe(409);
});

it('renews until it is cancelled, and then runs to the end of the period', async () => {
  const learner = await shopper();
  await learner.buy('purchase', LITE);
  expect((await learner.order('purchase', LITE)).status).toBe(409);
  await goToDay(31);
  await expectMembership(learner, { plan: 'lite', subscription: endingOn('2027-04-30') });
  await learner.delete('/v1/membership/renewal');
  await goToDay(59.9);
  await expectMembership(learner, { plan: 'lite', subscription: { renewal: 'off' } });
  await goToDay(60.1);
  await expectMembership(learner, { plan: 'free' });
});

it('fails the renewal of an expiring card', async () => {
  const learner = await shopper();
  await learner.buy('purchase', STANDARD, 'expiring');
  await goToDay(29.9);
  await expectMembership(learner, { plan: 'standard' });
  await goToDay(30.1);
  await expectMembership(learner, { plan: 'free', subscription: { renewal: 'failed' } });
});

it('switches a test login to yearly at once, less its unused days', async () => {
  const learner = await shopper('standard');
  await learner.get('/dev/store/status');
  await goToDay(10);
  expect((await learner.get('/dev/store/status')).body.yearlySwitch).toMatchObject({
    credit: { amount: 6.66 },
    due: { amount: 73.33 },
  });
  await learner.buy('yearly');
  await expectMembership(learner, { planInterval: 'year', subscription: endingOn('2028-03-10') });
  expect((await learner.order('yearly')).status).toBe(409);
});

it('lets the server find an upgrade whose receipt never reached it', async () => {
  const learner = await shopper();
  await learner.buy('purchase', LITE);
  await pay(await learner.order('purchase', STANDARD));
  await goToDay(1.1);
  await expectMembership(learner, { plan: 'standard' });
});

it('lets the app frame the checkout page, and no other', async () => {
  const order = await (await shopper()).order('trial');
  const { headers } = await guest.get(order.body.checkoutPath);
  expect(headers.get('content-security-policy')).toMatch("frame-ancestors 'self' http://localhost");
  expect(headers.has('x-frame-options')).toBe(false);
  expect((await guest.get('/dev/mailbox')).headers.get('x-frame-options')).toBe('SAMEORIGIN');
});
