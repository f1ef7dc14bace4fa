import { expect, it } from 'vitest';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();

it('saves what onboarding asks for', async () => {
  server.setNow('2027-01-08T20:00:00Z');
  const learner = await server.learner({ targetCertId: null });
  const change = {
    displayName: 'Mika',
    targetCertId: 'cisco-ccna',
    examDate: '2027-01-09',
    reminderTime: '07:30',
    timezone: 'Asia/Tokyo',
  };
  await learner.patch('/v1/me', change);
  expect((await learner.get('/v1/me')).body).toMatchObject(change);
});

it("judges the exam date by the learner's own day", async () => {
  server.setNow('2027-01-08T20:00:00Z');
  const choose = async (timezone) =>
    (await server.learner({ timezone })).patch('/v1/me', { examDate: '2027-01-08' });
  expect((await choose('America/New_York')).status).toBe(200);
  expect((await choose('Asia/Tokyo')).body.error.message).toMatch('Choose today or a later day');
});

it.each([
  [{ plan: 'standard' }, 400],
  [{ role: 'operator' }, 400],
  [{ displayName: '\u200b\u3164' }, 400],
  [{ displayName: 'deleted  USER' }, 400],
  [{ timezone: 'Mars/Olympus' }, 400],
  [{ reminderTime: '24:00' }, 400],
  [{ targetCertId: 'no-such-exam' }, 404],
  [{}, 200],
])('answers %j with %i and changes nothing', async (change, status) => {
  const learner = await server.learner();
  const before = await learner.get('/v1/me');
  expect((await learner.patch('/v1/me', change)).status).toBe(status);
  expect((await learner.get('/v1/me')).body).toEqual(before.body);
});

it('shows Free as soon as the paid time is over', async () => {
  const learner = await server.learner({ plan: 'lite', planEndsAt: new Date('2027-02-01') });
  server.setNow('2027-01-31T23:59:00Z');
  expect((await learner.get('/v1/me')).body.plan).toBe('lite');
  server.setNow('2027-02-01T00:00:00Z');
  expect((await learner.get('/v1/me')).body.plan).toBe('free');
});

it('shows no streak once it is lost', async () => {
  const learner = await server.learner({ streak: 5, lastStudyDate: '2027-01-10' });
  server.setNow('2027-01-12T12:00:00Z');
  expect((await learner.get('/v1/me')).body.streak).toBe(5);
  server.setNow('2027-01-13T12:00:00Z');
  expect((await learner.get('/v1/me')).body.streak).toBe(0);
});
