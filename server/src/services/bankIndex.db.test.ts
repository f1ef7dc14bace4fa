import { expect, it } from 'vitest';
import { CERT_ID } from '../../test/learners';
import { seedQuestions } from '../../test/questions';
import { suiteServer } from '../../test/testServer';
import { bankIndex } from './bankIndex';

const server = suiteServer();

it('is read again only when questions come or go', async () => {
  expect(await bankIndex(server.context, CERT_ID)).toEqual([]);
  const [[first]] = await Promise.all([2, 3].map((n) => seedQuestions(server.db, CERT_ID, n)));
  const entries = await bankIndex(server.context, CERT_ID);
  expect(entries).toHaveLength(5);

  const change = server.db.updateTable('questions').where('id', '=', first.id);
  await change.set({ goodVotes: 1 }).execute();
  expect(await bankIndex(server.context, CERT_ID)).toBe(entries);

  await change.set({ status: 'removed' }).execute();
  expect(await bankIndex(server.context, CERT_ID)).toHaveLength(4);
  expect(await server.db.selectFrom('banks').select('activeCount').execute()).toEqual([
    { activeCount: 4 },
  ]);
});
