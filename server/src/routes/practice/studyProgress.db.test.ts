import { shiftDate, weakestSection } from '@certspar/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { attemptAt } from '../../../test/practice';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();
let bank;

beforeAll(async () => {
  bank = await seedQuestions(server.db, CERT_ID, 110);
});

async function study(learner, moment, fields, questions = [bank[0]]) {
  server.setNow(moment);
  const attempts = questions.map((question) => attemptAt(moment, question, fields));
  return (await learner.post('/v1/attempts', { attempts })).body.overview;
}

async function dueAt(learner, moment) {
  server.setNow(moment);
  return (await learner.get('/v1/review')).body.items;
}

async function withStreakOfFive(timezone, lastDate, offset) {
  const learner = await server.learner({ timezone });
  for (const back of [4, 3, 2, 1, 0]) {
    await study(learner, `${shiftDate(lastDate, -back)}T12:00${offset}`);
  }
  return learner;
}

describe('review', () => {
  it('lists a miss from the start of the next local day, and climbs until it leaves', async () => {
    const learner = await server.learner({ timezone: 'Asia/Tokyo' });
    await study(learner, '2027-01-11T22:00+09:00', { right: false });
    let date = '2027-01-11';
    for (const [stage, wait] of [1, 1, 3, 7, 14, 30].entries()) {
      date = shiftDate(date, wait);
      expect(await dueAt(learner, `${shiftDate(date, -1)}T23:58+09:00`)).toEqual([]);
      expect(await dueAt(learner, `${date}T00:00+09:00`)).toMatchObject([
        { userId: learner.id, questionId: bank[0].id, stage },
      ]);
      await study(learner, `${date}T08:00+09:00`, { mode: 'review' });
    }
    expect(await dueAt(learner, '2030-01-01')).toEqual([]);
  });

  it('pages, keeps to one certification when asked, and drops a removed question', async () => {
    const learner = await server.learner();
    await study(learner, '2027-01-11T12:00Z', { right: false }, bank);
    await server.db
      .updateTable('questions')
      .set({ status: 'removed' })
      .where('id', '=', bank[109].id)
      .execute();
    server.setNow('2027-01-12T12:00Z');
    const { body: first } = await learner.get('/v1/review');
    const { body: second } = await learner.get(`/v1/review?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ questionId }) => questionId)).toEqual(
      bank
        .slice(0, 109)
        .map(({ id }) => id)
        .sort(),
    );
    expect((await learner.get('/v1/review?certId=cisco-ccna')).body.items).toEqual([]);

    const other = await server.learner();
    await study(other, '2027-01-11T12:00Z', { right: false }, bank.slice(107));
    expect((await study(other, '2027-01-12T12:00Z')).reviewsDue).toBe(2);
  });
});

describe('the streak', () => {
  it('takes a day of 25 hours for one day', async () => {
    const learner = await withStreakOfFive('America/New_York', '2026-10-31', '-04:00');
    await study(learner, '2026-11-01T00:30-04:00');
    await study(learner, '2026-11-01T23:45-05:00');
    expect((await learner.get('/v1/me')).body).toMatchObject({ streak: 6, freezeUsedWeek: null });
  });

  it('survives a flight from Tokyo to Los Angeles', async () => {
    const learner = await withStreakOfFive('Asia/Tokyo', '2027-01-11', '+09:00');
    expect((await study(learner, '2027-01-12T09:00+09:00')).streak).toBe(6);
    await learner.patch('/v1/me', { timezone: 'America/Los_Angeles' });
    expect((await study(learner, '2027-01-12T20:00-08:00')).streak).toBe(6);
    expect(await study(learner, '2027-01-13T20:00-08:00')).toMatchObject({
      streak: 7,
      freezeUsedWeek: null,
    });
  });

  it('keeps the day on which an answer was given, though it syncs in another zone', async () => {
    const learner = await server.learner({ timezone: 'America/Los_Angeles' });
    const overview = await study(learner, '2027-01-12T09:00+09:00', { utcOffsetMinutes: 540 });
    expect(overview.lastStudyDate).toBe('2027-01-12');
  });

  it('spends the freeze on a missed day, and gets it back when that day syncs late', async () => {
    const learner = await withStreakOfFive('UTC', '2027-01-09', 'Z');
    expect(await study(learner, '2027-01-11T12:00Z')).toMatchObject({
      streak: 6,
      freezeUsedWeek: '2027-W02',
    });
    await learner.post('/v1/attempts', { attempts: [attemptAt('2027-01-10T12:00Z', bank[0])] });
    expect((await learner.get('/v1/me')).body).toMatchObject({
      streak: 7,
      lastStudyDate: '2027-01-11',
      freezeUsedWeek: null,
    });
  });
});

it('judges sections by the last 200 attempts, and leaves out a retired one', async () => {
  const learner = await server.learner();
  const [old, weak, strong] = bank;
  await study(learner, '2027-01-10T12:00Z', { right: false }, Array(20).fill(old));
  await study(learner, '2027-01-11T12:00Z', { right: false }, Array(5).fill(weak));
  const { sections } = await study(learner, '2027-01-12T12:00Z', {}, [
    weak,
    ...Array(190).fill(strong),
  ]);
  expect(sections.map(({ answered }) => answered)).toEqual([4, 6, 190, 0, 0]);
  expect(weakestSection(sections)).toMatchObject({ id: weak.sectionId, correct: 1 });

  await server.db
    .updateTable('sections')
    .set({ active: false })
    .where('id', '=', weak.sectionId)
    .execute();
  expect(weakestSection((await learner.get('/v1/home')).body.sections).id).toBe(strong.sectionId);
  expect((await learner.get('/v1/home?certId=no-such-exam')).status).toBe(404);
});
