import { shiftDate } from '@certspar/core';
import { attemptAt } from '@certspar/server/test/practice';
import { seedQuestions } from '@certspar/server/test/questions';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import {
  answerQuestion,
  finishSet,
  goOn,
  shownQuestion,
  startPractice,
  stockBank,
} from './support/practice';
import { enterByEmail } from './support/signUp';

const certId = 'comptia-network-plus';
const TUESDAY = '2027-01-12T09:00:00Z';
let bank;

// Asking for `phone` lets it reset the calendar before this sets it.
test.beforeEach(async ({ world, phone }) => {
  void phone;
  bank = await stockBank(world, certId);
  await world.setNow(TUESDAY);
});

const usageOf = async (learner) => (await learner.get('/v1/usage')).body;
const totalsOf = async (learner) =>
  Object.fromEntries(
    (await learner.get('/v1/attempts/totals')).body.items.map((one) => [one.mode, one.answered]),
  );
const answered = (learner, attempts) => learner.post('/v1/attempts', { attempts });
const figure = (page, name) => page.getByRole('group', { name });
const packIsStored = (page) =>
  page.waitForFunction(() => localStorage.getItem('certspar.offline-pack')?.includes('dailies'));

/** Cuts the page off from the server, while the app itself can still be loaded again. */
async function cutOff(world, page) {
  await page.route(`${world.apiUrl}/**`, (route) => route.abort());
  return () => page.unrouteAll();
}

test('Acceptance: Trial carry-over', async ({ world, phone }) => {
  const page = await phone();
  await page.getByLabel('Search certifications').fill('network+');
  await button(page, /^CompTIA Network\+/).click();
  await answerQuestion(world, page, { right: false });
  await look(page, 'trial-question');
  await goOn(page);

  const reconnect = await cutOff(world, page);
  await page.goto('/');
  await look(page, 'welcome-with-trial');
  await button(page, /^Continue your trial/).click();
  expect(await finishSet(world, page)).toHaveLength(2);
  await expect(text(page, 'Sign up to keep going')).toBeVisible();
  await look(page, 'trial-complete');
  await reconnect();

  await button(page, 'Sign up').click();
  await enterByEmail(world, page);
  await expect(button(page, /^Target certification.*Network\+/)).toBeVisible();
  await button(page, 'Start studying').click();
  await expect(figure(page, 'Weekly practice: 30 of 30 left')).toBeVisible();
  await page.goto('/history');
  await expect(button(page, /^Trial 3 attempts · 67% right/)).toBeVisible();
  await expect(button(page, /(Right|Wrong) · Trial/)).toHaveCount(3);
  await look(page, 'history');
});

test('Acceptance: Practice limit', async ({ world, phone }) => {
  const learner = await world.learner({ certId });
  await answered(
    learner,
    bank.slice(0, 30).map((question) => attemptAt(TUESDAY, question)),
  );
  const page = await phone(learner);
  await expect(figure(page, 'Weekly practice: 0 of 30 left')).toBeVisible();
  await look(page, 'home-at-limit');
  await startPractice(page);
  await expect(text(page, 'Weekly limit reached')).toBeVisible();
  await expect(text(page, 'Resets Monday 18 January')).toBeVisible();
  await look(page, 'limit');
  await button(page, 'See Plans').click();
  await expect(page).toHaveURL('/plans');
});

test('Acceptance: Retry outside the limit', async ({ world, phone }) => {
  const learner = await world.learner({ certId });
  await answered(
    learner,
    bank.slice(0, 24).map((question) => attemptAt(TUESDAY, question)),
  );
  const page = await phone(learner);
  await button(page, 'Practice, Last 6 questions').click();
  await expect(text(page, 'the 6 questions you have left')).toBeVisible();
  const asked = await finishSet(world, page, { wrong: 4 });

  await button(page, 'Retry wrong only').click();
  await expect(text(page, '1 / 4')).toBeVisible();
  expect(await finishSet(world, page)).toEqual(asked.slice(0, 4));
  await expect(figure(page, 'Score: 100%')).toBeVisible();
  await expect(button(page, 'Retry wrong only')).toBeHidden();
  await expect.poll(() => totalsOf(learner)).toEqual({ practice: 30, retry: 4 });
  expect((await usageOf(learner)).practiceQuestions).toBe(30);
});

test('Acceptance: Section results', async ({ world, phone }) => {
  const { body: syllabus } = await world.api.get('/v1/certifications/comptia-cloud-plus');
  const sections = syllabus.sections.slice(0, 2);
  for (const { id } of sections) {
    await seedQuestions(world.server.context.db, syllabus.id, 5, { sectionId: id });
  }
  const page = await phone(await world.learner({ certId: syllabus.id }));
  await startPractice(page);
  const [missed] = await finishSet(world, page, { wrong: 1 });

  await expect(page.getByRole('progressbar', { name: /^Accuracy in/ })).toHaveCount(2);
  for (const { id, name } of sections) {
    const bar = page.getByRole('progressbar', { name: `Accuracy in ${name}` });
    await expect(bar).toHaveAttribute('aria-valuenow', id === missed.sectionId ? '80' : '100');
  }
  await button(page, /Wrong · /).click();
  await expect(text(page, missed.explanation)).toBeVisible();
  await expect(button(page, /Your answer$/)).toBeVisible();
});

test('Acceptance: Review scheduling', async ({ world, phone }) => {
  const learner = await world.learner({ certId });
  const page = await phone(learner);
  await startPractice(page);
  const missed = await answerQuestion(world, page, { right: false });
  await button(page, 'Close').click();
  await button(page, '0 Due for review').click();
  await expect(text(page, 'Nothing due – come back tomorrow.')).toBeVisible();
  await look(page, 'review-empty');

  // Only the server's calendar moves: the app follows it, whatever the device's clock says.
  await world.setNow('2027-01-13T00:05:00Z');
  await page.reload();
  await expect(text(page, missed.stem)).toBeVisible();
  await button(page, 'Review 1 question').click();
  await finishSet(world, page);
  await button(page, 'Back to Home').click();
  await expect(button(page, '0 Due for review')).toBeVisible();
  await expect(figure(page, /^2 day streak/)).toBeVisible();
  await expect.poll(() => totalsOf(learner)).toEqual({ practice: 1, review: 1 });
});

test('Acceptance: Streak freeze', async ({ world, phone }) => {
  const learner = await world.learner({ certId });
  const days = [0, 1, 2, 3, 4].map((day) => shiftDate('2027-01-06', day));
  await answered(
    learner,
    days.map((day) => attemptAt(`${day}T12:00Z`, bank[0])),
  );
  const page = await phone(learner);
  await expect(figure(page, /^5 day streak.*Freeze ready/)).toBeVisible();
  await startPractice(page);
  await answerQuestion(world, page);
  await button(page, 'Close').click();
  await expect(figure(page, /^6 day streak.*Freeze used/)).toBeVisible();
  await expect
    .poll(async () => (await learner.get('/v1/me')).body)
    .toMatchObject({ streak: 6, freezeUsedWeek: '2027-W02' });
});

test('Acceptance: Section Practice quota', async ({ world, phone }) => {
  const learner = await world.learner({ certId, plan: 'lite' });
  const page = await phone(learner, { path: '/study' });
  await button(page, /^Section Practice 1 left/).click();
  await page.getByRole('radio', { name: bank[0].sectionName }).click();
  await button(page, 'Start 10 questions').click();
  const asked = await finishSet(world, page);
  expect(asked.map(({ sectionId }) => sectionId)).toEqual(Array(10).fill(bank[0].sectionId));

  await button(page, 'Back to Home').click();
  await tab(page, 'Study').click();
  await button(page, /^Section Practice/).click();
  await expect(text(page, 'Weekly limit reached')).toBeVisible();
  await expect(text(page, 'Lite includes one Section Practice a week')).toBeVisible();
  await expect(button(page, /^(Start|Resume)/)).toBeHidden();
  expect((await usageOf(learner)).sectionPracticeUsed).toBe(1);
});

test('a double tap answers once, and a restart resumes at the same question', async ({
  world,
  phone,
}) => {
  const learner = await world.learner({ certId });
  const page = await phone(learner);
  await startPractice(page);
  await button(page, /^A: /).dblclick();
  await button(page, 'Next question').dblclick();
  const second = await shownQuestion(world, page);

  await page.goto('/');
  await button(page, 'Practice, Resume at 2').click();
  expect(await shownQuestion(world, page)).toEqual(second);
  await expect.poll(() => totalsOf(learner)).toEqual({ practice: 1 });

  for (let answered = 1; answered < 10; answered++) {
    if (answered > 1) await button(page, 'Next question').click();
    await button(page, /^A: /).click();
  }
  await expect.poll(() => totalsOf(learner)).toEqual({ practice: 10 });
  await page.reload();
  await button(page, 'See results').click();
  await expect(text(page, 'Accuracy by section')).toBeVisible();
});

test('practice, retry and review work offline within the limit, and sync later', async ({
  world,
  phone,
}) => {
  const learner = await world.learner({ certId });
  await answered(
    learner,
    bank.slice(0, 27).map((one, n) => attemptAt('2027-01-11T12:00Z', one, { right: n > 0 })),
  );
  const page = await phone(learner);
  await expect(button(page, '1 Due for review')).toBeVisible();
  await packIsStored(page);
  const reconnect = await cutOff(world, page);
  await page.reload();
  await expect(button(page, '1 Due for review')).toBeVisible();
  await page.context().setOffline(true);

  await startPractice(page);
  const disliked = await answerQuestion(world, page, { right: false });
  await button(page, 'Bad').click();
  await button(page, 'Unclear').click();
  await goOn(page);
  await finishSet(world, page);
  await button(page, 'Retry wrong only').click();
  await finishSet(world, page);
  await button(page, 'Back to Home').click();
  await startPractice(page);
  await button(page, /^Review Go over/).click();
  await button(page, 'Review 1 question').click();
  await finishSet(world, page);
  await button(page, 'Back to Home').click();
  await expect(text(page, '5 answers and 1 vote waiting to sync.')).toBeVisible();
  await look(page, 'home-offline');

  await reconnect();
  await page.context().setOffline(false);
  await expect(text(page, 'waiting to sync')).toBeHidden();
  expect(await totalsOf(learner)).toEqual({ practice: 30, retry: 1, review: 1 });
  expect((await learner.get(`/v1/questions/${disliked.id}`)).body.vote).toBe('bad');
});

test('the Daily Question is that of the day on which it is answered', async ({ world, phone }) => {
  await world.setNow('2027-01-12T23:50:00Z');
  const learner = await world.learner({ certId });
  const page = await phone(learner, { path: '/daily' });
  await expect(text(page, 'Tuesday 12 January')).toBeVisible();
  await page.context().setOffline(true);
  const first = await answerQuestion(world, page);
  await button(page, 'Done').click();

  await world.setNow('2027-01-13T00:10:00Z', page);
  await button(page, 'Answer').click();
  await expect(text(page, 'Wednesday 13 January')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => totalsOf(learner)).toEqual({ daily: 1 });
  expect((await answerQuestion(world, page)).id).not.toBe(first.id);
  await button(page, 'Done').click();
  await expect(figure(page, /^2 day streak/)).toBeVisible();
  await expect(text(page, 'Practise without limits')).toBeHidden();
  await expect.poll(() => totalsOf(learner)).toEqual({ daily: 2 });
});

test('a certification that nobody has opened gets its Daily Question written', async ({
  world,
  phone,
}) => {
  const learner = await world.learner({ certId: 'jlpt-n3' });
  await answerQuestion(world, await phone(learner, { path: '/daily' }));
  await expect.poll(() => totalsOf(learner)).toEqual({ daily: 1 });
});
