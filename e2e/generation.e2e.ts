import { absentModel } from '@certspar/server/test/scriptedModel';
import { button, expect, test, text } from './support/fixtures';
import { look } from './support/look';
import { answerQuestion, startPractice } from './support/practice';

test('an empty bank offers a retry, shows its progress, and starts the set by itself', async ({
  world,
  phone,
}) => {
  const { context } = world.server;
  const standIn = context.model;
  let solves = 0;
  let solveTheRest;
  const gate = new Promise((resolve) => (solveTheRest = resolve));
  const solvingOneBatch = {
    async complete(request) {
      if (request.asSolver && ++solves > 1) await gate;
      return standIn.complete(request);
    },
  };
  const learner = await world.learner({ certId: 'ham-technician' });
  const page = await phone(learner, { viewport: { width: 320, height: 568 } });

  try {
    context.model = absentModel;
    await startPractice(page);
    await expect(text(page, 'No questions yet')).toBeVisible();
    await look(page, 'bank-unavailable');

    context.model = solvingOneBatch;
    await context.db.updateTable('fills').set({ restsUntil: new Date(), setbacks: 0 }).execute();
    await button(page, 'Try again').click();
    await expect(page.getByRole('progressbar', { name: /^[1-5] of 10 questions/ })).toBeVisible();
    await look(page, 'bank-filling');
  } finally {
    context.model = standIn;
    solveTheRest();
  }

  const question = await answerQuestion(world, page, { right: false });
  await expect(text(page, question.explanation)).toBeVisible();
  await look(page, 'bank-first-answer');
});
