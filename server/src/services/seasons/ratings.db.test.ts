import { randomUUID } from 'node:crypto';
import { DAY_MS, seededRandom, shuffled, START_RATING } from '@certspar/core';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { playRanked, rankedBattle, rankingsOf } from '../../../test/seasons';
import { suiteServer } from '../../../test/testServer';
import { rateBattles } from './ratings';

const server = suiteServer();
const play = (players, fields) => playRanked(server.context, players, fields);
const learners = (length) => Promise.all(Array.from({ length }, () => server.learner()));
const ratingOf = async (learner, certId = CERT_ID) =>
  (await rankingsOf(learner, 'current', certId)).me?.rating ?? START_RATING;

const deleteAccount = async (learner) => expect((await learner.delete('/v1/me')).status).toBe(204);

// Each test has a season to itself.
let weeks = 0;
const startNextSeason = () => server.setNow(Date.parse('2027-03-03T12:00Z') + weeks++ * 7 * DAY_MS);
beforeEach(startNextSeason);

test('a win between newcomers gives 1516 and 1484, in that certification only', async () => {
  const [ann, bo] = await learners(2);
  expect(await play([ann, bo], { winnerId: bo.id })).toEqual([
    { userId: ann.id, before: 1500, after: 1484 },
    { userId: bo.id, before: 1500, after: 1516 },
  ]);
  expect(await ratingOf(bo)).toBe(1516);
  expect(await ratingOf(bo, 'cisco-ccna')).toBe(1500);
});

test('a draw between newcomers moves no rating but puts both on the table', async () => {
  const [ann, bo] = await learners(2);
  await play([ann, bo], { winnerId: null });
  expect(await rankingsOf(ann)).toMatchObject({
    players: 2,
    me: { rank: 1, rating: 1500, wins: 0, losses: 0, draws: 1 },
  });
});

test('a battle is rated once, however often and however late it is settled again', async () => {
  const pair = await learners(2);
  const battleId = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4].map(() => play(pair, { battleId })));
  await play(pair);
  replies.push(await play(pair, { battleId }));

  for (const reply of replies) expect(reply.map(({ after }) => after)).toEqual([1516, 1484]);
  expect((await rankingsOf(pair[0])).me).toMatchObject({ rating: 1531, wins: 2 });
});

test('a battle against an account that is gone stays unrated and enters nobody', async () => {
  const [ann, bo] = await learners(2);
  await deleteAccount(bo);
  expect(await play([ann, bo])).toBeNull();
  expect(await rankingsOf(ann)).toMatchObject({ players: 0, items: [], me: null });
});

test('a deleted account leaves the running table and keeps its place in the frozen one', async () => {
  const [leaver, ann] = await learners(2);
  await play([leaver, ann]);
  const { me } = await rankingsOf(ann);
  startNextSeason();
  await play([leaver, ann]);
  await deleteAccount(leaver);

  expect(await rankingsOf(ann)).toMatchObject({ players: 1, me: { rank: 1, rating: 1484 } });
  expect(await rankingsOf(ann, 'previous')).toMatchObject({
    players: 2,
    me,
    items: [{ rank: 1, userId: null, displayName: 'Deleted user' }, { userId: ann.id }],
  });
});

test('a settlement does not wait for an open one that ends on the same ratings', async () => {
  const [a, b, c, d, e, f] = await learners(6);
  await play([a, b]);
  await server.db.transaction().execute(async (open) => {
    await rateBattles(open, [rankedBattle(server.context, [c, d])]);
    await server.db.transaction().execute(async (other) => {
      await sql`set local lock_timeout = '1s'`.execute(other);
      await rateBattles(other, [rankedBattle(server.context, [e, f])]);
    });
  });
  expect(await rankingsOf(f)).toMatchObject({ players: 6, me: { rank: 4 } });
});

test('parallel settlements and deletions lose no change and leave every figure right', async () => {
  const everyone = await learners(16);
  const [leavers, stayers] = [everyone.slice(0, 4), everyone.slice(4)];
  const random = seededRandom(5);
  await Promise.all(
    Array.from({ length: 200 }, (_, turn) => {
      if (turn % 50 === 40) return deleteAccount(leavers.pop());
      return play(shuffled(everyone, random), turn % 7 === 0 ? { winnerId: null } : {});
    }),
  );

  const ratings = await Promise.all(stayers.map((learner) => ratingOf(learner)));
  const average = (values) => values.reduce((sum, value) => sum + value) / values.length;
  const mean = average(ratings);
  const spread = Math.sqrt(average(ratings.map((rating) => (rating - mean) ** 2)));
  for (const learner of stayers) {
    const { players, items, me, history } = await rankingsOf(learner);
    expect([players, items.length]).toEqual([12, 12]);
    expect(me.rank).toBe(1 + ratings.filter((rating) => rating > me.rating).length);
    expect(Math.abs(me.deviation - 50 - (10 * (me.rating - mean)) / spread)).toBeLessThan(0.051);
    expect(history).toHaveLength(me.wins + me.losses + me.draws);
    expect([...history.map(({ before }) => before), me.rating]).toEqual([
      1500,
      ...history.map(({ after }) => after),
    ]);
  }
});
