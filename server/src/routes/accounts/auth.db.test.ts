import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/client';
import { startTestServer, suiteServer } from '../../../test/testServer';
import { createLog } from '../../log';
import { pruneCredentials } from '../../services/accounts/sessions';

const logLines = [];
const server = suiteServer({ log: createLog('debug', { write: (line) => logLines.push(line) }) });

const askForCode = (email) => server.guest.post('/v1/auth/codes', { email });
const enter = (email, code) => server.guest.post('/v1/auth/sessions', { email, code });
const refresh = (refreshToken) => server.guest.post('/v1/auth/refresh', { refreshToken });
const ageCodes = (age) =>
  sql`update sign_in_codes set created_at = created_at - ${age}::interval`.execute(server.db);

async function receiveCode(email) {
  await askForCode(email);
  return server.mailbox.codeFor(email.toLowerCase());
}

describe('signing in by e-mail', () => {
  it('makes an account, and finds it again in any letter case', async () => {
    const first = await enter('mika@example.com', await receiveCode('Mika@Example.com'));
    expect(first.body.user).toMatchObject({ email: 'mika@example.com', targetCertId: null });
    const again = await enter('MIKA@example.com', await receiveCode('mika@example.com'));
    const me = await createClient(server.url, again.body.accessToken).get('/v1/me');
    expect(me.body.id).toBe(first.body.user.id);
  });

  it('takes a code once, even from parallel calls', async () => {
    const code = await receiveCode('once@example.com');
    const replies = await Promise.all([1, 2, 3].map(() => enter('once@example.com', code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const email = `tries${tries}@example.com`;
    const code = await receiveCode(email);
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: tries }, () => enter(email, wrong)));
    expect((await enter(email, code)).status).toBe(status);
  });

  it('lets a code expire after ten minutes', async () => {
    const code = await receiveCode('late@example.com');
    await ageCodes('10 minutes');
    expect((await enter('late@example.com', code)).body.error.code).toBe('wrong_code');
  });

  it('limits resends', async () => {
    await askForCode('eager@example.com');
    expect((await askForCode('eager@example.com')).body.error.code).toBe('code_just_sent');
    const statuses = [];
    for (let resend = 0; resend < 5; resend++) {
      await ageCodes('31 seconds');
      statuses.push((await askForCode('eager@example.com')).status);
    }
    expect(statuses).toEqual([204, 204, 204, 204, 429]);
  });

  it('says so when the mail server knows no such address', async () => {
    expect((await askForCode('nobody@certspar.invalid')).body.error.code).toBe('undeliverable');
  });

  it('says so when the mail server is away, and does not count that code', async () => {
    const cutOff = await startTestServer();
    await cutOff.mailbox.close();
    const ask = () => cutOff.guest.post('/v1/auth/codes', { email: 'a@example.com' });
    const replies = [await ask(), await ask()];
    await cutOff.close();
    expect(replies.map(({ body }) => body.error.code)).toEqual(Array(2).fill('mail_unavailable'));
  });

  it('logs no address or token', async () => {
    const { body } = await enter('quiet@example.com', await receiveCode('quiet@example.com'));
    await createClient(server.url, body.accessToken).get('/v1/me?from=quiet@example.com');
    const log = logLines.join('');
    expect(log).toContain('/v1/me');
    for (const secret of ['quiet@', body.accessToken, body.refreshToken]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('a session', () => {
  it('survives a refresh whose reply was lost, and then retires the old token', async () => {
    const { refreshToken } = await server.learner();
    await refresh(refreshToken);
    const second = await refresh(refreshToken);
    expect((await refresh(second.body.refreshToken)).status).toBe(200);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('takes neither token in the place of the other', async () => {
    const { accessToken, refreshToken } = await server.learner();
    expect((await refresh(accessToken)).status).toBe(401);
    expect((await createClient(server.url, refreshToken).get('/v1/me')).status).toBe(401);
  });

  it('refuses expired tokens and prunes them', async () => {
    const learner = await server.learner();
    await sql`update auth_tokens set expires_at = now() - interval '1 second'
              where user_id = ${learner.id}`.execute(server.db);
    expect((await learner.get('/v1/me')).status).toBe(401);
    expect((await refresh(learner.refreshToken)).status).toBe(401);
    await pruneCredentials(server.context);
    const left = server.db.selectFrom('authTokens').selectAll().where('userId', '=', learner.id);
    expect(await left.execute()).toEqual([]);
  });

  it('ends its tokens and sockets at sign-out', async () => {
    const learner = await server.learner();
    const socket = await learner.connect();
    await server.guest.post('/v1/auth/sign-out', { refreshToken: learner.refreshToken });
    expect((await learner.get('/v1/me')).status).toBe(401);
    expect((await refresh(learner.refreshToken)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });
});
