import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { answerQuestion, startPractice, stockBank } from './support/practice';

test('a learner changes their profile, loses nothing on the way, and signs out', async ({
  world,
  phone,
}) => {
  const learner = await world.learner();
  const page = await phone(learner, { path: '/profile' });
  await button(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('美咲 Okafor');
  await page.getByLabel('Exam date', { exact: true }).fill('2099-03-09');
  await page.getByLabel('Reminder time', { exact: true }).fill('07:30');
  await button(page, /^Target certification/).click();
  await page.getByLabel('Search certifications').fill('az900');
  await button(page, /AZ-900/).click();
  await look(page, 'edit-profile');

  await button(page, 'Back').click();
  await look(page, 'edit-profile-leaving');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Exam date 9 March 2099')).toBeVisible();
  await look(page, 'profile');
  expect((await learner.get('/v1/me')).body).toMatchObject({
    displayName: '美咲 Okafor',
    targetCertId: 'microsoft-az-900',
    reminderTime: '07:30',
  });

  await button(page, 'Reminder time 07:30').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Second thoughts');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, '美咲 Okafor')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign up')).toBeVisible();
  await expect.poll(async () => (await learner.get('/v1/me')).status).toBe(401);
});

test('a waiting answer holds up signing out, and goes with a deleted account', async ({
  world,
  phone,
}) => {
  const certId = 'cisco-ccna';
  await stockBank(world, certId);
  const learner = await world.learner({ certId, plan: 'lite' });
  const [page, other] = [await phone(learner), await phone(learner, { path: '/plans' })];
  await expect(text(other, 'Renews on')).toBeVisible();
  await page.route('**/v1/attempts', (route) => route.abort());
  await startPractice(page);
  await answerQuestion(world, page);
  await button(page, 'Close').click();
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(text(page, 'still has 1 answer to upload')).toBeVisible();
  await look(page, 'sign-out');
  await button(page, 'Stay signed in').click();

  await button(page, 'Delete account').click();
  await look(page, 'delete-account');
  await button(page, 'Delete for good').click();

  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect(text(page, 'Suggested')).toBeVisible();
  await expect(text(other, 'Please sign in again.')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect
    .poll(stored)
    .not.toMatch(new RegExp(`${learner.userId}|${learner.user.email}|receipt`));
});
