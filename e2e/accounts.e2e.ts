import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { enterByEmail } from './support/signUp';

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
