import { randomBytes } from 'node:crypto';
import { seededRandom } from '@certspar/core';
import { afterAll, beforeAll } from 'vitest';
import { createServer } from '../src/createServer';
import { createLog } from '../src/log';
import { connectMailer } from '../src/mail/mailer';
import { readSettings, settingsSchema } from '../src/settings';
import { createClient } from './client';
import { createScratchDatabase } from './databases';
import { signInNewLearner } from './learners';
import { startMailbox } from './mailbox';
import { absentModel } from './scriptedModel';

/**
 * The real server on a free port, with a real mailbox. It makes and drops its own database unless
 * `env.DATABASE_URL` names one, as a second instance's does. Other options replace its parts.
 */
export async function startTestServer({ env = {}, ...parts } = {}) {
  const database = env.DATABASE_URL ? undefined : await createScratchDatabase();
  const mailbox = await startMailbox();
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '6',
    DATABASE_TIMEOUT_SECONDS: '60',
    PORT: '0',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Certspar <hello@certspar.test>',
    RATE_LIMIT_FACTOR: '1000',
    ...env,
  });
  let offsetMs = 0;
  const server = await createServer({
    settings,
    log: createLog(process.env.LOG_LEVEL ?? 'silent'),
    clock: { now: () => new Date(Date.now() + offsetMs) },
    random: seededRandom(1),
    mailer: connectMailer(settings),
    model: absentModel,
    ...parts,
  });
  const url = await server.listen();
  const { context } = server;

  return {
    ...server,
    url,
    databaseUrl: settings.DATABASE_URL,
    db: context.db,
    mailbox,
    guest: createClient(url),
    /** Moves the calendar, which runs on from there. */
    setNow(moment) {
      offsetMs = new Date(moment).getTime() - Date.now();
    },
    /** A client for a new, onboarded learner. `fields` are columns of the users table. */
    async learner(fields = {}) {
      const { user, ...tokens } = await signInNewLearner(context, fields);
      return { ...user, ...tokens, ...createClient(url, tokens.accessToken) };
    },
    async close() {
      await server.close();
      await mailbox.close();
      await database?.drop();
    },
  };
}

/** One server for a whole file or suite. The object is filled in before its first test. */
export function suiteServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}
