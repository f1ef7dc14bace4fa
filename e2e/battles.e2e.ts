import { ownCertification } from '@certspar/server/test/battles';
import { startFaultyLink } from '@certspar/server/test/faultyLink';
import {
  answerInBattle,
  battleChoice,
  battleScore,
  playBattle,
  searchForBattle,
} from './support/battle';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';

/** Mika and Tobren, each on a phone. Tobren's reaches the server over a link that can fail. */
async function twoPhones(world, phone) {
  const certId = await ownCertification(world.server.context);
  const mika = await phone(await world.learner({ certId, displayName: 'Mika' }));
  const link = await startFaultyLink(world.server.url);
  world.apiUrl = link.url;
  const tobren = await phone(await world.learner({ certId, displayName: 'Tobren' }));
  tobren.on('close', link.close);
  return { mika, tobren, link };
}

const ratingMoved = (page, to) =>
  page.getByRole('group', { name: `Your rating went from 1500 to ${to}` });

test('Acceptance: Battle speed tiebreak', async ({ world, phone }) => {
  const { mika, tobren } = await twoPhones(world, phone);
  await searchForBattle(mika, 'Ranked');
  await expect(text(mika, 'Finding an opponent…')).toBeVisible();
  await tab(mika, 'Profile').click();
  await searchForBattle(tobren, 'Ranked');

  async function answerAfterMika() {
    for (const number of [1, 2, 3, 4, 5]) {
      const choice = await battleChoice(world, tobren, number);
      await expect(tobren.getByRole('progressbar', { name: 'Mika: Answered' })).toBeVisible();
      await choice.click({ delay: 700 });
    }
  }
  await Promise.all([playBattle(world, mika), answerAfterMika()]);

  await expect(text(mika, 'You win')).toBeVisible();
  await expect(text(mika, 'Five correct each. You were faster.')).toBeVisible();
  await expect(text(tobren, 'Five correct each. Mika was faster.')).toBeVisible();
  expect(await battleScore(mika, 'You')).toBeGreaterThan(await battleScore(mika, 'Tobren'));
  await expect(ratingMoved(mika, 1516)).toBeVisible();
  await look(mika, 'battle-won');
  await button(tobren, /^Question 1,/).click();
  await expect(text(tobren, /^Explanation \w+\.$/)).toBeVisible();
});

const WAYS_OFFLINE = {
  async 'Acceptance: Battle forfeit'({ tobren, link }, isOffline) {
    await tobren.context().setOffline(isOffline);
    if (isOffline) link.cut();
  },
  'Acceptance: Battle forfeit, with packets silently dropped': ({ link }, isOffline) =>
    isOffline ? link.silence() : link.restore(),
};

for (const [title, setOffline] of Object.entries(WAYS_OFFLINE)) {
  test(title, async ({ world, phone }) => {
    const scene = await twoPhones(world, phone);
    const { mika, tobren } = scene;
    for (const page of [mika, tobren]) await searchForBattle(page, 'Ranked');
    await expect(button(tobren, 'Leave the battle')).toBeVisible();

    await setOffline(scene, true);
    const away = tobren.waitForTimeout(25_000);
    await expect(text(mika, /^Opponent reconnecting… \d+ s$/)).toBeVisible();
    await expect(text(tobren, "You're offline. Reconnecting…")).toBeVisible();
    await look(mika, 'battle-opponent-away');
    await away;
    await setOffline(scene, false);

    await expect(text(mika, 'You win')).toBeVisible();
    await expect(ratingMoved(mika, 1516)).toBeVisible();
    await expect(text(tobren, 'You were away for over 20 seconds.')).toBeVisible();
    await expect(ratingMoved(tobren, 1484)).toBeVisible();
  });
}

test('a challenge survives a reopened app, a stale token and a slow finger', async ({
  world,
  phone,
}) => {
  const { mika, tobren, link } = await twoPhones(world, phone);
  await tab(mika, 'Battle').click();
  await button(mika, /^Challenge a friend/).click();
  await tobren.goto(`/challenge/${await text(mika, /^[A-Z2-9]{6}$/).textContent()}`);
  await button(tobren, 'Accept challenge').click();
  await Promise.all([mika, tobren].map((page) => answerInBattle(world, page, 1)));

  await (await battleChoice(world, mika, 2)).hover();
  await mika.mouse.down();
  const score = await battleScore(tobren, 'You');
  expect(score).toBeGreaterThanOrEqual(100);
  for (const path of ['/', '/battle/room']) {
    await tobren.goto(path);
    expect(await battleScore(tobren, 'You')).toBe(score);
  }

  const tokens = world.server.context.db.updateTable('authTokens').where('kind', '=', 'access');
  const refreshed = tobren.waitForResponse(/auth\/refresh/);
  await tokens.set({ expiresAt: new Date(0) }).execute();
  link.cut();
  await refreshed;

  await battleChoice(world, mika, 3);
  await mika.mouse.up();
  await answerInBattle(world, tobren, 3);
  await expect(text(tobren, 'Locked in')).toBeVisible();
  await expect(mika.getByRole('progressbar', { name: 'You: Choosing' })).toBeVisible();

  await button(mika, 'Leave the battle').click();
  await button(mika, 'Leave and forfeit').click();
  await expect(text(tobren, 'Mika left the battle.')).toBeVisible();
  await expect(text(tobren, 'Friendly battles are unrated')).toBeVisible();
  await button(mika, 'Battle again').click();
  await button(tobren, 'Accept').click();
  await expect(button(mika, 'Leave the battle')).toBeVisible();
});
