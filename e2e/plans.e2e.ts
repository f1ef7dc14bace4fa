import { DAY_MS } from '@certspar/core';
import { attemptAt } from '@certspar/server/test/practice';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { finishSet, stockBank } from './support/practice';

const AD = /^Practise without limits/;
const checkoutButton = (page, name) => button(page.frameLocator('iframe'), name);
const expectPlan = (page, name) =>
  expect(page.getByRole('group', { name: `Your plan: ${name}` })).toBeVisible();

async function comeBackAfter(days, world, page) {
  await world.setNow(world.server.context.clock.now().getTime() + days * DAY_MS, page);
  await page.reload();
}

test('the ad leads to a trial, which ends in Free, as a failed payment does', async ({
  world,
  phone,
}) => {
  const certId = 'cisco-ccna';
  const [learner, bank] = [await world.learner({ certId }), await stockBank(world, certId)];
  await world.setNow('2027-03-02T09:00:00Z');
  const attempts = bank.slice(0, 29).map((one) => attemptAt('2027-03-02T08:00:00Z', one));
  await learner.post('/v1/attempts', { attempts });
  const page = await phone(learner);
  await button(page, /^Practice, Last/).click();
  await finishSet(world, page);
  await look(page, 'results-ad');
  await button(page, AD).click();
  await expect(page.getByRole('radio', { name: 'Lite, $4.99 a month, $0.17 a day' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Free: 30. Lite: 100. Standard: No limit' }),
  ).toBeVisible();
  await look(page, 'plans');
  await button(page, 'Start 7-day free trial').click();
  await checkoutButton(page, /^Start the trial/).click();
  await expectPlan(page, 'Standard');
  await expect(text(page, 'Your trial ends on')).toBeVisible();
  await look(page, 'plans-trial');
  await page.goBack();
  await expect(button(page, 'Back to Home')).toBeVisible();
  await expect(button(page, AD)).toHaveCount(0);
  await button(page, 'Back to Home').click();
  await expect(button(page, 'Practice, 10 questions')).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Plan Standard').click();

  await comeBackAfter(7, world, page);
  await expectPlan(page, 'Free');
  await expect(button(page, /free trial/)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Lite' }).click();
  await button(page, 'Subscribe to Lite').click();
  await checkoutButton(page, /^Use a declined card/).click();
  await expect(text(page, 'Your card was declined')).toBeVisible();
  await expectPlan(page, 'Free');
  await look(page, 'plans-declined');

  await button(page, 'Subscribe to Lite').click();
  await checkoutButton(page, /^Use an expiring card/).click();
  await expectPlan(page, 'Lite');
  await comeBackAfter(30, world, page);
  await expectPlan(page, 'Free');
  await expect(text(page, 'A payment failed.')).toBeVisible();
  await look(page, 'plans-failed');
});

test('monthly Standard switches to yearly at once, then cancels', async ({ world, phone }) => {
  const learner = await world.learner({ plan: 'standard' });
  const page = await phone(learner, { path: '/plans' });
  await expect(text(page, 'Renews on')).toBeVisible();
  await comeBackAfter(10, world, page);
  await tab(page, 'Yearly').click();
  await expect(page.getByRole('radio', { name: '$79.99 a year, $0.22 a day' })).toBeChecked();
  await expect(text(page, 'You pay $73.33 now, after $6.66 off')).toBeVisible();
  await look(page, 'plans-switch');
  await button(page, 'Switch to yearly').click();
  await look(page, 'plans-checkout');
  await checkoutButton(page, /^Pay \$73\.33/).click();
  await expect(text(page, 'This is your plan.')).toBeVisible();

  await button(page, 'Cancel subscription').click();
  await look(page, 'plans-cancel');
  await button(page, 'Stop renewing').click();
  await expect(text(page, 'Your subscription ends on')).toBeVisible();
  expect((await learner.get('/v1/me')).body).toMatchObject({
    plan: 'standard',
    planInterval: 'year',
  });
});

test('a payment whose confirmation was lost is found at the next start', async ({
  world,
  phone,
}) => {
  const learner = await world.learner();
  const page = await phone(learner, { path: '/plans' });
  await page.route('**/v1/membership/receipts', (route) => route.abort());
  await button(page, 'Subscribe for $9.99 a month').click();
  await checkoutButton(page, /^Pay \$9\.99/).click();
  await expect(button(page, 'Confirm my order')).toBeVisible();
  await look(page, 'plans-unconfirmed');
  expect((await learner.get('/v1/me')).body.plan).toBe('free');

  await page.unrouteAll();
  await page.goto('/profile');
  await expect(button(page, 'Plan Standard')).toBeVisible();
});
