import { playBattle, searchForBattle } from './support/battle';
import { button, expect, tab, test, text } from './support/fixtures';
import { finishSet, startPractice } from './support/practice';
import { enterByEmail, finishOnboarding } from './support/signUp';

// A server as `npm run dev` starts it, whose questions come through the real pipeline.
test.use({ serverEnv: { SPARRING: 'off' } });

test('a newcomer signs up, practises ten and battles, and a restart loses none of it', async ({
  world,
  phone,
}) => {
  const page = await phone(null, { timezoneId: 'Asia/Tokyo' });
  await button(page, 'Sign up').click();
  const email = await enterByEmail(world, page);
  await page.getByLabel('Exam date').fill('2099-03-09');
  await finishOnboarding(page);

  await startPractice(page);
  const questions = await finishSet(world, page, { wrong: 3 });
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
  await expect(page.getByRole('group', { name: 'Score: 70%' })).toBeVisible();
  await button(page, 'Back to Home').click();

  const rival = await phone(await world.learner({ displayName: 'Rival' }));
  await searchForBattle(page);
  await searchForBattle(rival);
  await Promise.all([playBattle(world, page), playBattle(world, rival, false)]);
  await expect(text(page, 'You win')).toBeVisible();

  // Until the server knows that the result has arrived, it sends it again on each connection.
  const seats = world.server.context.db.selectFrom('battleSeats').selectAll();
  await expect.poll(() => seats.execute()).toEqual([]);
  await world.restartServer();
  await page.goto('/battle');
  await expect(button(page, /Rival.*Won/)).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, /^History/).click();
  await expect(text(page, '10 attempts · 70% right')).toBeVisible();
  await expect(text(page, '5 attempts · 100% right')).toBeVisible();

  const saved = world.server.context.db.selectFrom('users').selectAll().where('email', '=', email);
  expect(await saved.executeTakeFirst()).toMatchObject({
    targetCertId: 'comptia-security-plus',
    examDate: '2099-03-09',
    timezone: 'Asia/Tokyo',
  });
});
