import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { expectFillsToEnd, generationSuite } from '../../../test/generation';
import { SOUND_REPLIES } from '../../../test/scriptedModel';
import { createScratchDatabase } from '../../../test/databases';
import { startTestServer } from '../../../test/testServer';
import { upsertFill } from '../../db/queries/generation/fills';
import { openData } from '../../openData';
import { orderQuestions, reportGeneration } from '../banks/oversight';
import { claimCalls } from './dispatch';
import { performCall, settleCall } from './perform';
import { startGenerationWorker } from './worker';

const env = { AI_CONCURRENCY: '4', BANK_TARGET: '10' };
const { model, server, newCertId, questionsOf, request } = await generationSuite(env);

it('holds the concurrency across instances', async () => {
  const second = await startTestServer({
    env: { ...env, DATABASE_URL: server.databaseUrl },
    model: model.connect(),
  });
  onTestFinished(second.close);
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  model.script.questions = (brief) => gate.then(() => SOUND_REPLIES.questions(brief));

  const certIds = Array.from({ length: 4 }, newCertId);
  await Promise.all(certIds.flatMap((id) => [request(id), request(id, {}, second)]));
  await expect.poll(() => model.underWay).toBe(4);
  open();
  await expectFillsToEnd(server.db);
  expect(model.mostAtOnce).toBe(4);
  for (const certId of certIds) expect([10, 15]).toContain((await questionsOf(certId)).length);
});

it('serves a waiting learner while background growth hangs, with no transaction open', async () => {
  const [growing, awaited] = [newCertId(), newCertId()];
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  model.script.questions = async (brief) => {
    if (brief.certification.id === growing) await gate;
    return SOUND_REPLIES.questions(brief);
  };
  await orderQuestions(server.context, growing, 50);
  await expect.poll(() => model.calls.filter(({ task }) => task === 'questions').length).toBe(3);
  const transactions = sql`select from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'`;
  await expect.poll(async () => (await transactions.execute(server.db)).rows).toEqual([]);

  await request(awaited);
  await expect.poll(async () => (await questionsOf(awaited)).length).toBeGreaterThanOrEqual(10);
  expect(await questionsOf(growing)).toEqual([]);
  open();
});

it('goes on after a shutdown and after a death, and stores nothing twice', async () => {
  const database = await createScratchDatabase();
  const data = await openData(database.url, server.context, 3);
  onTestFinished(() => data.close().then(database.drop));
  const context = { ...server.context, ...data.context };
  const { db } = context;
  async function startWorker() {
    const shutdown = new AbortController();
    const stop = await startGenerationWorker({ ...context, closing: shutdown.signal });
    return () => Promise.resolve(shutdown.abort()).then(stop);
  }
  await upsertFill(db, { certId: newCertId(), kind: 'questions', target: 20 });

  model.script.questions = () => new Promise(() => {});
  const stopFirst = await startWorker();
  await expect.poll(() => model.underWay).toBe(3);
  await stopFirst();
  model.reset();

  // The second instance stores one reply, and dies with two in hand.
  const calls = await claimCalls(context);
  const outcomes = await Promise.all(calls.map((call) => performCall(context, call)));
  expect(calls).toHaveLength(3);
  await settleCall(context, calls[0], outcomes[0]);
  await sql`update model_calls set renewed_at = now() - interval '1 minute'`.execute(db);

  const stopThird = await startWorker();
  await expectFillsToEnd(db);
  await stopThird();
  for (const at of [0, 1, 2]) await settleCall(context, calls[at], outcomes[at]);
  expect(await reportGeneration(db)).toMatchObject({ published: 20, unchecked: 0, rejected: 0 });
});
