import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { DatabaseClient } from '../../src/db/client';
import { startBattle } from '../battles';
import { createClient } from '../client';
import { publish, say } from '../community';
import { createScratchDatabase } from '../databases';
import { CERT_ID as certId } from '../learners';
import { attemptAt } from '../practice';
import { startTestServer } from '../testServer';
import { VETERAN } from './veteran';

const DUMPS = new URL('dumps/', import.meta.url);
const NEXT_DAY = '2027-01-13T12:00:00Z';

async function restore(file) {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const client = new DatabaseClient({ connectionString: database.url });
  await client.connect();
  await client.query(readFileSync(new URL(file, DUMPS), 'utf8')).finally(() => client.end());
  const server = await startTestServer({ env: { DATABASE_URL: database.url } });
  onTestFinished(server.close);
  server.setNow(NEXT_DAY);
  return server;
}

// A released dump is never edited. When this fails, add a migration.
it.each(readdirSync(DUMPS))('opens the dump %s, and carries on from it', async (file) => {
  const server = await restore(file);
  const { email } = VETERAN;
  await server.guest.post('/v1/auth/codes', { email });
  const code = server.mailbox.codeFor(email);
  const { user, accessToken } = (await server.guest.post('/v1/auth/sessions', { email, code }))
    .body;
  const learner = createClient(server.url, accessToken);
  const read = async (path) => (await learner.get(`/v1/${path}`)).body;
  const ofExam = (part) => read(`certifications/${certId}/${part}`);

  expect(user).toMatchObject({ ...VETERAN, plan: 'lite' });
  expect((await learner.get(user.avatarUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect(await read('home')).toMatchObject({ streak: 1, usage: { practiceQuestions: 10 } });
  const [{ question }] = (await read('review')).items;
  expect(await read(`questions/${question.id}`)).toMatchObject({ vote: 'good', goodVotes: 1 });
  expect((await read(`questions/${question.id}/thread`)).items).toHaveLength(1);
  expect((await read('battles')).items).toMatchObject(Array(2).fill({ winnerId: user.id }));
  expect((await ofExam('rankings')).me).toMatchObject({ rank: 1, rating: 1531 });
  expect((await ofExam('flashcards')).items).toMatchObject([{ known: false }]);
  expect((await ofExam('diagnosis')).diagnosis.suggestions).toHaveLength(3);

  const attempts = [attemptAt(NEXT_DAY, question, { mode: 'review' })];
  const { overview } = (await learner.post('/v1/attempts', { attempts })).body;
  expect(overview).toMatchObject({ streak: 2, reviewsDue: 0 });
  await publish(learner, 'Still here');
  expect((await read('posts')).items).toMatchObject([
    { text: 'Still here' },
    { likes: 1 },
    { comments: 1 },
  ]);
  const unreached = sql`select from messages where changed_in > pg_current_xact_id()`;
  expect((await unreached.execute(server.db)).rows).toEqual([]);
  const [, dm] = (await read('conversations')).items;
  expect((await say(await learner.connect(), dm, 'Again')).message.position).toBe(3);
  expect(await startBattle(server, { certId })).toHaveLength(2);
});
