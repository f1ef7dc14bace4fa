import { DELETED_USER_NAME } from '@certspar/core';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { queueDiagnosis } from '../../src/services/study/diagnosis';
import { createClient } from '../client';
import { CERT_ID as certId } from '../learners';
import { rankingsOf } from '../seasons';
import { callRoute, documentedRoutes, eventRules, routeRules } from './calls';
import { columnsPointingAtUsers, rowsMatching } from './tables';
import { suiteWithVeteran } from './veteran';

const server = suiteWithVeteran();
const PRIVATE = /vesper-only/;

describe('access', () => {
  it('has a stated rule for every route and event', async () => {
    const list = (routes, field) =>
      Object.entries(routes)
        .map(([name, route]) => `${name} ${route[field]}`)
        .sort();
    expect(list(await documentedRoutes(server), 'x-access')).toEqual(
      list(routeRules(server.owned), 'access'),
    );
    expect(server.hub.eventNames.sort()).toEqual(Object.keys(eventRules(server.owned)).sort());
  });

  it('gives a guest, or a refresh token, only the open routes and no socket', async () => {
    const misuser = createClient(server.url, server.veteran.refreshToken);
    for (const [name, rule] of Object.entries(routeRules(server.owned))) {
      const isOpen = rule.access === 'guest';
      for (const caller of isOpen ? [server.guest] : [server.guest, misuser]) {
        const { status, body } = await callRoute(caller, name, rule);
        expect.soft(status, name).toBe(isOpen ? rule.status : 401);
        expect.soft(JSON.stringify(body), name).not.toMatch(/vesper/i);
      }
    }
    for (const caller of [server.guest, misuser]) {
      await expect(caller.connect()).rejects.toMatchObject({ data: { code: 'unauthorized' } });
    }
  });

  it("lets a stranger neither read nor change a learner's own things, nor operate", async () => {
    async function ownRows() {
      const rows = await rowsMatching(server.db, server.veteran.id);
      return rows.map(({ table, row: { likes, comments, ...row } }) => ({ table, row }));
    }
    const before = await ownRows();

    for (const [name, rule] of Object.entries(routeRules(server.owned))) {
      const { status, body } = await callRoute(await server.learner(), name, rule);
      expect.soft(status, name).toBe(rule.status);
      expect.soft(JSON.stringify(body), name).not.toMatch(PRIVATE);
      if (rule.reply) expect.soft(body, name).toMatchObject(rule.reply);
    }
    const socket = await (await server.learner()).connect();
    for (const [name, { body, refusal }] of Object.entries(eventRules(server.owned))) {
      expect.soft((await socket.emitWithAck(name, body)).error?.code, name).toBe(refusal);
    }
    await socket.emitWithAck('queue:cancel');
    expect(JSON.stringify(socket.heard)).not.toMatch(PRIVATE);
    expect(await ownRows()).toEqual(expect.arrayContaining(before));
  });

  it('keeps an Ask AI thread from someone who has answered the same question', async () => {
    const { attempts, question } = server.owned;
    const stranger = await server.learner();
    await stranger.post('/v1/attempts', { attempts });
    expect((await stranger.get(`/v1/questions/${question.id}/thread`)).body.items).toEqual([]);
  });
});

it('leaves nothing of a deleted account in any table, and others their history', async () => {
  const { db, veteran, friend, owned } = server;
  await db.transaction().execute(async (transaction) => {
    await queueDiagnosis(transaction, { userId: veteran.id, certId });
    await sql`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => 'tomorrow'::timestamptz + '1 day')`.execute(
      transaction,
    );
  });
  const traces = () => rowsMatching(db, `${veteran.id}|${veteran.authId}|vesper`);
  const before = await traces();
  const isFilled = ({ table, column }) =>
    before.some((one) => one.table === table && one.row[column] === veteran.id);
  // A column listed here needs the veteran to use its feature.
  expect((await columnsPointingAtUsers(db)).filter((one) => !isFilled(one))).toEqual([]);
  expect(before.map(({ table }) => table).join()).toContain('graphile_worker');

  await friend.socket.emitWithAck('queue:join', { certId });
  const { battleId } = await friend.socket.next('battle:start');
  expect((await veteran.delete('/v1/me')).status).toBe(204);

  await expect.poll(traces).toEqual([]);
  for (const table of ['images', 'signInCodes']) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const wasTheirs = ({ id, used }) => used || before.some(({ row }) => row.jpeg && row.id === id);
    expect(rows.filter(wasTheirs)).toEqual([]);
  }
  await expect.poll(() => veteran.socket.connected).toBe(false);
  const forfeit = await friend.socket.next('battle:end', (end) => end.battleId === battleId);
  expect(forfeit).toMatchObject({ winnerId: friend.id, reason: 'left' });
  expect((await friend.get('/v1/battles')).body.items).toHaveLength(3);
  expect((await rankingsOf(friend, 'previous')).items[0].displayName).toBe(DELETED_USER_NAME);
  expect((await friend.get(`/v1/conversations/${owned.dm.id}/messages`)).body.items).toMatchObject([
    { text: 'A reply' },
    { text: '', deleted: true },
  ]);
});
