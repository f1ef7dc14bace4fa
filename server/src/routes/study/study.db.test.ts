import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { CERT_ID as certId } from '../../../test/learners';
import { sendJson, startModelServer } from '../../../test/modelServer';
import { attemptAt } from '../../../test/practice';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';
import { insertNewTerms, searchTerms } from '../../db/queries/questions/glossary';
import { diagnose } from '../../services/study/diagnosis';

const NOON = '2027-01-12T12:00Z';
const model = await startModelServer();
const server = suiteServer({ model: model.connect() });

beforeEach(() => {
  model.reset();
  server.setNow(NOON);
});
afterAll(() => model.close());

describe('a diagnosis', () => {
  let sectionId;
  beforeAll(async () => {
    [{ sectionId }] = await seedQuestions(server.db, certId, 200);
  });

  const diagnosisOf = async (learner) =>
    (await learner.get(`/v1/certifications/${certId}/diagnosis`)).body.diagnosis;
  const textsOf = async (learner) =>
    (await diagnosisOf(learner)).suggestions.map(({ text }) => text);

  it("follows a finished set without holding it up, and takes the model's usable words", async () => {
    let reply;
    const awaited = new Promise((resolve) => (reply = resolve));
    model.script = { suggestions: () => awaited };
    const learner = await server.learner();
    const set = await learner.post('/v1/practice-sessions', { certId, mode: 'section', sectionId });
    expect(await diagnosisOf(learner)).toBeNull();
    const attempts = set.body.questions.map((question, at) =>
      attemptAt(NOON, question, { right: at < 3, mode: 'section', sessionId: set.body.id }),
    );
    await learner.post('/v1/attempts', { attempts });

    await expect
      .poll(() => diagnosisOf(learner))
      .toMatchObject({
        sectionAccuracy: { [sectionId]: 0.3 },
        weakestSectionId: sectionId,
        suggestions: [{ action: 'practice' }, { action: 'flashcards' }, { action: 'battle' }],
      });
    const plain = await textsOf(learner);
    reply([
      { action: 'battle', text: 'Race someone\nthrough the basics.' },
      { action: 'practice', text: 'long '.repeat(100) },
      { action: 'subscribe', text: 'Not one of the three.' },
    ]);
    await expect
      .poll(() => textsOf(learner))
      .toEqual([plain[0], plain[1], 'Race someone through the basics.']);
    expect(await diagnosisOf(await server.learner())).toBeNull();
  });

  it("keeps the rules' words when the model fails, and asks it at most 20 times a day", async () => {
    model.script = { suggestions: (_, response) => sendJson(response, {}, 400) };
    const learner = await server.learner();
    const run = () => diagnose(server.context, { userId: learner.id, certId });
    for (let set = 0; set < 22; set++) await run();
    expect(await textsOf(learner)).toHaveLength(3);
    expect(model.calls).toHaveLength(20);
    server.setNow('2027-01-13T12:00Z');
    await run();
    expect(model.calls).toHaveLength(21);
  });

  it('is not made for an account that has gone', async () => {
    await diagnose(server.context, { userId: randomUUID(), certId });
    expect(model.calls).toEqual([]);
  });
});

describe('a flashcard', () => {
  let term;
  beforeAll(async () => {
    await insertNewTerms(server.db, certId, [{ term: 'Salt', definition: 'Noise for a hash.' }]);
    [term] = await searchTerms(server.db, certId, 'salt');
  });

  const markAt = (moment, known, fields) => {
    const answeredAt = new Date(moment).toISOString();
    return { termId: term.id, known, mode: 'review', answeredAt, ...fields };
  };
  const send = (learner, ...marks) => learner.post('/v1/flashcard-marks', { marks });
  const cardsOf = async (learner, id = certId) =>
    (await learner.get(`/v1/certifications/${id}/flashcards`)).body.items;

  it('that is unknown is due on the next local day, for that learner and exam alone', async () => {
    const learner = await server.learner({ timezone: 'Asia/Tokyo' });
    await send(learner, markAt('2027-01-10T16:00Z', false, { mode: 'deck' }));
    expect(await cardsOf(learner)).toMatchObject([
      { ...term, known: false, step: { stage: 0, dueOn: '2027-01-12' } },
    ]);
    expect(await cardsOf(learner, 'cisco-ccna')).toEqual([]);
    expect(await cardsOf(await server.learner())).toEqual([]);
  });

  it('climbs once for days of offline marks, however often and in whatever order they come', async () => {
    const learner = await server.learner();
    const marks = [9, 7, 8].map((day) => markAt(`2027-01-0${day}T12:00Z`, day > 7));
    await Promise.all([send(learner, ...marks), send(learner, ...marks)]);
    expect(await cardsOf(learner)).toMatchObject([
      { known: true, step: { stage: 2, dueOn: '2027-01-12' } },
    ]);
  });

  it('is marked now if the mark claims the future, whatever else is in the batch', async () => {
    const learner = await server.learner();
    const stray = markAt(NOON, false, { termId: randomUUID() });
    const { body } = await send(learner, stray, markAt('2030-01-01T00:00Z', false));
    expect(body.items).toMatchObject([{ id: term.id, step: { dueOn: '2027-01-13' } }]);
  });
});
