import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newPlayer, ownCertification, startBattle } from '../../../test/battles';
import { playRanked } from '../../../test/seasons';
import { suiteServer } from '../../../test/testServer';
import { Heartbeat } from './heartbeat';
import { openLedger } from './ledger';

const server = suiteServer();
let ledger;
beforeAll(() => void (ledger = openLedger(server.context)));
afterAll(() => ledger.close());

const liveRecords = (length) =>
  Promise.all(
    Array.from({ length }, async () => ledger.read((await startBattle(server))[0].battleId)),
  );
const next = ({ state, ...record }, fields) => ({
  ...record,
  state: { ...state, version: state.version + 1, ...fields },
});
const wonBy = (winner, record) => next(record, { outcome: { winner, reason: 'left' } });

it('saves only the moves that follow their rows, and waits for no lock', async () => {
  const [free, stale, locked] = await liveRecords(3);
  await server.db.transaction().execute(async (other) => {
    await sql`select from live_battles where id = ${locked.card.battleId} for update`.execute(
      other,
    );
    const moves = [next(locked), next(next(stale)), next(free), next(free, { disrupted: true })];
    expect(await Promise.all(moves.map(ledger.saveMove))).toEqual([false, false, true, false]);
  });
  const stored = [free, stale, locked].map(({ card }) => ledger.read(card.battleId));
  expect(await Promise.all(stored)).toEqual([next(free), stale, locked]);
});

it('settles many battles together, each once and with its own result', async () => {
  const [first, second, stale] = await liveRecords(3);
  const endings = [wonBy(0, first), wonBy(0, next(stale)), wonBy(1, second), wonBy(1, first)];
  const settled = await Promise.all(endings.map(ledger.settle));
  expect(settled.map((record) => record && record.ratings.map(({ after }) => after))).toEqual([
    [1516, 1484],
    null,
    [1484, 1516],
    null,
  ]);
  const stored = [first, stale, second].map(({ card }) => ledger.read(card.battleId));
  expect(await Promise.all(stored)).toEqual([settled[0], stale, settled[2]]);
});

it("seats each of a crowd with this season's rating", async () => {
  const certId = await ownCertification(server);
  const players = await Promise.all([1, 2, 3].map(() => newPlayer(server)));
  await playRanked(server.context, players, { certId });
  await playRanked(server.context, players.slice(1), { certId, startedAt: new Date(2020, 0) });
  await Promise.all(
    players.map(({ socket }) => socket.emitWithAck('queue:join', { certId, ranked: true })),
  );
  const seats = await server.db.selectFrom('battleSeats').selectAll().execute();
  const ratings = players.map(({ id }) => seats.find(({ userId }) => userId === id).rating);
  expect(ratings).toEqual([1516, 1484, 1500]);
});

it('keeps tickets on the clock however many arrive at once', async () => {
  const heartbeat = new Heartbeat(server.context);
  const tickets = Array.from({ length: 5_000 }, (_, index) => heartbeat.nextTicket(`${index}`));
  expect(Math.max(...tickets)).toBeLessThanOrEqual(heartbeat.now());
  expect(heartbeat.nextTicket('again')).toBeLessThan(heartbeat.nextTicket('again'));
  await heartbeat.stop();
});
