import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll } from 'vitest';
import { insertIdentity } from '../../src/db/queries/accounts/users';
import { commentOn, dmWith, flatImage, groupOf, publish, report, say } from '../community';
import { CERT_ID as certId } from '../learners';
import { startModelServer } from '../modelServer';
import { attemptAt } from '../practice';
import { seedQuestions } from '../questions';
import { playRanked } from '../seasons';
import { startTestServer } from '../testServer';

const NOW = '2027-01-12T12:00:00Z';
export const PHOTO = await flatImage(8, 8).png().toBuffer();

/** All that the veteran types holds "Vesper", and what only they or a friend may read, "vesper-only". */
export const VETERAN = { displayName: 'Vesper', email: 'vesper-only@certspar.test' };

const LITE = {
  plan: 'lite',
  interval: 'month',
  isTrial: false,
  renewal: 'automatic',
  periodEndsAt: '2027-02-12T12:00:00.000Z',
};
/** A store at which every account's receipt is its id. */
const billingVerifier = {
  verify: async (userId) => ({ userId, subscription: LITE }),
  cancel: async () => {},
};

async function until(look) {
  for (let seen; ; await sleep(50)) if ((seen = await look())) return seen;
}

async function study(learner) {
  const set = (await learner.post('/v1/practice-sessions', { certId, mode: 'practice' })).body;
  const [question] = set.questions;
  const attempts = set.questions.map((one) =>
    attemptAt(NOW, one, { sessionId: set.id, right: one !== question }),
  );
  await learner.post('/v1/attempts', { attempts });
  await learner.post('/v1/offline-packs', { certId });
  await learner.put(`/v1/questions/${question.id}/vote`, { value: 'good' });
  await learner.post(`/v1/questions/${question.id}/thread`, { text: 'A vesper-only doubt' });

  const read = async (part) => (await learner.get(`/v1/certifications/${certId}/${part}`)).body;
  const term = await until(async () => (await read('glossary')).items[0]);
  const marks = [{ termId: term.id, known: false, mode: 'deck', answeredAt: NOW }];
  await learner.post('/v1/flashcard-marks', { marks });
  await until(async () => (await read('diagnosis')).diagnosis);
  return { set, question, attempts, marks };
}

async function socialise(learner, friend, pest) {
  await learner.put('/v1/me/avatar', PHOTO);
  const post = await publish(learner, 'A post by Vesper', PHOTO);
  const friendsPost = await publish(friend, 'A post by a friend');
  await commentOn(friend, post);
  const comment = await commentOn(learner, friendsPost, 'A comment by Vesper');
  await learner.put(`/v1/posts/${friendsPost.id}/like`);
  await report(learner, 'post', friendsPost);
  await report(friend, 'post', post);

  const dm = await dmWith(learner, friend.id);
  const { message } = await say(learner.socket, dm, 'A vesper-only message');
  await say(friend.socket, dm, 'A reply');
  await say(learner.socket, await groupOf(learner), 'Hello from Vesper');
  await learner.put(`/v1/conversations/${dm.id}/read`, { position: 2 });
  await learner.put(`/v1/blocks/${pest.id}`);
  await pest.put(`/v1/blocks/${learner.id}`);
  return { post, comment, dm, message, upload: (await learner.post('/v1/images', PHOTO)).body };
}

/** Two ranked wins by forfeit, one from each side, after which the friend waits for a rematch. */
async function battle(learner, friend) {
  let battleId;
  for (const players of [
    [learner, friend],
    [friend, learner],
  ]) {
    for (const { socket } of players)
      await socket.emitWithAck('queue:join', { certId, ranked: true });
    ({ battleId } = await friend.socket.next('battle:start'));
    await friend.socket.emitWithAck('battle:leave', { battleId });
  }
  await learner.socket.emitWithAck('queue:join', { certId });
  await friend.socket.emitWithAck('battle:rematch', { battleId });
  return { battleId, challenge: (await learner.post('/v1/challenges', { certId })).body };
}

/** A server with every part, on which one learner has used every feature. */
export async function startWithVeteran(parts = {}) {
  const model = await startModelServer();
  model.script.suggestions = () => ({ suggestions: [] });
  const env = { BANK_TARGET: '12', BANK_LIMIT: '12', AI_DAILY_CALLS: '40' };
  const server = await startTestServer({ env, model: model.connect(), billingVerifier, ...parts });
  server.setNow(NOW);
  await seedQuestions(server.db, certId, 12);
  const [veteran, friend] = [await server.learner(VETERAN), await server.learner()];
  for (const learner of [veteran, friend]) learner.socket = await learner.connect();

  await server.guest.post('/v1/auth/codes', VETERAN);
  await server.guest.post('/v1/auth/sessions', {
    ...VETERAN,
    code: server.mailbox.codeFor(VETERAN.email),
  });
  await insertIdentity(server.db, { issuer: 'test', subject: 'vesper-only', userId: veteran.id });
  await veteran.post('/v1/membership/receipts', { receipt: veteran.id });
  await playRanked(server.context, [veteran, friend], { startedAt: new Date('2027-01-05') });
  const owned = {
    userId: veteran.id,
    ...(await study(veteran)),
    ...(await socialise(veteran, friend, await server.learner())),
    ...(await battle(veteran, friend)),
  };
  return { ...server, veteran, friend, owned, close: () => server.close().finally(model.close) };
}

/** One such server for a whole file. The object is filled in before its first test. */
export function suiteWithVeteran(parts = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startWithVeteran(parts)));
  afterAll(() => server.close?.());
  return server;
}
