import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { attemptAt } from '../../../test/practice';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();
let bank, battleOnly;

beforeAll(async () => {
  battleOnly = await seedQuestions(server.db, CERT_ID, 20, { battleOnly: true });
  bank = await seedQuestions(server.db, CERT_ID, 60);
});
beforeEach(() => server.setNow('2027-01-12T12:00:00Z'));

const now = () => server.context.clock.now();
const idsOf = (questions) => questions.map(({ id }) => id);
const start = (learner, fields) =>
  learner.post('/v1/practice-sessions', { certId: CERT_ID, mode: 'practice', ...fields });
const startSection = (learner, { sectionId }) => start(learner, { mode: 'section', sectionId });
const answer = (learner, questions, fields) =>
  learner.post('/v1/attempts', { attempts: questions.map((one) => attemptAt(now(), one, fields)) });
const finish = (learner, set) =>
  answer(learner, set.questions, { sessionId: set.id, mode: set.mode });
const usageOf = async (learner) => (await learner.get('/v1/usage')).body;
const packOf = async (learner, fields) =>
  (await learner.post('/v1/offline-packs', { certId: CERT_ID, ...fields })).body;
const remove = (ids) =>
  server.db.updateTable('questions').set({ status: 'removed' }).where('id', 'in', ids).execute();

describe('a draw', () => {
  it('repeats nothing in a section until it has all been seen, and keeps battle questions out', async () => {
    const learner = await server.learner({ plan: 'standard' });
    const seen = new Set();
    for (let round = 0; round < 12; round++) {
      const { body: set } = await start(learner);
      expect(new Set(idsOf(set.questions)).size).toBe(10);
      const repeats = set.questions.filter(({ id }) => seen.has(id));
      set.questions.forEach(({ id }) => seen.add(id));
      for (const { sectionId } of repeats) {
        expect(bank.filter((one) => one.sectionId === sectionId && !seen.has(one.id))).toEqual([]);
      }
      await finish(learner, set);
    }
    expect([...seen].sort()).toEqual(idsOf(bank).sort());
  });

  it('gives a small bank whole, and a question voted Bad only when there is no other', async () => {
    const certId = 'cisco-ccna';
    const [disliked] = await seedQuestions(server.db, certId, 6);
    const learner = await server.learner({ plan: 'standard' });
    await answer(learner, [disliked]);
    await server.db
      .insertInto('votes')
      .values({ userId: learner.id, questionId: disliked.id, value: 'bad' })
      .execute();
    await expect.poll(async () => (await start(learner, { certId })).status).toBe(200);
    const { body: small } = await start(learner, { certId });
    expect(small.questions).toHaveLength(6);

    await finish(learner, small);
    await seedQuestions(server.db, certId, 5);
    const { body: set } = await start(learner, { certId });
    expect(set.questions).toHaveLength(10);
    expect(idsOf(set.questions)).not.toContain(disliked.id);
  });

  it('answers 202 for an empty bank, and refuses what is unknown or retired', async () => {
    const learner = await server.learner();
    expect(await start(learner, { certId: 'pmi-pmp' })).toMatchObject({
      status: 202,
      body: { published: 0, needed: 10 },
    });
    expect((await start(learner, { certId: 'no-such-exam' })).status).toBe(404);
    expect((await startSection(learner, { sectionId: randomUUID() })).status).toBe(404);
    expect((await start(learner, { mode: 'section' })).status).toBe(400);

    const certId = 'cncf-cka';
    await seedQuestions(server.db, certId, 10);
    await server.db
      .updateTable('certifications')
      .set({ active: false })
      .where('id', '=', certId)
      .execute();
    expect((await start(learner, { certId })).body.error.code).toBe('certification_retired');
    expect(await packOf(learner, { certId })).toMatchObject({ questions: [], dailies: [] });
  });
});

describe('the weekly limits', () => {
  it.each([
    ['free', 30],
    ['lite', 100],
  ])('give %s the last 4 of %i, then none', async (plan, limit) => {
    const learner = await server.learner({ plan });
    await answer(learner, Array(limit - 4).fill(bank[0]));
    const { body: set } = await start(learner);
    expect(set.questions).toHaveLength(4);
    await finish(learner, set);
    for (const refused of [await start(learner), await startSection(learner, bank[0])]) {
      expect(refused).toMatchObject({ status: 403, body: { error: { code: 'practice_limit' } } });
    }
  });

  it('hold under parallel requests', async () => {
    const learner = await server.learner({ plan: 'lite' });
    const atOnce = async (call) =>
      (await Promise.all(bank.slice(0, 10).map(call))).map(({ body }) => body);
    expect(new Set(idsOf(await atOnce(() => start(learner)))).size).toBe(1);

    const sets = await atOnce((question) => startSection(learner, question));
    expect(new Set(idsOf(sets)).size).toBe(1);
    expect(new Set(sets[0].questions.map(({ sectionId }) => sectionId))).toEqual(
      new Set([sets[0].sectionId]),
    );
    await finish(learner, sets[0]);
    expect((await startSection(learner, bank[0])).body.error.code).toBe('section_limit');
    expect(await usageOf(learner)).toMatchObject({ practiceQuestions: 10, sectionPracticeUsed: 1 });
  });

  it('let Standard start any section at any time', async () => {
    const learner = await server.learner({ plan: 'standard' });
    for (const question of bank.slice(0, 3)) {
      expect((await startSection(learner, question)).body.sectionId).toBe(question.sectionId);
    }
  });

  it('stay spent across New Year until Monday', async () => {
    server.setNow('2026-12-31T12:00:00Z');
    const learner = await server.learner();
    await finish(learner, (await startSection(learner, bank[0])).body);
    await answer(learner, bank.slice(0, 20));
    for (const day of ['2027-01-01', '2027-01-03']) {
      server.setNow(`${day}T12:00:00Z`);
      expect(await usageOf(learner)).toMatchObject({
        isoWeek: '2026-W53',
        practiceQuestions: 30,
        sectionPracticeUsed: 1,
        resetsOn: '2027-01-04',
      });
      expect((await start(learner)).status).toBe(403);
    }
    server.setNow('2027-01-04T00:00:00Z');
    expect((await startSection(learner, bank[0])).status).toBe(200);
    server.setNow('2029-12-31T12:00:00Z');
    expect((await usageOf(learner)).isoWeek).toBe('2030-W01');
  });

  it('charge one Section Practice when the device gave up waiting and drew its own', async () => {
    const learner = await server.learner();
    const { sectionId } = bank[0];
    const id = randomUUID();
    await start(learner, { id, mode: 'section', sectionId });
    await learner.post('/v1/attempts', {
      sessions: [{ id, certId: CERT_ID, sectionId, questionIds: [bank[0].id], startedAt: now() }],
      attempts: [attemptAt(now(), bank[0], { sessionId: id, mode: 'section' })],
    });
    expect((await usageOf(learner)).sectionPracticeUsed).toBe(1);
    expect((await startSection(learner, bank[0])).status).toBe(403);
    expect((await start(learner, { id })).body).toMatchObject({ sectionId: null, answers: [] });
  });
});

describe('an unfinished set', () => {
  it('resumes with its answers, less removed questions and what the allowance no longer covers', async () => {
    const certId = 'aws-clf';
    await seedQuestions(server.db, certId, 30);
    const learner = await server.learner();
    const { body: set } = await start(learner, { certId });
    const [first, second, ...rest] = set.questions;
    await answer(learner, [first], { sessionId: set.id });
    await remove([second.id]);
    await answer(learner, bank.slice(0, 26));

    const { body: resumed } = await start(learner, { certId });
    expect(resumed).toMatchObject({
      id: set.id,
      startedAt: set.startedAt,
      answers: [{ questionId: first.id, choiceIndex: first.correctIndex }],
    });
    expect(idsOf(resumed.questions)).toEqual(idsOf([first, ...rest.slice(0, 3)]));
    const pack = await packOf(learner, { certId, heldIds: idsOf(set.questions) });
    expect(pack.removedIds).toEqual([second.id]);
    expect(idsOf(pack.questions)).not.toContain(second.id);

    const openSets = async () => (await learner.get(`/v1/home?certId=${certId}`)).body.openSets;
    expect(await openSets()).toEqual([{ id: set.id, answered: 1 }]);
    await answer(learner, rest.slice(0, 3), { sessionId: set.id });
    expect(await openSets()).toEqual([]);
    server.setNow('2027-01-18T12:00:00Z');
    expect((await start(learner, { certId })).body.id).not.toBe(set.id);
  });
});

describe('an offline pack', () => {
  it('holds 50 questions and the coming reviews, and never a battle question', async () => {
    const learner = await server.learner();
    await answer(learner, [bank[0], battleOnly[0]], { right: false });
    const pack = await packOf(learner);
    expect(new Set(idsOf(pack.questions)).size).toBe(50);
    expect(pack.reviews).toMatchObject([{ questionId: bank[0].id, dueOn: '2027-01-13' }]);
    expect(pack.sections[0]).toMatchObject({ size: 12, seen: 1 });
    expect(battleOnly.filter(({ id }) => JSON.stringify(pack).includes(id))).toEqual([]);

    server.setNow('2027-01-13T12:00:00Z');
    expect((await learner.get('/v1/review')).body.items).toHaveLength(2);
  });

  it('gives everyone the same Daily Questions, and replaces one that is removed', async () => {
    const certId = 'aws-saa';
    await seedQuestions(server.db, certId, 12);
    const learners = [await server.learner(), await server.learner()];
    const [{ dailies }, other] = await Promise.all(learners.map((one) => packOf(one, { certId })));
    expect(other.dailies).toEqual(dailies);
    expect(dailies.map(({ date }) => date.slice(8))).toEqual(['12', '13', '14', '15']);
    expect(new Set(dailies.map(({ question }) => question.id)).size).toBe(4);

    await remove([dailies[0].question.id]);
    const [today, ...later] = (await packOf(learners[0], { certId })).dailies;
    expect(today).toMatchObject({ date: '2027-01-12', question: { status: 'active' } });
    expect(later).toEqual(dailies.slice(1));
    await answer(learners[1], [dailies[0].question], { mode: 'daily' });
    expect((await usageOf(learners[1])).practiceQuestions).toBe(0);
  });
});

it('gives every guest the same three practice questions', async () => {
  const { body } = await server.guest.post('/v1/trials', { certId: CERT_ID });
  expect(idsOf(body.questions)).toEqual(idsOf(bank.slice(0, 3)));
  expect((await server.guest.post('/v1/trials', { certId: 'pmi-capm' })).status).toBe(202);
});

it('answers 503, and no longer 202, once an empty bank has failed to fill', async () => {
  const certId = 'ham-extra';
  const learner = await server.learner();
  const error = { code: 'bank_unavailable', message: expect.stringContaining('Try again') };
  const refused = { status: 503, body: { error } };
  await expect
    .poll(() => learner.post('/v1/practice-sessions', { certId, mode: 'practice' }))
    .toMatchObject(refused);
  await expect.poll(() => server.guest.post('/v1/trials', { certId })).toMatchObject(refused);
});
