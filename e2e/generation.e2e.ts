import { createLog } from '@certspar/server/log';
import { absentModel } from '@certspar/server/test/scriptedModel';
import { button, expect, test, text } from './support/fixtures';
import { look } from './support/look';
import { answerQuestion, startPractice } from './support/practice';

let usualParts;
let solveTheRest;

test.beforeEach(({ world }) => {
  usualParts = { ...world.server.context };
});

test.afterEach(({ world }) => {
  Object.assign(world.server.context, usualParts);
  solveTheRest();
});

test('an empty bank offers a retry, shows its progress, and starts the set by itself', async ({
  world,
  phone,
}) => {
  const { context } = world.server;
  const standIn = context.model;
  let solves = 0;
  const gate = new Promise((resolve) => (solveTheRest = resolve));
  const solvingOneBatch = {
    async complete(request) {
      if (request.asSolver && ++solves > 1) await gate;
      return standIn.complete(request);
    },
  };
  Object.assign(context, { model: absentModel, log: createLog('silent') });
  const learner = await world.learner({ certId: 'ham-technician' });
  const page = await phone(learner, { viewport: { width: 320, height: 568 } });
  await startPractice(page);
  await expect(text(page, 'No questions yet')).toBeVisible();
  await look(page, 'bank-unavailable');

  context.model = solvingOneBatch;
  await context.db
    .updateTable('fills')
    .set({ restsUntil: new Date(0) })
    .execute();
  await button(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: /^[1-5] of 10 questions/ })).toBeVisible();
  await look(page, 'bank-filling');

  solveTheRest();
  const question = await answerQuestion(world, page, { right: false });
  await expect(text(page, question.explanation)).toBeVisible();
  await look(page, 'bank-first-answer');
});
