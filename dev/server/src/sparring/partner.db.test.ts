import { CERT_ID } from '@certspar/server/test/learners';
import { seedQuestions } from '@certspar/server/test/questions';
import { suiteServer } from '@certspar/server/test/testServer';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startSparringPartner } from './partner';

const server = suiteServer();
let partners;

beforeAll(async () => {
  await seedQuestions(server.db, CERT_ID, 5);
  partners = [1, 2].map(() => startSparringPartner(server.context, server.url));
});
afterAll(() => Promise.all(partners.map((partner) => partner.stop())));

it.concurrent.each([false, true])(
  'meets a lone player, then again (ranked: %s)',
  async (ranked) => {
    const socket = await (await server.learner()).connect();
    const joinedAt = Date.now();
    socket.emit('queue:join', { certId: CERT_ID, ranked });
    const { battleId, playerIds, players, side } = await socket.next('battle:start');
    expect(Date.now() - joinedAt).toBeGreaterThan(4_900);
    expect(players[1 - side].displayName).toBe('Sparring Bot');

    await socket.next('battle:progress', ({ answered }) => answered[1 - side]);
    await socket.emitWithAck('battle:leave', { battleId });
    socket.emit('battle:rematch', { battleId });
    expect(await socket.next('battle:start')).toMatchObject({ kind: 'friendly', playerIds });
  },
);
