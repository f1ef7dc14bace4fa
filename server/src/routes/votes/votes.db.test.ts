import { randomUUID } from 'node:crypto';
import { seededRandom } from '@certspar/core';
import { beforeAll, expect, it } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { operate } from '../../../test/operator';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';
import { gatherVotes, recordAnswers } from '../../../test/votes';

const server = suiteServer();
let operator;
beforeAll(async () => {
  operator = await server.learner({ role: 'operator' });
});

const vote = (learner, { id }, body) => learner.put(`/v1/questions/${id}/vote`, body);
const recordOf = async ({ id }) => (await operator.get(`/v1/operator/questions/${id}`)).body;
const runWeekly = async () =>
  (await operator.post('/v1/operator/jobs/weekly')).body.remove_voted_out.removed;

async function learnerWhoAnswered(questions, choice) {
  const learner = await server.learner();
  await recordAnswers(server.context, learner.id, questions, choice);
  return learner;
}

it('counts a vote once, and follows a change and a withdrawal', async () => {
  const [question] = await seedQuestions(server.db, CERT_ID, 1);
  const learner = await learnerWhoAnswered([question]);
  for (const [body, goodVotes, badVotes] of [
    [{ value: 'good' }, 1, 0],
    [{ value: 'good' }, 1, 0],
    [{ value: 'bad' }, 0, 1],
    [{ value: 'bad', reason: 'outdated' }, 0, 1],
    [{ value: null }, 0, 0],
    [{ value: null }, 0, 0],
  ]) {
    expect((await vote(learner, question, body)).body).toMatchObject({
      ...body,
      goodVotes,
      badVotes,
    });
  }
});

it('refuses a vote that is malformed, or on a question that was not answered', async () => {
  const [answered, unseen] = await seedQuestions(server.db, CERT_ID, 2);
  const learner = await learnerWhoAnswered([answered]);
  for (const [question, body, code] of [
    [unseen, { value: 'bad' }, 'not_answered'],
    [{ id: randomUUID() }, { value: 'bad' }, 'not_found'],
    [answered, {}, 'invalid_input'],
    [answered, { value: 'good', reason: 'unclear' }, 'invalid_input'],
  ]) {
    expect((await vote(learner, question, body)).body.error.code).toBe(code);
  }
  expect((await recordOf(unseen)).badVotes).toBe(0);
});

it('keeps tallies right while votes change and accounts are deleted, all at once', async () => {
  const questions = await seedQuestions(server.db, CERT_ID, 4);
  const learners = await Promise.all(
    Array.from({ length: 10 }, () => learnerWhoAnswered(questions)),
  );
  const random = seededRandom(1);
  const voteOnAll = (learner) =>
    [...questions, ...questions].map((question) =>
      vote(learner, question, { value: ['good', 'bad', null][Math.floor(random() * 3)] }),
    );
  await Promise.all(learners.flatMap(voteOnAll));
  const replies = await Promise.all(
    learners.flatMap((learner, index) => [
      ...voteOnAll(learner),
      ...(index % 2 ? [learner.delete('/v1/me')] : []),
      ...voteOnAll(learner),
    ]),
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);

  for (const question of questions) {
    const votes = await server.db
      .selectFrom('votes')
      .selectAll()
      .where('questionId', '=', question.id)
      .execute();
    expect(await recordOf(question)).toMatchObject({
      goodVotes: votes.filter(({ value }) => value === 'good').length,
      badVotes: votes.filter(({ value }) => value === 'bad').length,
    });
  }
});

it('removes what is voted out once, however often the job runs, and nothing else', async () => {
  const questions = await seedQuestions(server.db, 'aws-clf', 3);
  const tallies = [{ bad: 12, good: 3 }, { bad: 9 }, { bad: 10, good: 7 }];
  await Promise.all(questions.map((one, at) => gatherVotes(server.context, one, tallies[at])));

  expect((await Promise.all([runWeekly(), runWeekly()])).sort()).toEqual([0, 1]);
  expect((await operator.get('/v1/operator/removed-questions?certId=aws-clf')).body).toMatchObject({
    items: [{ id: questions[0].id, cause: 'votes', badVotes: 12, goodVotes: 3 }],
    nextCursor: null,
  });
});

it('removes a restored question again only on new votes', async () => {
  const [question] = await seedQuestions(server.db, 'aws-saa', 1);
  const critic = await learnerWhoAnswered([question]);
  await vote(critic, question, { value: 'bad', reason: 'unclear' });
  await gatherVotes(server.context, question, { bad: 9 });
  expect((await operate(server, 'jobs', 'weekly')).out).toMatch(/remove_voted_out +{"removed":1}/);
  expect((await operate(server, 'questions', 'show', question.id)).out).toMatch(
    /removed \(votes\)\n.*0 Good, 10 Bad\n.*none given 9, unclear 1\n[^]*\* +10 +Right/,
  );

  await operate(server, 'questions', 'restore', question.id);
  expect((await vote(critic, question, { value: 'bad' })).body.badVotes).toBe(0);
  expect((await vote(critic, question, { value: null })).body.badVotes).toBe(0);
  expect(await runWeekly()).toBe(0);
  expect(await recordOf(question)).toMatchObject({ status: 'active', removal: null });

  await gatherVotes(server.context, question, { bad: 10 });
  expect(await runWeekly()).toBe(1);
});

it('suspects a key when most learners first give the same wrong choice', async () => {
  const questions = await seedQuestions(server.db, 'pmi-pmp', 4, {
    correctIndex: 0,
    choices: ['Right', 'Wrong 1', 'Wrong 2', 'Wrong 3'],
  });
  const [suspect, merelyHard, sound, barelySeen] = questions;
  for (const [question, choices] of [
    [suspect, [2, 2, 2, 0, 1, null]],
    [merelyHard, [1, 1, 1, 2, 3, 0]],
    [sound, [0, 0, 0, 0, 1]],
    [barelySeen, [3, 3]],
  ]) {
    for (const choice of choices) {
      const learner = await learnerWhoAnswered([question], choice);
      server.setNow(server.context.clock.now().getTime() + 1_000);
      await recordAnswers(server.context, learner.id, [question]);
    }
  }
  expect((await operator.get('/v1/operator/suspect-keys')).body.items).toMatchObject([
    { id: suspect.id, key: 'Right', favourite: 'Wrong 2', favouredBy: 3, learners: 5 },
  ]);
  const { out } = await operate(server, 'questions', 'suspects', 'pmi-pmp', '--min-learners', '2');
  expect(out).toMatch(/Wrong 3 \(by 2 of 2 learners\)[^]*Suspect keys: 2/);

  const latecomer = await learnerWhoAnswered([suspect]);
  expect((await operator.get('/v1/operator/suspect-keys')).body.items).toEqual([]);
  await latecomer.delete('/v1/me');
  expect((await operator.get('/v1/operator/suspect-keys')).body.items).toHaveLength(1);

  await operate(server, 'questions', 'remove', suspect.id);
  expect((await operator.get('/v1/operator/suspect-keys')).body.items).toEqual([]);
  expect((await operate(server, 'questions', 'removed', 'pmi-pmp')).out).toContain(suspect.stem);
});
