import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  answerReceiptSchema,
  battleProgressSchema,
  battleQuestionSchema,
  battleResultSchema,
  battleStartSchema,
  pointsWith,
} from '@certspar/core';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { answer, answerNext, heardOf, newPlayer, startBattle } from '../../test/battles';
import { startFaultyLink } from '../../test/faultyLink';
import { startTestServer, suiteServer } from '../../test/testServer';

const server = suiteServer();
let second;
const startInstance = () =>
  startTestServer({ env: { DATABASE_URL: server.databaseUrl, DATABASE_POOL_SIZE: '2' } });

beforeAll(async () => {
  second = await startInstance();
});
afterAll(() => second.close());

const SCHEMAS = {
  'battle:start': battleStartSchema,
  'battle:question': battleQuestionSchema,
  'battle:progress': battleProgressSchema,
  'battle:end': battleResultSchema,
};

const rowsOf = (table, { id }) =>
  server.db.selectFrom(table).selectAll().where('userId', '=', id).execute();

it.concurrent('plays a ranked battle across two instances, and settles it', async () => {
  const [a, b] = await startBattle(server, { urls: [server.url, second.url] });
  let score = 0;
  for (let round = 0; round < 5; round++) {
    const both = [answerNext(a.socket), answerNext(b.socket, { isRight: round > 1 })];
    const [receipt] = await Promise.all(both);
    score += pointsWith(15_000 - answerReceiptSchema.parse(receipt).ms);
  }

  const [result, ofLoser] = await Promise.all(
    [a, b].map(({ socket }) => socket.next('battle:end')),
  );
  expect(result).toMatchObject({ winnerId: a.id, reason: 'score', scores: { [a.side]: score } });
  expect([a, b].map(({ side }) => result.ratings[side].after)).toEqual([1516, 1484]);
  expect(ofLoser).toEqual({ ...result, side: b.side });
  for (const { event, payload } of b.socket.heard) {
    expect(SCHEMAS[event].parse(payload)).toEqual(payload);
  }

  expect((await a.get(`/v1/battles/${a.battleId}`)).body).toEqual(result);
  expect((await a.get('/v1/battles')).body.items).toEqual([{ ...result, rounds: undefined }]);
  expect((await rowsOf('attempts', b)).map(({ mode }) => mode)).toEqual(Array(5).fill('battle'));
  expect(await rowsOf('reviewItems', b)).toHaveLength(2);
  expect((await b.get('/v1/me')).body.streak).toBe(1);
  expect(await rowsOf('studyDays', b)).toMatchObject([{ practiceQuestions: 0 }]);
});

it.concurrent('keeps the first answer, and brings a player back to their place twice', async () => {
  const [a, b] = await startBattle(server);
  const first = await a.socket.next('battle:question');
  const taps = [true, true, true, false];
  const receipts = await Promise.all(taps.map((isRight) => answer(a.socket, first, isRight)));
  expect(receipts).toEqual(Array(4).fill(receipts[0]));
  await answerNext(b.socket);

  let { question, remainingMs } = await a.socket.next('battle:question');
  for (const url of [second.url, server.url]) {
    a.socket.disconnect();
    await sleep(1_000);
    a.socket = await a.connect(url);
    const open = await a.socket.next('battle:question');
    expect(open.question).toEqual(question);
    expect(open.remainingMs).toBeLessThan(remainingMs - 990);
    ({ question, remainingMs } = open);
    const { scores } = await a.socket.next('battle:progress');
    expect(scores[a.side]).toBe(pointsWith(15_000 - receipts[0].ms));
  }
  expect(await answer(a.socket, first, false)).toEqual(receipts[0]);
});

it.concurrent('runs the clock through a short absence, and refuses the stale answer', async () => {
  const [a, b] = await startBattle(server, { urls: [server.url, second.url] });
  const first = await b.socket.next('battle:question');
  await answerNext(a.socket, { thinkMs: 5_000 });
  b.socket.disconnect();
  await a.socket.next('battle:question');

  const back = await b.connect();
  expect((await answer(back, first)).error.code).toBe('question_closed');
  expect(await back.next('battle:progress')).toMatchObject({
    questionIndex: 1,
    ownChoice: null,
    scores: { [b.side]: 0 },
  });
  expect((await answerNext(back)).ok).toBe(true);
});

it.concurrent.each([
  [200, 400],
  [1_000, 500],
])('credits a delay of %i ms each way with %i ms', async (delayMs, creditMs) => {
  const link = await startFaultyLink(server.url, { delayMs });
  const [, b] = await startBattle(server, { urls: [server.url, link.url] });
  const [serverEnd] = server.hub.socketsOf(b.id);
  let opensAt, elapsedMs;
  serverEnd.onAnyOutgoing((event, { remainingMs }) => {
    if (event === 'battle:question') opensAt ??= Date.now() + remainingMs - 15_000;
  });
  serverEnd.prependAny(() => (elapsedMs = Date.now() - opensAt));

  const { ms } = await answerNext(b.socket, { thinkMs: 1_000 });
  link.close();
  expect(elapsedMs - ms).toBeGreaterThan(creditMs - 100);
  expect(elapsedMs - ms).toBeLessThan(505);
});

it.concurrent('gives nothing away while a question is open', async () => {
  const [a, b] = await startBattle(server);
  await answerNext(b.socket);
  const rejoined = await a.connect(second.url);
  const { question } = await rejoined.next('battle:question');
  expect((await rejoined.next('battle:progress')).answered[b.side]).toBe(true);

  const paths = [`/v1/battles/${a.battleId}`, '/v1/battles', `/v1/questions/${question.id}`];
  const replies = await Promise.all(paths.map(async (path) => (await a.get(path)).body));
  const received = JSON.stringify([a.socket.heard, rejoined.heard, replies]);
  expect(received).not.toMatch(/correctIndex|choiceIndex|"ownChoice":\d|Explanation/);
  expect(new Set(received.match(/Sample question \w+\?/g))).toEqual(new Set([question.stem]));
});

it.concurrent('hands the seat to a second device, and back on request', async () => {
  const [a, b] = await startBattle(server);
  const open = await a.socket.next('battle:question');
  const tablet = await a.connect(second.url);
  await a.socket.next('battle:replaced');
  expect((await answer(a.socket, open)).error.code).toBe('seat_taken');

  await a.socket.emitWithAck('battle:resume');
  await tablet.next('battle:replaced');
  tablet.disconnect();
  await sleep(500);
  expect((await answer(a.socket, open)).ok).toBe(true);
  const progress = await b.socket.next('battle:progress', ({ answered }) => answered[a.side]);
  expect(progress.forfeitInMs).toEqual([null, null]);
});

it.concurrent('refuses bad events, and the battle goes on', async () => {
  const [a] = await startBattle(server);
  const stranger = await newPlayer(server);
  const { battleId, question } = await a.socket.next('battle:question');
  const good = { battleId, questionId: question.id, choiceIndex: 0 };
  const tries = [
    [a, 'battle:answer', { ...good, choiceIndex: 4 }, 'invalid_input'],
    [a, 'battle:answer', 'B', 'invalid_input'],
    [a, 'battle:answer', { ...good, battleId: randomUUID() }, 'not_found'],
    [a, 'battle:answer', { ...good, questionId: randomUUID() }, 'question_closed'],
    [a, 'queue:join', { certId: a.certId }, 'in_battle'],
    [stranger, 'battle:answer', good, 'not_found'],
    [stranger, 'battle:leave', good, 'not_found'],
    [stranger, 'battle:rematch', good, 'not_found'],
    [stranger, 'queue:join', { certId: 'no-such-exam' }, 'not_found'],
  ];
  for (const [{ socket }, event, payload, code] of tries) {
    expect((await socket.emitWithAck(event, payload)).error?.code, event).toBe(code);
  }
  expect((await stranger.get(`/v1/battles/${battleId}`)).status).toBe(404);

  await sleep(1_000);
  const receipt = await a.socket.emitWithAck('battle:answer', { ...good, ms: 0 });
  expect(receipt.ms).toBeGreaterThanOrEqual(500);
});

it.concurrent.each(['cut', 'silence'])(
  'forfeits 20 s after a %s, and says so later',
  async (fault) => {
    const link = await startFaultyLink(second.url);
    const [a, b] = await startBattle(server, { urls: [server.url, link.url] });
    const lostAt = Date.now();
    link[fault]();
    const { forfeitInMs } = await a.socket.next(
      'battle:progress',
      (now) => now.forfeitInMs[b.side],
    );
    expect(Date.now() + forfeitInMs[b.side] - lostAt).toBeLessThan(23_000);

    const result = await a.socket.next('battle:end');
    expect(Date.now() - lostAt).toBeGreaterThan(19_000);
    expect(result).toMatchObject({ winnerId: a.id, reason: 'away' });
    expect(result.ratings[a.side].after).toBe(1516);
    link.close();

    const back = await b.connect();
    expect(await back.next('battle:end')).toEqual({ ...result, side: b.side });
    await vi.waitUntil(async () => (await rowsOf('battleSeats', b)).length === 0, 20_000);
    const again = await b.connect();
    expect(await again.emitWithAck('battle:resume')).toEqual({ ok: true, battleId: null });
    expect(heardOf(again, 'battle:end')).toEqual([]);
  },
);

it.concurrent('abandons a battle that both stay away from', async () => {
  const [a, b] = await startBattle(server);
  for (const { socket } of [a, b]) socket.disconnect();
  await sleep(20_000);
  const read = () => a.get(`/v1/battles/${a.battleId}`);
  await vi.waitUntil(async () => (await read()).status === 200, 20_000);
  expect((await read()).body).toMatchObject({ state: 'abandoned', winnerId: null, ratings: null });
});

it.concurrent(
  'makes nobody forfeit for a shutdown, and rates no battle that it marred',
  async () => {
    const leaving = await startInstance();
    const urls = [server.url, leaving.url];
    const [[stays], [a, b]] = await Promise.all([1, 2].map(() => startBattle(server, { urls })));
    await answerNext(a.socket, { thinkMs: 1_000 });
    await leaving.close();

    await a.socket.next('battle:progress', ({ phase }) => phase === 'reveal');
    const back = await b.connect();
    await back.emitWithAck('battle:leave', { battleId: b.battleId });
    expect(await back.next('battle:end')).toMatchObject({ disrupted: true, ratings: null });
    expect(await stays.socket.next('battle:end')).toMatchObject({
      state: 'abandoned',
      reason: 'outage',
      winnerId: null,
      ratings: null,
    });
  },
);

it.concurrent('ends cleanly when an account and a question go mid-battle', async () => {
  const [a, b] = await startBattle(server);
  const remove = server.db.updateTable('questions').set({ status: 'removed' });
  await remove.where('certId', '=', a.certId).execute();
  await Promise.all([answerNext(a.socket, { isRight: false }), answerNext(b.socket)]);
  await b.delete('/v1/me');

  const { battleId } = await a.socket.next('battle:end');
  const result = (await a.get(`/v1/battles/${battleId}`)).body;
  expect(result).toMatchObject({ winnerId: a.id, reason: 'left' });
  expect(result.ratings[a.side].after).toBe(1516);
  expect(result.players[b.side].displayName).toBe('Deleted user');
  expect(JSON.stringify(result)).not.toContain(b.id);
  expect(await rowsOf('attempts', a)).toHaveLength(result.rounds.length);
});

it.concurrent(
  'counts a question that a forfeit cut short only for whoever answered it',
  async () => {
    const [stayer, leaver] = await startBattle(server);
    await answerNext(leaver.socket);
    leaver.socket.emit('battle:leave', { battleId: leaver.battleId });
    expect(await stayer.socket.next('battle:end')).toMatchObject({
      winnerId: stayer.id,
      rounds: [],
    });
    expect(await rowsOf('attempts', stayer)).toEqual([]);
    expect(await rowsOf('attempts', leaver)).toMatchObject([{ correct: true }]);
  },
);
