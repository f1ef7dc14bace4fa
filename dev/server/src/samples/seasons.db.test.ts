import { rankingsOf } from '@certspar/server/test/seasons';
import { suiteServer } from '@certspar/server/test/testServer';
import { expect, test } from 'vitest';
import { seedTestLogins, TEST_LOGINS } from '../testLogins';
import { seedSampleLearners } from './learners';
import { seedSeasons } from './seasons';

const server = suiteServer();

test('servers that start together fill each season once, and never ahead of the clock', async () => {
  server.setNow('2027-01-04T00:00:01Z');
  await seedTestLogins(server.db);
  const samples = await seedSampleLearners(server.db);
  await Promise.all([1, 2].map(() => seedSeasons(server.context, samples)));

  const mika = await server.learner({ email: TEST_LOGINS[0].email });
  for (const choice of ['current', 'previous']) {
    const { season, players, items, me, history } = await rankingsOf(mika, choice);
    expect(players).toBe(samples.length + TEST_LOGINS.length);
    expect(items.reduce((sum, { wins }) => sum + wins, 0)).toBe(170);
    expect(me.deviation).not.toBeNull();
    expect(Date.parse(history[0].at)).toBeGreaterThanOrEqual(Date.parse(season.startsAt));
    expect(Date.parse(history.at(-1).at)).toBeLessThan(server.context.clock.now().getTime());
  }
});
