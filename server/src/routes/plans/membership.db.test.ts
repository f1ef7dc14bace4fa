import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer, suiteServer } from '../../../test/testServer';
import { toRefusal } from '../../refusals';
import { checkDueSubscriptions } from '../../services/plans/subscriptions';

const START = '2027-03-01T00:00:00.000Z';
const END = '2027-04-01T00:00:00.000Z';
const TRIAL = { isTrial: true, renewal: 'off', periodEndsAt: '2027-03-08T00:00:00.000Z' };

/** What the store answers for each receipt. */
const sold = new Map();
const cancel = vi.fn();
const server = suiteServer({
  billingVerifier: { verify: async (receipt) => (await sold.get(receipt)?.()) ?? null, cancel },
});
beforeEach(() => server.setNow(START));

const storeIsDown = () => Promise.reject(new Error('no answer'));
const claim = (learner, receipt) => learner.post('/v1/membership/receipts', { receipt });
const planOf = async (learner) => (await learner.get('/v1/me')).body.plan;
const subscriptionOf = async (learner) => (await learner.get('/v1/membership')).body.subscription;

function sell({ id }, terms = {}, receipt = randomUUID()) {
  const monthly = { plan: 'standard', interval: 'month', isTrial: false, renewal: 'automatic' };
  sold.set(receipt, () => ({
    userId: id,
    subscription: { ...monthly, periodEndsAt: END, ...terms },
  }));
  return receipt;
}

async function subscriber(terms) {
  const learner = await server.learner();
  const receipt = sell(learner, terms);
  expect((await claim(learner, receipt)).status).toBe(200);
  return { ...learner, receipt };
}

function checkAt(moment) {
  server.setNow(moment);
  return checkDueSubscriptions(server.context);
}

describe('a receipt', () => {
  it('gives the plan that the store confirms', async () => {
    const learner = await subscriber({ interval: 'year' });
    expect((await learner.get('/v1/me')).body).toMatchObject({
      plan: 'standard',
      planInterval: 'year',
    });
  });

  it("gives nothing when it is made up, another account's or dressed up", async () => {
    const [payer, other] = [await server.learner(), await server.learner()];
    const bodies = [
      { receipt: 'made-up' },
      { receipt: sell(payer) },
      { receipt: sell(other, { plan: 'lite' }), plan: 'standard' },
      { receipt: 'nul\0' },
      { receipt: 'x'.repeat(16_001) },
    ];
    const replies = await Promise.all(
      bodies.map((body) => other.post('/v1/membership/receipts', body)),
    );
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 400, 400, 400]);
    expect([await planOf(other), await planOf(payer)]).toEqual(['free', 'free']);
  });

  it('neither revives its plan nor ends a newer one when it is replayed', async () => {
    const learner = await subscriber({ renewal: 'off' });
    server.setNow(END);
    expect((await claim(learner, learner.receipt)).body.plan).toBe('free');
    await claim(learner, sell(learner, { plan: 'lite', periodEndsAt: '2027-05-01T00:00:00Z' }));
    expect((await claim(learner, learner.receipt)).body.plan).toBe('lite');
  });

  it('gives one trial, even when a careless store sells several at once', async () => {
    const learner = await server.learner();
    const ends = [1, 2, 3, 4].map((hour) => `2027-03-08T0${hour}:00:00.000Z`);
    const receipts = ends.map((periodEndsAt) => sell(learner, { ...TRIAL, periodEndsAt }));
    const replies = await Promise.all(receipts.map((receipt) => claim(learner, receipt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);

    server.setNow('2027-03-09T00:00:00Z');
    const again = await claim(learner, sell(learner, { ...TRIAL, periodEndsAt: END }));
    expect([again.body.error.code, await planOf(learner)]).toEqual(['trial_used', 'free']);
  });

  it('is not undone by a slow answer to an earlier question', async () => {
    const learner = await subscriber({ plan: 'lite' });
    const oldAnswer = sold.get(learner.receipt)();
    let answer;
    sold.set(learner.receipt, () => new Promise((resolve) => (answer = resolve)));
    const slow = claim(learner, learner.receipt);
    await expect.poll(() => answer).toBeDefined();
    await claim(learner, sell(learner));
    answer(oldAnswer);
    expect([(await slow).body.plan, await planOf(learner)]).toEqual(['standard', 'standard']);
  });
});

describe('the end of a period', () => {
  it('keeps a paying learner on the plan while the job or the store is late', async () => {
    const learner = await subscriber();
    server.setNow('2027-04-20T00:00:00Z');
    expect(await planOf(learner)).toBe('standard');
    sold.set(learner.receipt, storeIsDown);
    await checkAt('2027-04-21T00:00:00Z');
    expect(await planOf(learner)).toBe('standard');

    const periodEndsAt = '2027-05-01T00:00:00.000Z';
    sell(learner, { periodEndsAt }, learner.receipt);
    await checkAt('2027-04-21T01:00:00Z');
    await expect.poll(() => subscriptionOf(learner)).toMatchObject({ periodEndsAt });
  });

  it('returns to Free then, and no sooner, after a failed payment', async () => {
    const learner = await subscriber();
    sell(learner, { renewal: 'failed' }, learner.receipt);
    await checkAt('2027-03-31T23:00:00Z');
    await expect.poll(() => subscriptionOf(learner)).toMatchObject({ renewal: 'failed' });
    expect(await planOf(learner)).toBe('standard');
    server.setNow(END);
    expect(await planOf(learner)).toBe('free');
  });

  it('comes early for a purchase that the store has taken back', async () => {
    const learner = await subscriber();
    sold.delete(learner.receipt);
    await checkAt('2027-03-02T01:00:00Z');
    await expect.poll(() => planOf(learner)).toBe('free');
  });
});

describe('deleting an account', () => {
  const countCodes = async () =>
    (await server.db.selectFrom('signInCodes').select('id').execute()).length;

  it('cancels billing and ends its codes, tokens and sockets on every instance', async () => {
    const second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } });
    const [learner, other] = [await subscriber(), await subscriber()];
    for (const { email } of [learner, other]) await server.guest.post('/v1/auth/codes', { email });
    const socket = await learner.connect(second.url);

    expect((await learner.delete('/v1/me')).status).toBe(204);
    await expect.poll(() => socket.connected).toBe(false);
    await second.close();
    expect(cancel).toHaveBeenLastCalledWith(learner.id);
    const { refreshToken } = learner;
    expect((await learner.get('/v1/me')).status).toBe(401);
    expect((await server.guest.post('/v1/auth/refresh', { refreshToken })).status).toBe(401);
    expect([await countCodes(), await planOf(other)]).toEqual([1, 'standard']);
  });

  it('deletes nothing while billing cannot be cancelled', async () => {
    const learner = await subscriber();
    cancel.mockImplementationOnce(storeIsDown);
    expect((await learner.delete('/v1/me')).body.error.code).toBe('store_unreachable');
    expect(await planOf(learner)).toBe('standard');
  });

  it('erases all or nothing', async () => {
    const learner = await server.learner();
    await server.guest.post('/v1/auth/codes', { email: learner.email });
    const codes = await countCodes();
    await sql`create table obstacle (user_id uuid references users)`.execute(server.db);
    await sql`insert into obstacle values (${learner.id})`.execute(server.db);
    expect((await learner.delete('/v1/me')).status).toBeGreaterThanOrEqual(500);
    expect([await countCodes(), await planOf(learner)]).toEqual([codes, 'free']);
  });

  it('makes a write that comes too late a refusal, not a fault', async () => {
    const [gone, other] = [await server.learner(), await server.learner()];
    await gone.delete('/v1/me');
    const late = server.db.insertInto('blocks').values({ userId: other.id, blockedId: gone.id });
    const error = await late.execute().catch((thrown) => thrown);
    expect(toRefusal(error, server.context.log).status).toBe(404);
  });
});

it('sells nothing without a verifier, and still deletes accounts', async () => {
  const bare = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } });
  const learner = await bare.learner();
  const [bought, deleted] = [await claim(learner, sell(learner)), await learner.delete('/v1/me')];
  await bare.close();
  expect([bought.body.error.code, deleted.status]).toEqual(['billing_unavailable', 204]);
});
