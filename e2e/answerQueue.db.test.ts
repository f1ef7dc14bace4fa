import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, seededRandom, shuffled } from '@certspar/core';
import { openSession } from '@certspar/server/services/accounts/sessions';
import { createClient } from '@certspar/server/test/client';
import { CERT_ID } from '@certspar/server/test/learners';
import { attemptAt, studyRecordOf } from '@certspar/server/test/practice';
import { seedQuestions } from '@certspar/server/test/questions';
import { suiteServer } from '@certspar/server/test/testServer';
import { beforeAll, expect, it, vi } from 'vitest';
import { launchApp, newDevice } from './support/headlessApp';

// The app takes its day from the process's time zone, and these learners live in UTC.
vi.stubEnv('TZ', 'UTC');

const MONDAY = Date.parse('2027-01-11T08:00:00Z');
const server = suiteServer();
let bank;

beforeAll(async () => {
  bank = await seedQuestions(server.db, CERT_ID, 60);
});

async function signIn(app, { id }) {
  const row = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const signedIn = await openSession(server.context, row);
  await app.account().signIn(signedIn);
  return signedIn;
}

async function phoneOf(learner, faultOf, device = newDevice()) {
  const app = await launchApp(server.url, device, faultOf);
  await signIn(app, learner);
  return app;
}

const expireTokens = ({ id }, kinds) =>
  server.db
    .updateTable('authTokens')
    .set({ expiresAt: new Date(0) })
    .where('userId', '=', id)
    .where('kind', 'in', kinds)
    .execute();

function setClocks(app, moment) {
  server.setNow(moment + 1_000);
  app.useStudyStore.setState({ clockOffsetMs: moment - Date.now() });
}

function holdOfflineSet(app, learner, questions, fields = {}) {
  const id = randomUUID();
  const blank = { certId: CERT_ID, mode: 'practice', sectionId: null, answers: [], position: 0 };
  const set = { ...blank, id, sessionId: id, questions, ...fields };
  app.holdSet(learner.id, set, ['practice', 'section'].includes(set.mode) ? 'new' : undefined);
  return set;
}

const tapOn = ({ correctIndex }, right = true) => ({
  id: randomUUID(),
  choiceIndex: (correctIndex + (right ? 0 : 1)) % 4,
  ms: 3_000,
});
const answer = (app, learner, set, question, right) =>
  app.answerInSet(learner.id, { setId: set.id, questionId: question.id }, tapOn(question, right));

async function answerTen(app, learner) {
  const set = holdOfflineSet(app, learner, bank.slice(0, 10));
  for (const question of set.questions) await answer(app, learner, set, question);
}

const waitingOn = (app, { id }) => app.recordOf(id).outbox.attempts.length;
const savedFor = ({ id }) =>
  server.db.selectFrom('attempts').selectAll().where('userId', '=', id).execute();

/** The same 1,000 answers over 50 days, on a network and a phone that fail at the given rate. */
async function studyThrough(faultRate) {
  const [script, luck] = [seededRandom(7), seededRandom(8)];
  const learner = await server.learner({ plan: 'standard' });
  const device = newDevice();
  const met = new Set();
  let fault;
  const faultOf = () => (met.add(fault), fault);
  let app = await phoneOf(learner, faultOf, device);
  let set;

  for (let count = 0; count < 1_000; count++) {
    // Two sets a day, and a day off now and then for the freeze.
    const day = Math.floor(count / 20) + Math.floor(count / 180);
    setClocks(app, MONDAY + day * DAY_MS + (count % 20) * 60_000);
    if (count % 10 === 0) {
      const mode = ['practice', 'retry', 'review', 'section', 'review'][(count / 10) % 5];
      const sectionId = mode === 'section' ? bank[0].sectionId : null;
      set =
        mode === 'retry'
          ? holdOfflineSet(app, learner, set.questions, { mode, sessionId: set.id })
          : holdOfflineSet(app, learner, shuffled(bank, script).slice(0, 10), { mode, sectionId });
    }
    await answer(app, learner, set, set.questions[count % 10], script() < 0.7);
    if (luck() > 0.12) continue;

    const troubles = ['lost request', 'lost reply', 500, 'portal', 401, 'signed out', 'killed'];
    fault = luck() < faultRate ? shuffled(troubles, luck)[0] : undefined;
    if (fault === 401) await expireTokens(learner, ['access']);
    if (fault === 'signed out') await expireTokens(learner, ['access', 'refresh']);
    const sending = app.sendOutbox(learner).catch(() => {});
    if (fault === 'killed') {
      await sleep(1);
      app.kill();
      app = await launchApp(server.url, device, faultOf);
    } else if (fault || luck() < 0.5) {
      await sending;
    }
    if (!app.account().user) await signIn(app, learner);
  }

  fault = undefined;
  const { accessToken } = await signIn(app, learner);
  const sender = app.keepSending(learner);
  await expect.poll(() => waitingOn(app, learner)).toBe(0);
  sender.stop();
  const { userId, ...usage } = (await createClient(server.url, accessToken).get('/v1/usage')).body;
  const record = await studyRecordOf(server.db, userId);
  return { met, outcome: { attempts: (await savedFor(learner)).length, usage, ...record } };
}

it('ends 1,000 answers on a failing network and phone just as a clean run does', async () => {
  const clean = await studyThrough(0);
  const troubled = await studyThrough(0.7);
  expect([...troubled.met].filter(Boolean)).toHaveLength(7);
  expect(clean.outcome).toMatchObject({
    attempts: 1_000,
    streak: { streak: 50 },
    totals: { length: 4 },
  });
  expect(troubled.outcome).toEqual(clean.outcome);
}, 180_000);

it('drains a backlog of 300 by itself, once, though the first reply is lost', async () => {
  const learner = await server.learner();
  const faults = ['lost reply'];
  const app = await phoneOf(learner, () => faults.shift());
  setClocks(app, MONDAY);
  for (let sets = 0; sets < 30; sets++) await answerTen(app, learner);
  expect(waitingOn(app, learner)).toBe(300);

  const sender = app.keepSending(learner);
  await expect.poll(() => waitingOn(app, learner)).toBe(0);
  sender.stop();
  expect(await savedFor(learner)).toHaveLength(300);
});

it('holds answers through an expired sign-in for their own account, and keeps their days', async () => {
  const [learner, stranger] = [await server.learner(), await server.learner()];
  server.setNow(MONDAY);
  const lastWeek = [1, 2, 3, 4, 5].map((back) =>
    attemptAt(new Date(MONDAY - back * DAY_MS), bank[0]),
  );
  await learner.post('/v1/attempts', { attempts: lastWeek });
  const app = await phoneOf(learner);
  for (const day of [0, 1]) {
    setClocks(app, MONDAY + day * DAY_MS);
    await answerTen(app, learner);
  }
  setClocks(app, MONDAY + 2 * DAY_MS);
  await expireTokens(learner, ['access', 'refresh']);
  await expect(app.sendOutbox(learner)).rejects.toMatchObject({ status: 401 });
  expect(app.account()).toMatchObject({ user: null, hasExpired: true });

  await signIn(app, stranger);
  await app.sendOutbox(stranger);
  await expect(app.sendOutbox(learner)).rejects.toMatchObject({ status: 401 });
  expect(await savedFor(stranger)).toEqual([]);

  await signIn(app, learner);
  await app.sendOutbox(learner);
  expect(waitingOn(app, learner)).toBe(0);
  const { streak, days } = await studyRecordOf(server.db, learner.id);
  expect(streak).toEqual({ streak: 7, lastStudyDate: '2027-01-12', freezeUsedWeek: null });
  expect(days.slice(5).map(({ practiceQuestions }) => practiceQuestions)).toEqual([10, 10]);
});

it('draws from the cache when the server is slow, and the retry of that set is free', async () => {
  const learner = await server.learner();
  const app = await phoneOf(
    learner,
    ({ url }) => url.endsWith('sessions') && new Promise(() => {}),
  );
  await Promise.all([app.refreshOverview(learner), app.refreshPack(learner)]);
  await app.startPractice(learner, { id: randomUUID(), sectionId: bank[0].sectionId });
  const [set] = app.recordOf(learner.id).sets;
  for (const question of set.questions) await answer(app, learner, set, question, false);
  expect(
    await app.startPractice(learner, { id: randomUUID(), sectionId: bank[1].sectionId }),
  ).toEqual({
    limit: 'section_limit',
  });

  app.startRetry(learner, { id: randomUUID(), of: set.id });
  await answer(app, learner, app.recordOf(learner.id).sets[0], set.questions[0]);
  await app.sendOutbox(learner);
  expect((await learner.get('/v1/home')).body).toMatchObject({
    attemptCount: set.questions.length + 1,
    usage: { practiceQuestions: set.questions.length, sectionPracticeUsed: 1 },
    openSectionId: null,
  });
});

it('takes removed questions out of the cache, the reviews and an open set at the next sync', async () => {
  const learner = await server.learner({ targetCertId: 'cisco-ccna' });
  await seedQuestions(server.db, 'cisco-ccna', 20);
  const app = await phoneOf(learner);
  await app.refreshPack(learner);
  await app.startPractice(learner, { id: randomUUID(), sectionId: null });
  const [set] = app.recordOf(learner.id).sets;
  const [missed, unasked] = set.questions;
  await answer(app, learner, set, missed, false);
  expect(app.packOf(learner).reviews).toMatchObject([{ questionId: missed.id }]);

  const removal = server.db.updateTable('questions').set({ status: 'removed' });
  await removal.where('id', 'in', [missed.id, unasked.id]).execute();
  await app.sendOutbox(learner);
  expect(app.isPackBehind(app.packOf(learner), app.recordOf(learner.id).overview)).toBe(true);
  await app.refreshPack(learner);
  expect(app.packOf(learner)).toMatchObject({ questions: { length: 18 }, reviews: [] });
  const [after] = app.recordOf(learner.id).sets;
  expect(after.questions.slice(1)).toEqual(set.questions.slice(2));
  expect(app.missedQuestions(after)).toEqual([]);
});

it('gives a guest three questions in all, and carries them into an existing account', async () => {
  await seedQuestions(server.db, 'aws-clf', 3);
  const app = await launchApp(server.url, newDevice());
  for (const certId of [CERT_ID, 'aws-clf', 'aws-clf', CERT_ID]) {
    const { questions, answers } = await app.openTrial(certId, randomUUID());
    const question = questions[answers.length] ?? questions[0];
    await app.answerInTrial(question.id, tapOn(question));
  }
  const learner = await server.learner();
  await signIn(app, learner);
  await app.carryOverTrial(learner.id);
  await app.sendOutbox(learner);
  expect((await savedFor(learner)).map(({ mode }) => mode)).toEqual(['trial', 'trial', 'trial']);
  expect(app.useTrialStore.getState().trial).toBeNull();
});
