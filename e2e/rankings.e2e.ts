import { playRanked } from '@certspar/server/test/seasons';
import { button, expect, test, text } from './support/fixtures';
import { look } from './support/look';

const labelled = (page, name) => page.getByRole('group', { name });

test('the own row stays in sight through a long table, which is frozen on Monday', async ({
  world,
  phone,
}) => {
  await world.setNow('2027-03-05T09:30:00Z');
  const mika = await world.learner({ displayName: 'Mika' });
  const others = await Promise.all(Array.from({ length: 59 }, () => world.learner()));
  const players = [mika, ...others].map(({ user }) => user);
  for (let at = 0; at < 60; at += 2) {
    await playRanked(world.server.context, players.slice(at), at === 0 ? { winnerId: null } : {});
  }

  const page = await phone(mika, { path: '/rankings' });
  const ownRow = labelled(page, 'Rank 30, Mika (you), rating 1,500');
  await expect(labelled(page, 'Deviation score: 50.0')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rating over 1 battle' })).toBeVisible();
  await expect(button(page, '2d 14h left. Change season')).toBeVisible();
  await expect(ownRow.last()).toBeInViewport();
  await look(page, 'rankings');

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(button(page, 'See last season')).toBeInViewport({ timeout: 500 });
    await expect(labelled(page, 'Rank 32,')).toHaveCount(29, { timeout: 500 });
  }).toPass();
  await expect(ownRow.last()).toBeInViewport();

  await world.setNow('2027-03-08T00:00:00Z', page);
  await page.reload();
  await expect(text(page, 'First place is open')).toBeVisible();
  await expect(labelled(page, 'Deviation score: —')).toBeVisible();
  await button(page, /Change season/).click();
  await button(page, /The final table/).click();
  await expect(labelled(page, /^Rank: 30 of\s60/)).toBeVisible();

  await button(page, /Change certification/).click();
  await page
    .getByRole('dialog')
    .getByLabel(/Search/)
    .fill('az900');
  await button(page, /Azure Fundamentals/).click();
  await expect(text(page, 'No table last season')).toBeVisible();
});
