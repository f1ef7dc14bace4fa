import { setTimeout as sleep } from 'node:timers/promises';
import { invitationListSchema, queueClosedSchema, queueStatusSchema } from '@certspar/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { answerNext, heardOf, newPlayer, ownCertification, startBattle } from '../../test/battles';
import { startModelServer } from '../../test/modelServer';
import { seedQuestions } from '../../test/questions';
import { startTestServer, suiteServer } from '../../test/testServer';

const model = await startModelServer({ callMs: 300 });
// A battle's draw would otherwise grow each bank.
const env = { BANK_TARGET: '5', BANK_LIMIT: '5' };
const server = suiteServer({ env, model: model.connect() });
let second;
const startInstance = () =>
  startTestServer({
    model: model.connect(),
    env: { ...env, DATABASE_URL: server.databaseUrl, DATABASE_POOL_SIZE: '3' },
  });

beforeAll(async () => {
  second = await startInstance();
});
afterAll(() => second.close().then(model.close));

/** Players dealt over the two instances in turn. */
const newPlayers = (count) =>
  Promise.all(Array.from({ length: count }, (_, at) => newPlayer(at % 2 ? second : server)));
const join = (socket, certId, ranked) => socket.emitWithAck('queue:join', { certId, ranked });

async function opponentOf({ socket }) {
  const { playerIds, side } = await socket.next('battle:start');
  return playerIds[1 - side];
}

it.concurrent('pairs everyone who joins at the same moment, each once', async () => {
  const [certId, players] = [await ownCertification(server), await newPlayers(40)];
  await Promise.all(players.map(({ socket }) => join(socket, certId, true)));
  expect(new Set(await Promise.all(players.map(opponentOf))).size).toBe(40);
  const battles = server.db.selectFrom('battles').select('id').where('certId', '=', certId);
  expect(await battles.execute()).toHaveLength(20);
});

it.concurrent('gives an account one battle, however it hops between queues', async () => {
  const certIds = [await ownCertification(server), await ownCertification(server)];
  const players = await newPlayers(12);
  const stopAt = Date.now() + 600;
  async function hop({ socket }) {
    for (let turn = 0; Date.now() < stopAt; turn++) await join(socket, certIds[turn % 2]);
    await join(socket, certIds[0]);
  }
  await Promise.all([...players.map(hop), ...players.map(opponentOf)]);
  const battles = server.db.selectFrom('battles').select('id').where('certId', 'in', certIds);
  expect(await battles.execute()).toHaveLength(6);
});

it.concurrent('pairs nobody with themselves, across a block, or after they have gone', async () => {
  const certId = await ownCertification(server);
  const [player, blocked, cancelled, closed, welcome] = await newPlayers(5);
  await Promise.all([join(cancelled.socket, certId), cancelled.socket.emitWithAck('queue:cancel')]);
  await join(closed.socket, certId);
  closed.socket.disconnect();
  const seats = server.db.selectFrom('battleSeats').selectAll().where('certId', '=', certId);
  await expect.poll(() => seats.execute()).toEqual([]);

  const stopping = await startInstance();
  await join((await newPlayer(stopping)).socket, certId);
  await stopping.close();
  await sleep(3_000);

  const blocks = [player, welcome].map(({ id }) => ({ userId: blocked.id, blockedId: id }));
  await server.db.insertInto('blocks').values(blocks).execute();
  const tablet = await player.connect(second.url);
  for (const socket of [player.socket, tablet, blocked.socket]) await join(socket, certId);
  expect((await player.socket.next('queue:closed')).reason).toBe('replaced');
  await join(welcome.socket, certId);
  expect(await opponentOf({ socket: tablet })).toBe(welcome.id);
  expect(heardOf(blocked.socket, 'battle:start')).toEqual([]);
});

it.concurrent('keeps players queued while an empty bank fills', async () => {
  const [certId, [a, b]] = [await ownCertification(server, 0), await newPlayers(2)];
  for (const { socket } of [a, b]) socket.emit('queue:join', { certId });
  const { bank } = queueStatusSchema.parse(await a.socket.next('queue:status'));
  expect(bank).toMatchObject({ state: 'filling', needed: 5 });
  expect(await opponentOf(a)).toBe(b.id);
});

it.concurrent('draws short questions that neither player has seen', async () => {
  const certId = await ownCertification(server, 6);
  await seedQuestions(server.db, certId, 20, { short: false });
  const [a, b] = await startBattle(server, { certId });
  const { battleId, questionId } = await answerNext(a.socket);
  await a.socket.emitWithAck('battle:leave', { battleId });

  for (const { socket } of [a, b]) await join(socket, certId);
  const next = await a.socket.next('battle:start');
  const battle = server.db.selectFrom('battles').selectAll().where('id', '=', next.battleId);
  const bank = server.db.selectFrom('questions').selectAll().where('certId', '=', certId);
  const fresh = (await bank.execute()).filter(({ id, short }) => short && id !== questionId);
  const { questionIds } = await battle.executeTakeFirst();
  expect(new Set(questionIds)).toEqual(new Set(fresh.map(({ id }) => id)));
});

it.concurrent('starts an unrated battle by code, calling back a creator who had left', async () => {
  const certId = await ownCertification(server);
  const [creator, friend, blocked] = await newPlayers(3);
  const { code } = (await creator.post('/v1/challenges', { certId })).body;
  expect((await creator.post('/v1/challenges', { certId })).body.code).toBe(code);
  creator.socket.disconnect();

  await server.db
    .insertInto('blocks')
    .values({ userId: creator.id, blockedId: blocked.id })
    .execute();
  expect((await blocked.socket.emitWithAck('challenge:join', { code })).error.code).toBe(
    'not_found',
  );
  const { body } = await friend.get(`/v1/challenges/${code.toLowerCase()}`);
  expect(body).toMatchObject({ certId, from: { id: creator.id } });
  await friend.socket.emitWithAck('challenge:join', { code });

  const back = await creator.connect();
  const { items } = invitationListSchema.parse(await back.next('invitation:list'));
  await back.emitWithAck('invitation:accept', { fromId: items[0].from.id });
  expect(await opponentOf(friend)).toBe(creator.id);
  await back.emitWithAck('battle:leave', await back.next('battle:start'));
  expect(await back.next('battle:end')).toMatchObject({ kind: 'friendly', ratings: null });
});

it.concurrent('offers a rematch, which can be declined or asked for by both', async () => {
  const [a, b] = await startBattle(server, { urls: [server.url, second.url] });
  const { battleId } = a;
  await a.socket.emitWithAck('battle:leave', { battleId });
  await a.socket.emitWithAck('battle:rematch', { battleId });
  await b.socket.next('invitation:list', ({ items }) => items[0]?.from.id === a.id);
  await b.socket.emitWithAck('invitation:decline', { fromId: a.id });
  expect(queueClosedSchema.parse(await a.socket.next('queue:closed')).reason).toBe('declined');
  const late = await b.socket.emitWithAck('invitation:accept', { fromId: a.id });
  expect(late.error.code).toBe('rival_gone');

  const played = [battleId];
  while (played.length < 12) {
    for (const { socket } of [a, b]) await socket.emitWithAck('battle:rematch', { battleId });
    played.unshift((await a.socket.next('battle:start')).battleId);
    await a.socket.emitWithAck('battle:leave', { battleId: played[0] });
  }
  const first = (await b.get('/v1/battles')).body;
  const rest = (await b.get(`/v1/battles?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...rest.items].map((item) => item.battleId)).toEqual(played);
  expect(rest.nextCursor).toBeNull();
});

it('ends the wait when no questions can be written', async () => {
  model.script.questions = () => ({ questions: [] });
  const [certId, [{ socket }]] = [await ownCertification(server, 0), await newPlayers(1)];
  await join(socket, certId);
  expect((await socket.next('queue:closed')).reason).toBe('no_questions');
  expect((await join(socket, certId)).error.code).toBe('no_questions');
});
