import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectFillsToEnd, generationSuite, inTurn } from '../../../test/generation';
import { sendJson } from '../../../test/modelServer';
import { seedQuestions } from '../../../test/questions';
import { SOUND_REPLIES, soundQuestion } from '../../../test/scriptedModel';
import { addUsage } from '../../db/queries/generation/modelCalls';
import { requireSyllabus } from '../catalog/lookup';
import { budgetDay } from '../generation/capacity';
import { noteBankUse, replenishBanks } from './demand';
import { readFillProgress, reportGeneration } from './oversight';

const { model, server, newCertId, callsOf, questionsOf, request } = await generationSuite({
  BANK_TARGET: '20',
  BANK_LIMIT: '60',
  AI_DAILY_CALLS: '1000',
  GUEST_BANKS_PER_HOUR: '3',
  RATE_LIMIT_FACTOR: '1',
});

const asGuest = (address) => ({ learner: null, address, needed: 3 });
const statusOf = async (certId, query = '') =>
  (await server.guest.get(`/v1/certifications/${certId}/bank${query}`)).body;

async function settledSize(certId) {
  await expectFillsToEnd(server.db);
  return (await questionsOf(certId)).filter(({ status }) => status === 'active').length;
}

beforeEach(() => sql`delete from model_usage; delete from bank_starts`.execute(server.db));

describe('an empty bank', () => {
  it('is filled once however many ask, and is ready before the fill ends', async () => {
    const certId = newCertId();
    const gates = [];
    model.script.solutions = (brief) =>
      new Promise((open) => gates.push(() => open(SOUND_REPLIES.solutions(brief))));
    const asked = await Promise.all(Array.from({ length: 12 }, () => request(certId)));
    const waiting = { certId, state: 'filling', published: 0, needed: 10, message: null };
    expect(asked).toEqual(Array(12).fill(waiting));

    await expect.poll(() => gates.length).toBe(4);
    gates[0]();
    await expect.poll(() => statusOf(certId)).toEqual({ ...waiting, published: 5 });
    gates[1]();
    await expect.poll(() => statusOf(certId)).toMatchObject({ state: 'ready', published: 10 });
    for (const open of gates) open();
    expect(await settledSize(certId)).toBe(20);
    expect(callsOf('questions')).toHaveLength(4);
  });

  it('is not started by polling, nor when its certification is retired', async () => {
    const certId = newCertId();
    expect((await statusOf(certId)).state).toBe('unavailable');
    await sql`update certifications set active = false where id = ${certId}`.execute(server.db);
    expect((await request(certId)).state).toBe('unavailable');
    expect(await settledSize(certId)).toBe(0);
    expect((await statusOf('no-such-exam')).error.code).toBe('not_found');
    expect((await statusOf(certId, '?needed=0')).error.code).toBe('invalid_input');
  });

  it('gives a guest the first batch only, for a few certifications an hour', async () => {
    const certIds = Array.from({ length: 5 }, newCertId);
    const asked = await Promise.allSettled(certIds.map((id) => request(id, asGuest('one'))));
    expect(asked.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429, 429]);
    expect((await Promise.all(certIds.map(settledSize))).toSorted()).toEqual([0, 0, 10, 10, 10]);
    expect(model.calls).toHaveLength(3 * 4);
    expect((await request(newCertId(), asGuest('another'))).state).toBe('filling');
  });

  it('says so when the model is down, rests, and fills on a later try', async () => {
    const certId = newCertId();
    model.script.questions = (_, response) => sendJson(response, {}, 401);
    await request(certId);
    await expectFillsToEnd(server.db);
    const failed = { state: 'unavailable', message: expect.stringContaining('Try again') };
    expect(await statusOf(certId)).toMatchObject(failed);
    const { usage } = await reportGeneration(server.db, certId);
    const failures = callsOf('questions').length;
    expect(usage[0]).toMatchObject({ task: 'write', calls: 0, failures });

    model.reset();
    await sql`update fills set rests_until = now() + interval '1 minute'`.execute(server.db);
    expect(await request(certId)).toMatchObject(failed);
    await sql`update fills set rests_until = now()`.execute(server.db);
    expect((await request(certId)).state).toBe('filling');
    expect(await settledSize(certId)).toBe(20);
  });

  it('serves what there is when the model has nothing new, and stops asking', async () => {
    const certId = newCertId();
    const batch = [soundQuestion(), soundQuestion()];
    model.script.questions = () => batch;
    await request(certId);
    expect(await settledSize(certId)).toBe(2);
    expect(callsOf('questions').length).toBeLessThan(25);

    model.reset();
    expect(await request(certId)).toMatchObject({ state: 'ready', published: 2 });
    await noteBankUse(server.context, certId, { activeCount: 2, unseenCount: 0 });
    expect(await settledSize(certId)).toBe(2);
    expect(model.calls).toEqual([]);
  });

  it('gives up on a topic that yields nothing, and fills from the rest', async () => {
    const certId = newCertId();
    const [barren] = (await requireSyllabus(server.db, certId)).sections;
    await sql`update sections set topics = '{}' where id = ${barren.id}`.execute(server.db);
    model.script.questions = ({ assignments }) =>
      assignments.flatMap(({ topic }) => (topic === barren.name ? [] : soundQuestion({ topic })));
    await request(certId, { sectionId: barren.id });
    expect(await settledSize(certId)).toBeGreaterThanOrEqual(20);
    expect((await statusOf(certId, `?sectionId=${barren.id}`)).state).toBe('unavailable');
  });
});

describe('the daily budget', () => {
  const spend = (calls, forGuest) =>
    addUsage(server.db, [{ day: budgetDay(), certId: 'aws-clf', task: 'write', forGuest, calls }]);
  const spent = { state: 'unavailable', message: expect.stringContaining('tomorrow') };

  it("keeps guests out of the learners' part", async () => {
    const certId = newCertId();
    await spend(200, true);
    expect(await request(certId, asGuest('one'))).toMatchObject(spent);
    await request(certId);
    expect(await settledSize(certId)).toBe(20);
  });

  it('keeps its last quarter for those who wait', async () => {
    const certId = newCertId();
    await spend(750, false);
    await request(certId);
    expect([10, 15]).toContain(await settledSize(certId));
    expect((await readFillProgress(server.db, certId)).state).toBe('over_budget');
  });

  it('is never overdrawn, and leaves existing banks serving', async () => {
    const [stocked, ...empty] = Array.from({ length: 4 }, newCertId);
    await seedQuestions(server.db, stocked, 4);
    await spend(998, false);
    await Promise.all(empty.map((certId) => request(certId)));
    await expectFillsToEnd(server.db);
    expect(model.calls).toHaveLength(2);
    expect(await request(empty[0])).toMatchObject(spent);
    expect(await request(stocked)).toMatchObject({ state: 'ready', published: 4 });
  });
});

describe('a bank in use', () => {
  it('grows to its target, then as a learner runs out, up to its limit', async () => {
    const certId = newCertId();
    await seedQuestions(server.db, certId, 10);
    const sizes = [10];
    for (const unseenCount of [10, 20, 19, 0, 0]) {
      await noteBankUse(server.context, certId, { activeCount: sizes.at(-1), unseenCount });
      sizes.push(await settledSize(certId));
    }
    expect(sizes).toEqual([10, 20, 20, 50, 60, 60]);
  });

  it('serves its few questions at once while a model that failed is tried again', async () => {
    const certId = newCertId();
    await seedQuestions(server.db, certId, 4);
    model.script.questions = (_, response) => sendJson(response, {}, 401);
    expect((await request(certId)).state).toBe('filling');
    await expectFillsToEnd(server.db);

    model.reset();
    await sql`update fills set rests_until = now()`.execute(server.db);
    expect(await request(certId)).toMatchObject({ state: 'ready', published: 4 });
    expect(await settledSize(certId)).toBe(24);
  });

  it('writes for the one section that a learner waits on', async () => {
    const certId = newCertId();
    const [first, second] = (await requireSyllabus(server.db, certId)).sections;
    await seedQuestions(server.db, certId, 30, { sectionId: first.id });
    const demand = { sectionId: second.id };
    expect(await request(certId, demand)).toMatchObject({ state: 'filling', published: 0 });
    await expectFillsToEnd(server.db);
    expect((await request(certId, demand)).published).toBeGreaterThanOrEqual(10);
    const { coverage } = await reportGeneration(server.db, certId);
    expect(coverage.filter(({ questions }) => questions === 0)).toEqual([]);
  });

  it('replaces what was removed, and leaves unopened certifications alone', async () => {
    const [certId, unopened] = [newCertId(), newCertId()];
    const ids = (await seedQuestions(server.db, certId, 40)).slice(0, 5).map(({ id }) => id);
    await sql`update questions set status = 'removed' where id = any (${ids})`.execute(server.db);
    await replenishBanks(server.context, [certId, unopened]);
    expect([await settledSize(certId), await settledSize(unopened)]).toEqual([40, 0]);
  });
});

describe('a glossary', () => {
  const read = async (certId, q = '') =>
    (await server.guest.get(`/v1/certifications/${certId}/glossary?q=${encodeURIComponent(q)}`))
      .body;

  it('says that it is being written, keeps sound terms once, and is searched in any script', async () => {
    const certId = newCertId();
    const terms = [
      { term: 'パスワード', definition: '本人だけが知る文字列。' },
      { term: 'AWS', definition: 'A cloud provider.' },
      { term: 'ACL', definition: 'A list of rules, in AWS or elsewhere.' },
      { term: 'AZ-900', definition: 'An exam code.' },
      { term: 'ａｗｓ', definition: 'The same again.' },
      { term: 'Undefined' },
    ];
    let finish;
    const reply = new Promise((resolve) => (finish = resolve));
    model.script.terms = inTurn(() => reply);
    expect(await read(certId)).toEqual({ state: 'filling', message: null, items: [] });
    finish({ terms });
    await expect.poll(async () => (await read(certId)).state).toBe('ready');

    const found = async (q) => (await read(certId, q)).items.map(({ term }) => term);
    expect(await found('')).toEqual(['ACL', 'AWS', 'AZ-900', 'パスワード']);
    for (const q of ['aws', 'AWS', 'ＡＷＳ']) expect(await found(q)).toEqual(['AWS', 'ACL']);
    for (const q of ['az900', 'ＡＺ－９００']) expect(await found(q)).toEqual(['AZ-900']);
    for (const q of ['ﾊﾟｽﾜｰﾄﾞ', 'ぱすわーど']) expect(await found(q)).toEqual(['パスワード']);
    expect(await read(certId, '%')).toMatchObject({ state: 'ready', items: [] });
    expect(model.calls).toHaveLength(1);
    expect((await reportGeneration(server.db, certId)).rejections).toEqual([
      { kind: 'glossary', reason: 'duplicate', count: 1 },
      { kind: 'glossary', reason: 'empty_text', count: 1 },
    ]);
  });

  it("is written along with a learner's questions", async () => {
    const certId = newCertId();
    await request(certId);
    await expectFillsToEnd(server.db);
    expect((await read(certId)).items).toHaveLength(50);
    expect(callsOf('terms').map(({ brief }) => brief.existingTerms.length)).toEqual([0, 25]);
  });

  it("grows from a guest's first terms to its full size when a learner reads it", async () => {
    const certId = newCertId();
    await read(certId);
    await expectFillsToEnd(server.db);
    expect((await read(certId)).items).toHaveLength(25);
    await (await server.learner()).get(`/v1/certifications/${certId}/glossary`);
    await expectFillsToEnd(server.db);
    expect((await read(certId)).items).toHaveLength(50);
  });

  it('says so when it cannot be written', async () => {
    const certId = newCertId();
    model.script.terms = (_, response) => sendJson(response, {}, 401);
    await expect
      .poll(() => read(certId))
      .toEqual({ state: 'unavailable', message: expect.stringContaining('terms'), items: [] });
  });
});
