import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { enterByEmail, finishOnboarding } from './support/signUp';

test('a newcomer signs up by e-mail and stays signed in', async ({ world, phone }) => {
  const page = await phone(null, { timezoneId: 'Asia/Tokyo' });
  await expect(text(page, 'Suggested')).toBeVisible();
  await look(page, 'welcome');
  await button(page, 'Sign up').click();
  const email = await enterByEmail(world, page);
  await page.getByLabel('Exam date').fill('2099-03-09');
  await finishOnboarding(page);

  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
  const saved = world.server.context.db.selectFrom('users').selectAll().where('email', '=', email);
  expect(await saved.executeTakeFirst()).toMatchObject({
    targetCertId: 'comptia-security-plus',
    examDate: '2099-03-09',
    timezone: 'Asia/Tokyo',
  });
});

test('a test login is two taps away', async ({ phone }) => {
  const page = await phone();
  const opening = page.waitForEvent('popup');
  await button(page, 'Continue with a test login').click();
  const popup = await opening;
  await look(popup, 'test-logins');
  await popup.getByRole('link', { name: /^Lite/ }).click({ noWaitAfter: true });
  await expect(tab(page, 'Home')).toBeVisible();
});

test('an ended session leads to Sign in, and back in', async ({ world, phone }) => {
  const learner = await world.learner();
  const page = await phone(learner);
  await expect(tab(page, 'Home')).toBeVisible();
  await world.api.post('/v1/auth/sign-out', { refreshToken: learner.refreshToken });
  await expect(text(page, 'Please sign in again.')).toBeVisible();
  await enterByEmail(world, page, learner.user.email);
  await expect(tab(page, 'Home')).toBeVisible();
  await look(page, 'tabs');
});
