import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { connectSocket } from '../test/client';
import { createScratchDatabase } from '../test/databases';
import { startTestServer, suiteServer } from '../test/testServer';
import { connectDatabase } from './db/connection';
import { isDatabaseOutage } from './db/outage';
import { createApi } from './http/createApi';

const server = suiteServer({ env: { RATE_LIMIT_FACTOR: '1' } });

it('starts several instances on one empty database at once', async () => {
  const database = await createScratchDatabase();
  const env = { DATABASE_URL: database.url };
  const instances = await Promise.all([1, 2].map(() => startTestServer({ env })));
  const replies = await Promise.all(instances.map(({ guest }) => guest.get('/v1/certifications')));
  await Promise.all(instances.map((instance) => instance.close()));
  await database.drop();
  expect(replies.map(({ body }) => body.total)).toEqual([235, 235]);
});

it('shuts down although a client holds a connection that it never uses', async () => {
  const instance = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } });
  const unused = connect(Number(new URL(instance.url).port), '127.0.0.1').resume();
  await once(instance.api.server, 'connection');
  await Promise.all([instance.close(), once(unused, 'close')]);
  expect(unused.closed).toBe(true);
});

it('describes its routes', async () => {
  const { body } = await server.guest.get('/openapi.json');
  expect(Object.keys(body.paths['/v1/me'].delete.responses)).toEqual(['204', 'default']);
  expect(body.paths['/v1/images'].post.requestBody.content).toHaveProperty('image/png');
  expect(body.paths['/v1/questions/{id}/thread'].post.responses[200].content).toHaveProperty(
    'text/event-stream',
  );
});

it('refuses to add a route that states no access rule', async () => {
  const api = await createApi(server.context);
  expect(() => api.get('/v1/open', () => 'hello')).toThrow('states no access rule');
});

it.each([
  ['an unknown address', '/nowhere', '{}', 404, 'not_found'],
  ['a broken address', '/v1/%zz', '{}', 400, 'invalid_input'],
  ['an endless address', `/${'x'.repeat(20_000)}`, '{}', 431, 'too_large'],
  ['broken JSON', '/v1/auth/refresh', '{"', 400, 'invalid_input'],
  ['a huge body', '/v1/auth/refresh', `"${'x'.repeat(530_000)}"`, 413, 'too_large'],
])('answers %s in the one error shape', async (_, path, text, status, code) => {
  const reply = await server.guest.post(path, text, { 'content-type': 'application/json' });
  expect(reply).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
});

it('takes a call that has no body but says that it is JSON', async () => {
  const { send } = await server.learner();
  const asJson = { 'content-type': 'application/json' };
  expect((await send('PATCH', '/v1/me', '', asJson)).status).toBe(400);
  expect((await send('DELETE', '/v1/me', undefined, asJson)).status).toBe(204);
});

it('limits each account on its own', async () => {
  const [eager, calm] = [await server.learner(), await server.learner()];
  const replies = await Promise.all(Array.from({ length: 121 }, () => eager.patch('/v1/me', {})));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await calm.patch('/v1/me', {})).status).toBe(200);
});

it('admits only sockets with a token, from the header or the handshake', async () => {
  await expect(server.guest.connect()).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  const { accessToken } = await server.learner();
  const socket = await connectSocket(server.url, { auth: { token: accessToken } });
  expect(socket.connected).toBe(true);
});

it('validates and limits socket events', async () => {
  const schema = z.object({ word: z.string() });
  server.hub.on('echo', { schema, perMinute: 2, handle: async (_, payload) => payload });
  const socket = await (await server.learner()).connect();
  expect(await socket.emitWithAck('echo', { word: 'hi' })).toEqual({ ok: true, word: 'hi' });
  expect((await socket.emitWithAck('echo', 7)).error.code).toBe('invalid_input');
  expect((await socket.emitWithAck('echo', { word: 'hi' })).error.code).toBe('rate_limited');
  expect((await socket.emitWithAck('unheard-of')).error.code).toBe('not_found');
});

it('serves and hears hints again after its database connections are cut', async () => {
  const { bus } = server.context;
  const heard = [];
  await bus.subscribe('greetings', (word) => void heard.push(word));
  const gap = new Promise((resolve) => bus.onGap(resolve));
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and pid <> pg_backend_pid()
              and backend_type = 'client backend'`.execute(server.db);
  await gap;
  await expect.poll(async () => (await server.guest.get('/health')).status).toBe(200);
  await bus.publish('greetings', 'again');
  await expect.poll(() => heard).toEqual(['again']);
});

it('drops a connection whose prepared statements a migration has outdated', async () => {
  const db = connectDatabase({ url: server.databaseUrl, log: server.context.log }, 1);
  onTestFinished(() => db.destroy());
  const read = () => sql`select * from notes where id = ${1}`.execute(db);
  await sql`create table notes (id integer)`.execute(db);
  await read();
  await sql`alter table notes add text text`.execute(db);
  expect(isDatabaseOutage(await read().catch((error) => error))).toBe(true);
  expect((await read()).rows).toEqual([]);
});
