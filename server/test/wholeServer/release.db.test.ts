import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { answerNext } from '../battles';
import { createClient } from '../client';
import { createScratchDatabase } from '../databases';
import { DEV_SECRET } from '../devSecret';
import { CERT_ID as certId } from '../learners';
import { startMailbox } from '../mailbox';
import { startModelServer } from '../modelServer';
import { attemptAt } from '../practice';

const DIST = new URL('../../dist/', import.meta.url);

/** Runs a script with these settings alone, in a folder that has no .env file. */
function run(args, settings = {}, cwd = DIST) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|PATH$)/.test(name));
  const env = { ...Object.fromEntries(inherited), ...settings };
  const child = spawn(process.execPath, args, { cwd, env });
  const printed = { out: '', err: '' };
  child.stdout.on('data', (text) => (printed.out += text));
  child.stderr.on('data', (text) => (printed.err += text));
  return { child, printed, ended: once(child, 'close').then(([code]) => ({ code, ...printed })) };
}

beforeAll(async () => {
  expect(await run(['build.mjs'], {}, new URL('..', DIST)).ended).toMatchObject({ code: 0 });
});

it('refuses to start, and names each setting that is missing or weak', async () => {
  const { code, err } = await run(['main.js'], { AUTH_SECRET: DEV_SECRET, TRUSTED_PROXIES: 'all' })
    .ended;
  expect(code).toBe(1);
  expect(
    err
      .match(/(?<=^ {2})[A-Z_]+/gm)
      .sort()
      .join(' '),
  ).toBe('AI_BASE_URL AI_MODEL AUTH_SECRET DATABASE_URL MAIL_FROM SMTP_URL TRUSTED_PROXIES');
  expect(err).not.toContain(DEV_SECRET);
});

it('signs up, generates, practises and battles with no stand-in, and stops cleanly', async () => {
  const [database, mailbox, model] = await Promise.all([
    createScratchDatabase(),
    startMailbox(),
    startModelServer(),
  ]);
  const release = run(['main.js'], {
    ...model.env,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@certspar.test',
    PORT: '0',
    BANK_TARGET: '15',
    BANK_LIMIT: '15',
  });
  for (const end of [database.drop, mailbox.close, model.close]) onTestFinished(end);
  onTestFinished(() => void release.child.kill('SIGKILL'));
  const [, url] = await vi.waitUntil(
    () => release.printed.out.match(/listening at ([^"]+)/),
    50_000,
  );
  const guest = createClient(url);

  async function signUp(email) {
    await guest.post('/v1/auth/codes', { email });
    const { body } = await guest.post('/v1/auth/sessions', { email, code: mailbox.codeFor(email) });
    return { ...body, ...createClient(url, body.accessToken) };
  }
  const learner = await signUp('operator@certspar.test');
  expect(learner.user).toMatchObject({ role: 'learner', plan: 'free', targetCertId: null });
  expect((await guest.get('/v1/auth/providers')).body.items).toEqual([]);
  expect((await guest.post('/dev/logins', { certId })).status).toBe(404);
  expect(
    (await readFile(new URL('main.js', DIST), 'utf8')).match(/\/dev\/|certspar\.test/),
  ).toBeNull();

  const practise = () => learner.post('/v1/practice-sessions', { certId, mode: 'practice' });
  expect((await practise()).status).toBe(202);
  await expect.poll(practise, { interval: 300 }).toMatchObject({ status: 200 });
  const { questions } = (await practise()).body;
  await learner.post('/v1/attempts', {
    attempts: questions.map((one) => attemptAt(new Date(), one)),
  });
  expect((await learner.get('/v1/attempts/totals')).body.items).toMatchObject([{ correct: 10 }]);

  const sockets = [await learner.connect(), await (await signUp('rival@certspar.test')).connect()];
  for (const socket of sockets) socket.emit('queue:join', { certId, ranked: true });
  const [{ battleId }] = await Promise.all(
    sockets.map((socket) => answerNext(socket, { isRight: false })),
  );
  sockets[1].emit('battle:leave', { battleId });
  const { ratings, side } = await sockets[0].next('battle:end');
  expect(ratings[side].after).toBe(1516);

  // It is told to stop with sockets open and an answer still to come.
  const asked = new Promise((resolve) => (model.script.text = () => void resolve()));
  const answer = learner.post(`/v1/questions/${questions[0].id}/thread`, { text: 'Why?' });
  await asked;
  release.child.kill('SIGTERM');
  expect((await answer).body).toContain('"failed"');
  const { code, out, err } = await release.ended;
  expect({ code, err }).toEqual({ code: 0, err: '' });
  expect(out.match(`"level":50.*|certspar\\.test|${learner.accessToken}`)).toBeNull();
});
