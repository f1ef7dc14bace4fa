import { button, expect, tab, text } from './fixtures';

/** From any tab. `queue` is 'Quick battle' or 'Ranked'. */
export async function searchForBattle(page, queue = 'Quick battle') {
  await tab(page, 'Battle').click();
  await button(page, queue).click();
}

/** Waits for a battle's question, and gives its right choice or a wrong one, whatever the bank. */
export async function battleChoice(world, page, number, isRight = true) {
  await expect(text(page, `Question ${number} of 5`)).toBeVisible({ timeout: 30_000 });
  const { correctIndex } = await world.server.context.db
    .selectFrom('questions')
    .select('correctIndex')
    .where('stem', 'in', await page.getByRole('heading').allTextContents())
    .executeTakeFirstOrThrow();
  const choices = page.getByRole('group', { name: 'Choices' }).getByRole('button');
  return choices.nth((correctIndex + (isRight ? 0 : 1)) % 4);
}

export async function answerInBattle(world, page, number, isRight = true) {
  await (await battleChoice(world, page, number, isRight)).click();
}

/** Answers all five questions, and waits for the result. */
export async function playBattle(world, page, isRight = true) {
  for (const number of [1, 2, 3, 4, 5]) await answerInBattle(world, page, number, isRight);
  await expect(text(page, 'Question recap')).toBeVisible({ timeout: 30_000 });
}

/** A score in the room or on the result. `name` is 'You' or the opponent's. */
export async function battleScore(page, name) {
  const corner = page.getByRole('group', { name: new RegExp(`^${name}: \\d+ points`) });
  return Number((await corner.getAttribute('aria-label')).match(/(\d+) points/)[1]);
}
