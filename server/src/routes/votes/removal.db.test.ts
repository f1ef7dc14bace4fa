import { expect, it, vi } from 'vitest';
import { attemptAt } from '../../../test/practice';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';
import { gatherVotes } from '../../../test/votes';

const server = suiteServer();
const [FIRST_DAY, NEXT_DAY] = ['2031-03-04T09:00:00Z', '2031-03-05T09:00:00Z'];

/** Waits out the attempt to refill a bank that has become too small. */
const practise = (learner) =>
  vi.waitUntil(
    async () => {
      const request = { certId: learner.targetCertId, mode: 'practice' };
      const { status, body } = await learner.post('/v1/practice-sessions', request);
      return status === 200 && body;
    },
    { timeout: 20_000 },
  );

async function byVotes(operator, question) {
  await gatherVotes(server.context, question, { bad: 12, good: 3 });
  await operator.post('/v1/operator/jobs/weekly');
}

const byAnOperator = (operator, { id }) =>
  operator.patch(`/v1/operator/questions/${id}`, { status: 'removed' });

async function withItsSection(operator, { certId, sectionName }) {
  const path = `/v1/operator/certifications/${certId}`;
  const { sections } = (await operator.get(path)).body;
  await operator.patch(path, { sections: sections.filter(({ name }) => name !== sectionName) });
}

it.each([
  ['by votes', 'aws-clf', byVotes],
  ['by an operator', 'aws-saa', byAnOperator],
  ['with its section', 'aws-dva', withItsSection],
])('serves a question nowhere once it is removed %s', async (_, certId, remove) => {
  server.setNow(FIRST_DAY);
  await seedQuestions(server.db, certId, 10);
  const newLearner = () => server.learner({ targetCertId: certId });
  const [midSet, reviewer] = [await newLearner(), await newLearner()];
  const set = await practise(midSet);
  const question = set.questions[3];
  const attempts = [attemptAt(FIRST_DAY, question, { right: false })];
  await reviewer.post('/v1/attempts', { attempts });
  server.setNow(NEXT_DAY);

  async function placesServing() {
    const places = {
      openSet: await practise(midSet),
      newSet: await practise(await newLearner()),
      review: (await reviewer.get('/v1/review')).body,
      offlinePack: (await reviewer.post('/v1/offline-packs', { certId })).body,
    };
    return Object.keys(places).filter((name) => JSON.stringify(places[name]).includes(question.id));
  }

  expect(await placesServing()).toEqual(['openSet', 'newSet', 'review', 'offlinePack']);
  await remove(await server.learner({ role: 'operator' }), question);
  expect(await placesServing()).toEqual([]);
  expect((await practise(midSet)).id).toBe(set.id);
  expect((await reviewer.get('/v1/home')).body.reviewsDue).toBe(0);
});
