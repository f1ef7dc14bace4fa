import { ModelFailure } from '@certspar/server/ai/model';
import { insertNewTerms } from '@certspar/server/db/queries/questions/glossary';
import { attemptAt } from '@certspar/server/test/practice';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { answerQuestion, finishSet, startPractice, stockBank } from './support/practice';

const certId = 'comptia-network-plus';
const askBox = (page) => page.getByRole('textbox', { name: 'Ask about this question' });
const card = (page) => button(page, /Tap to flip$/);

async function ask(page, words) {
  await askBox(page).fill(words);
  await button(page, 'Send').click();
}

async function swipe(page, distance) {
  await card(page).hover();
  const { x, y, width, height } = await card(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

let standIn;
test.beforeEach(({ world }) => void (standIn = { ...world.server.context.model }));
test.afterEach(({ world }) => void Object.assign(world.server.context.model, standIn));

test('Acceptance: Answer from notification', async ({ world, phone }) => {
  const [question] = await stockBank(world, certId);
  await world.setNow('2027-01-12T18:00Z');
  const learner = await world.learner({ certId });
  const days = ['07', '08', '09', '10', '11'];
  await learner.post('/v1/attempts', {
    attempts: days.map((day) => attemptAt(`2027-01-${day}T12:00Z`, question)),
  });
  const page = await phone(learner);
  await page.evaluate(() => localStorage.setItem('certspar.dev.denyReminders', 'yes'));
  await page.reload();
  await expect(button(page, /^Turn on reminders/)).toBeVisible();
  await button(page, /^Turn on reminders/).scrollIntoViewIfNeeded();
  await look(page, 'reminder-nudge');
  await page.evaluate(() => localStorage.removeItem('certspar.dev.denyReminders'));
  await button(page, /^Turn on reminders/).click();
  await expect(button(page, /^Turn on reminders/)).toBeHidden();
  await expect(button(page, 'Answer now')).toBeHidden();

  await world.setNow('2027-01-12T19:00Z', page);
  await expect(button(page, 'Answer now')).toBeVisible();
  await look(page, 'reminder');
  await button(page, 'Answer now').click();
  const choices = page.getByRole('group', { name: 'Choices' }).getByRole('button');
  await expect(choices).toHaveCount(4);
  await choices.last().click();
  await expect(button(page, /Correct answer$/)).toBeVisible();
  await expect(page.getByText('Ad', { exact: true })).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Ad', { exact: true })).toHaveCount(0);

  await expect
    .poll(async () => (await learner.get('/v1/attempts?mode=daily')).body.items)
    .toMatchObject([{ mode: 'daily', choiceIndex: 3 }]);
  expect((await learner.get('/v1/me')).body.streak).toBe(6);
});

test('a learner asks AI about an answer that has yet to sync', async ({ world, phone }) => {
  await stockBank(world, certId);
  await world.setNow('2027-01-12T12:00Z');
  const { model } = world.server.context;
  const page = await phone(await world.learner({ certId }));
  await startPractice(page);
  await page.route('**/v1/attempts', (route) => route.abort());
  await answerQuestion(world, page, { right: false });
  await page.unroute('**/v1/attempts');
  await button(page, 'Ask AI').click();
  await expect(text(page, '20 left today')).toBeVisible();
  await look(page, 'ask-empty');
  await ask(page, 'Why is my choice wrong?');
  await expect(text(page, 'This is a canned answer.')).toBeVisible();
  await expect(text(page, '19 left today')).toBeVisible();
  await expect(askBox(page)).toHaveValue('');

  await test.step('a broken answer is free, and keeps what was typed', async () => {
    let breakOff;
    model.stream = async function* () {
      yield 'Half an ans';
      await new Promise((resolve) => (breakOff = resolve));
      throw new ModelFailure('unreachable', 'Broken on purpose');
    };
    await ask(page, 'An example, please');
    await expect(text(page, 'Half an ans')).toBeVisible();
    await look(page, 'ask-writing');
    breakOff();
    await expect(text(page, "Couldn't answer, try again.")).toBeVisible();
    await expect(askBox(page)).toHaveValue('An example, please');
    await expect(text(page, 'Half an ans')).toBeHidden();
    await look(page, 'ask-failed');
  });

  await test.step('Markdown is drawn, but loads, runs and opens nothing', async () => {
    const bait = `${world.appUrl}/bait`;
    const fetched = [];
    page.context().on('request', (request) => fetched.push(request.url()));
    model.stream = async function* () {
      yield '## Subnets\n\n| Mask | Hosts |\n|-|-|\n| `/27` | **30** |\n\n```\n2^5 - 2\n```\n\n> 要点\n\n';
      yield `- ![a](${bait})\n- <img src="${bait}">\n- [tap me](${bait}) <${bait}>`;
    };
    await button(page, 'Send').click();
    await expect(text(page, '18 left today')).toBeVisible();
    await expect(text(page, /^Subnets$/)).toBeVisible();
    await text(page, '[tap me]').click();
    await look(page, 'ask-markdown');
    expect(fetched).not.toContain(bait);
  });

  await test.step('offline, nothing can be sent', async () => {
    await askBox(page).fill('One more');
    await page.context().setOffline(true);
    await expect(text(page, 'Needs connection.')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await page.context().setOffline(false);
  });

  await test.step('leaving stops the model, and the thread is there on return', async () => {
    let call;
    model.stream = async function* ({ signal }) {
      call = signal;
      yield 'Thinking aloud';
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    };
    await button(page, 'Send').click();
    await expect(text(page, 'Thinking aloud')).toBeVisible();
    await button(page, 'Back').click();
    await expect.poll(() => call.aborted).toBe(true);
    await button(page, 'Ask AI').click();
    await expect(askBox(page)).toHaveValue('One more');
    await page.reload();
    await expect(text(page, 'Why is my choice wrong?')).toBeVisible();
    await expect(text(page, '18 left today')).toBeVisible();
  });
});

test('a diagnosis says what it needs, then leads to the weakest section', async ({
  world,
  phone,
}) => {
  const bank = await stockBank(world, certId);
  await world.setNow('2027-01-12T12:00Z');
  const advice = { action: 'section', text: 'These words came from the model.' };
  world.server.context.model.complete = async (request) =>
    request.format.name === 'suggestions'
      ? { text: JSON.stringify(advice) }
      : standIn.complete(request);
  const learner = await world.learner({ certId });
  const page = await phone(learner, { path: '/diagnosis' });
  await expect(text(page, 'The nearest needs 5 more.')).toBeVisible();
  await look(page, 'diagnosis-early');

  const missed = bank.filter(({ sectionId }) => sectionId === bank[1].sectionId).slice(0, 5);
  await learner.post('/v1/attempts', {
    attempts: missed.map((question) => attemptAt('2027-01-11T12:00Z', question, { right: false })),
  });
  await button(page, /^Practice A mixed set/).click();
  await finishSet(world, page);
  await expect
    .poll(
      async () =>
        (await learner.get(`/v1/certifications/${certId}/diagnosis`)).body.diagnosis
          ?.suggestions[0],
    )
    .toEqual(advice);
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: bank[1].sectionName })).toBeVisible();
  await expect(text(page, 'From your last 15 answers')).toBeVisible();
  await look(page, 'diagnosis');
  await button(page, /^Review Go over/).click();
  await expect(text(page, '5 due today')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, `Section Practice ${advice.text}`).click();
  await expect(page).toHaveURL(`/sections?sectionId=${bank[1].sectionId}`);
});

test('the glossary and its cards work offline, and unknown cards enter Review', async ({
  world,
  phone,
}) => {
  const examId = 'aws-clf';
  await insertNewTerms(world.server.context.db, examId, [
    { term: 'AWS', definition: 'A provider of cloud services.' },
    { term: 'AZ-900', definition: 'The entry exam of another cloud.' },
    { term: 'パスワード', definition: '本人であることを確かめるための秘密の文字列。' },
  ]);
  await world.setNow('2027-01-12T12:00Z');
  const learner = await world.learner({ certId: examId });
  const page = await phone(learner, { path: '/study' });
  await button(page, 'Open Review').click();
  await expect(text(page, 'Nothing due – come back tomorrow.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Glossary/).click();
  await expect(text(page, 'A provider of cloud services.')).toBeVisible();
  await look(page, 'glossary');
  await page.context().setOffline(true);

  const found = {
    ＡＷＳ: 'AWS',
    az900: 'AZ-900',
    ぱすわーど: 'パスワード',
    zebra: 'No term matches',
  };
  for (const [query, heading] of Object.entries(found)) {
    await page.getByLabel('Search terms').fill(query);
    await expect(page.getByRole('heading')).toHaveText(['Glossary', heading]);
  }

  await button(page, 'Back').click();
  await button(page, /^Flashcards/).click();
  await look(page, 'flashcard');
  await card(page).click();
  await expect(card(page)).toContainText(/cloud|文字列/);
  await look(page, 'flashcard-flipped');
  await swipe(page, 40);
  await expect(text(page, '1 / 3')).toBeVisible();
  await swipe(page, 160);
  await expect(text(page, '2 / 3')).toBeVisible();
  await swipe(page, -160);
  await expect(text(page, '3 / 3')).toBeVisible();
  await button(page, 'Unknown').click();
  await expect(text(page, 'You knew 1 of 3')).toBeVisible();
  await look(page, 'flashcards-done');
  await button(page, 'Done').click();

  await world.setNow('2027-01-13T08:00Z', page);
  await button(page, 'Open Review').click();
  await expect(text(page, '2 due today')).toBeVisible();
  await look(page, 'review-cards');
  await button(page, 'Review 2 cards').click();
  await button(page, 'Known').dblclick();
  await expect(text(page, '2 / 2')).toBeVisible();
  await button(page, 'Unknown').click();
  await button(page, 'Done').click();
  await expect(text(page, 'Nothing due – come back tomorrow.')).toBeVisible();

  await page.context().setOffline(false);
  const stages = async () => {
    const { body } = await learner.get(`/v1/certifications/${examId}/flashcards`);
    return body.items.map(({ step }) => step?.stage).sort();
  };
  await expect.poll(stages).toEqual([0, 1, undefined]);
  await world.setNow('2027-01-14T08:00Z');
  await expect(button(await phone(learner, { path: '/review' }), 'Review 2 cards')).toBeVisible();
});
