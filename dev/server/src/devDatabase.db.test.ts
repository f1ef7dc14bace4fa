import { suiteServer } from '@certspar/server/test/testServer';
import { expect, it } from 'vitest';
import { prepareDevDatabase } from './devDatabase';
import { SettableClock } from './settableClock';

const server = suiteServer();

it('refuses a database with accounts, unless a dev server has used it before', async () => {
  const prepare = () => prepareDevDatabase({ DATABASE_URL: server.databaseUrl });
  expect(await prepare()).toBe(server.databaseUrl);

  await server.learner();
  await expect(prepare()).rejects.toThrow('holds real accounts');

  await new SettableClock().follow(server.context);
  expect(await prepare()).toBe(server.databaseUrl);
});
