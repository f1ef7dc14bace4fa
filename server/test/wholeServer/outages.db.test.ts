import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, it } from 'vitest';
import { enqueueJob } from '../../src/db/queries/operations/jobs';
import { startJobRunner } from '../../src/jobs/runner';
import { ownCertification } from '../battles';
import { groupOf, readAll, say, times } from '../community';
import { startDatabaseLink, startFaultyLink } from '../faultyLink';
import { CERT_ID } from '../learners';
import { startMailbox } from '../mailbox';
import { startModelServer } from '../modelServer';
import { attemptAt } from '../practice';
import { seedQuestions } from '../questions';
import { startTestServer, suiteServer } from '../testServer';

const FEW_CONNECTIONS = { DATABASE_POOL_SIZE: '3', JOB_CONCURRENCY: '1' };
const FAULTS = [
  ['refuses connections', 'close'],
  ['goes silent', 'silence'],
];

/** A job that is under way when the database goes, and ends while it is away. */
async function startSlowJob({ context, db }, name) {
  const job = { runs: 0 };
  const released = new Promise((resolve) => (job.finish = resolve));
  const run = () => (job.runs++, released);
  await enqueueJob(db, name, {});
  return Object.assign(job, { stop: await startJobRunner(context, [{ name, run }]) });
}

describe('when the database', () => {
  const healthy = suiteServer({ env: FEW_CONNECTIONS });

  /** A second instance, which reaches the same database through a link. */
  async function startBehindLink(onTestFinished) {
    const link = await startDatabaseLink(healthy.databaseUrl);
    const env = { ...FEW_CONNECTIONS, DATABASE_URL: link.url, DATABASE_TIMEOUT_SECONDS: '3' };
    const server = await startTestServer({ env });
    onTestFinished(() => server.close().finally(link.close));
    const certId = await ownCertification(healthy);
    return { link, server, certId, learner: await server.learner({ targetCertId: certId }) };
  }

  it.concurrent.for(FAULTS)(
    '%s, callers are told, and all comes back unaided',
    async ([, fault], test) => {
      const { expect, onTestFinished } = test;
      const { link, server, certId, learner } = await startBehindLink(onTestFinished);
      const leaver = await server.learner();
      const [socket, leaverSocket] = [await learner.connect(), await leaver.connect()];
      const elsewhere = await (await healthy.learner({ targetCertId: certId })).connect();
      const group = await groupOf(learner);
      const job = await startSlowJob(server, fault);
      onTestFinished(job.stop);
      await expect.poll(() => job.runs).toBe(1);

      link[fault]();
      job.finish();
      await healthy.guest.post('/v1/auth/sign-out', { refreshToken: leaver.refreshToken });
      await say(elsewhere, group, 'Meanwhile');
      const [calls, health, event] = await Promise.all([
        times(8, () => learner.post('/v1/posts', { text: 'Hello' })),
        server.guest.get('/health'),
        say(socket, group, 'Hello'),
      ]);
      const error = { code: 'unavailable' };
      expect([...calls, health]).toMatchObject(Array(9).fill({ status: 503, body: { error } }));
      expect(event).toMatchObject({ error });

      link.restore();
      await expect.poll(async () => (await say(socket, group, 'Back')).ok).toBe(true);
      expect((await socket.next('message:new')).text).toBe('Meanwhile');
      await expect.poll(() => leaverSocket.connected).toBe(false);
      const queued = sql`select from graphile_worker.jobs where task_identifier = ${fault}`;
      await expect.poll(async () => (await queued.execute(healthy.db)).rows).toEqual([]);

      for (const player of [socket, elsewhere]) {
        const join = () => player.emitWithAck('queue:join', { certId });
        await expect.poll(join).toMatchObject({ ok: true });
      }
      expect(await socket.next('battle:start')).toMatchObject({ certId });
    },
  );

  it('is cut off again and again, no acknowledged answer is lost', async (test) => {
    const { expect, onTestFinished } = test;
    const { link, certId, learner } = await startBehindLink(onTestFinished);
    const [question] = await seedQuestions(healthy.db, certId, 1);
    const accepted = [];
    const failures = [];
    const isDone = () => accepted.length >= 20 && failures.length >= 10;
    await times(3, async () => {
      while (!isDone()) {
        const attempts = [attemptAt(new Date(), question)];
        const { status, body } = await learner.post('/v1/attempts', { attempts });
        if (status === 200) accepted.push(...body.accepted);
        else failures.push(status);
        // The delay varies, so that cuts fall at different points of the other two calls.
        if (status === 200 && accepted.length % 3 === 0) setTimeout(link.cut, accepted.length % 7);
      }
    });
    expect(new Set(failures)).toEqual(new Set([503]));
    const saved = async () => (await readAll(learner, '/v1/attempts')).map(({ id }) => id);
    await expect.poll(saved).toEqual(expect.arrayContaining(accepted));
  });
});

describe('when the way to the mail server and the model', () => {
  it.concurrent.for(FAULTS)(
    '%s, callers are told, and both work again later',
    async ([, fault], test) => {
      const { expect, onTestFinished } = test;
      const [mailbox, model] = [await startMailbox(), await startModelServer()];
      const links = [
        await startFaultyLink(mailbox.url),
        await startFaultyLink(model.env.AI_BASE_URL),
      ];
      const server = await startTestServer({
        env: { ...FEW_CONNECTIONS, SMTP_URL: links[0].url },
        model: model.connect({ AI_BASE_URL: links[1].url, AI_TIMEOUT_SECONDS: 3 }),
      });
      for (const { close } of [mailbox, model, ...links, server]) onTestFinished(close);
      const email = `${randomUUID()}@certspar.test`;
      const askForCode = () => server.guest.post('/v1/auth/codes', { email });
      const tryExam = async () => (await server.guest.post('/v1/trials', { certId: CERT_ID })).body;
      const bank = async () => (await server.guest.get(`/v1/certifications/${CERT_ID}/bank`)).body;

      for (const link of links) link[fault]();
      expect(await tryExam()).toMatchObject({ state: 'filling' });
      expect((await askForCode()).body.error.code).toBe('mail_unavailable');
      await expect
        .poll(bank)
        .toMatchObject({ state: 'unavailable', message: expect.stringContaining('Try again') });

      for (const link of links) link.restore();
      await expect.poll(tryExam).toHaveProperty('questions.length', 3);
      await askForCode();
      expect(mailbox.codeFor(email)).toMatch(/^\d{6}$/);
    },
  );
});
