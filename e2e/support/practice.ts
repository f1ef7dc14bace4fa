import { seedQuestions } from '@certspar/server/test/questions';
import { button, expect } from './fixtures';

const choicesOn = (page) => page.getByRole('group', { name: 'Choices' }).getByRole('button');

/** A certification's sample questions, made by the first test of this worker that asks. */
export function stockBank(world, certId, count = 60, fields = {}) {
  world.banks ??= {};
  return (world.banks[certId] ??= seedQuestions(world.server.context.db, certId, count, fields));
}

/** The open question on the screen, as the database has it. */
export async function shownQuestion(world, page) {
  await expect(choicesOn(page).first()).toBeEnabled();
  return world.server.context.db
    .selectFrom('questions')
    .selectAll()
    .where('stem', 'in', await page.getByRole('heading').allTextContents())
    .executeTakeFirstOrThrow();
}

/** Answers the open question, waits for the verdict, and returns the question. */
export async function answerQuestion(world, page, { right = true } = {}) {
  const question = await shownQuestion(world, page);
  await choicesOn(page)
    .nth((question.correctIndex + (right ? 0 : 1)) % 4)
    .click();
  await expect(button(page, /Correct answer$/)).toBeVisible();
  return question;
}

export const goOn = (page) => button(page, /^(Next question|See results)$/).click();

/** From Home. */
export const startPractice = (page) => button(page, /^Practice, /).click();

/** Answers what is left of a set or trial, the first `wrong` of them wrongly, up to its results. */
export async function finishSet(world, page, { wrong = 0 } = {}) {
  const questions = [];
  for (let isLast = false; !isLast;) {
    questions.push(await answerQuestion(world, page, { right: questions.length >= wrong }));
    isLast = await button(page, 'See results').isVisible();
    await goOn(page);
  }
  return questions;
}
