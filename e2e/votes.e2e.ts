import { gatherVotes, recordAnswers } from '@certspar/server/test/votes';
import { button, expect, test } from './support/fixtures';
import { finishSet, shownQuestion, startPractice, stockBank } from './support/practice';

const certId = 'ham-extra';

test('Acceptance: Vote removal', async ({ world, phone }) => {
  const { context } = world.server;
  await stockBank(world, certId);
  const operator = await world.learner({ role: 'operator' });
  const learner = await world.learner({ certId });
  const openSet = await learner.post('/v1/practice-sessions', { certId, mode: 'practice' });
  const [question] = openSet.body.questions;
  const record = async () => (await operator.get(`/v1/operator/questions/${question.id}`)).body;

  await gatherVotes(context, question, { bad: 11, good: 3 });
  const critic = await world.learner({ certId });
  await recordAnswers(context, critic.userId, [question]);
  const criticPage = await phone(critic, { path: '/history' });
  await button(criticPage, new RegExp(question.id.slice(0, 8))).click();
  await button(criticPage, 'Bad').click();
  await button(criticPage, 'Wrong key').click();
  await expect.poll(record).toMatchObject({
    status: 'active',
    badVotes: 12,
    goodVotes: 3,
    badVoteReasons: expect.arrayContaining([{ reason: 'wrong_key', votes: 1 }]),
  });

  const page = await phone(learner);
  await startPractice(page);
  expect((await shownQuestion(world, page)).id).toBe(question.id);

  await operator.post('/v1/operator/jobs/weekly');
  await page.goto('/');
  await startPractice(page);
  const asked = await finishSet(world, page);
  expect(asked.map(({ id }) => id)).toEqual(openSet.body.questions.slice(1).map(({ id }) => id));
});
