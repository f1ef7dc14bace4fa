import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { operate } from '../../test/operator';
import { suiteServer } from '../../test/testServer';
import { enqueueJob } from '../db/queries/operations/jobs';
import { startJobRunner } from '../jobs/runner';

const server = suiteServer();

it('gives help without a database, and fails plainly on a wrong command line', async () => {
  const nowhere = { databaseUrl: 'not an address' };
  const printed = (stream, code, text) => ({ code, [stream]: expect.stringContaining(text) });
  for (const [args, result] of [
    [['--help'], printed('out', 0, 'catalog')],
    [['catalog', 'lits'], printed('err', 1, 'Did you mean list?')],
    [['questions', 'show', '7'], printed('err', 1, 'not a valid id')],
    [['catalog', 'import', 'missing.csv'], printed('err', 1, 'missing.csv')],
    [['roles', 'list'], printed('err', 1, 'DATABASE_URL: must look like')],
  ]) {
    expect(await operate(nowhere, ...args)).toMatchObject(result);
  }
});

it('runs as a program with no setting but the database in .env, and exits with its result', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'certspar-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  writeFileSync(join(cwd, '.env'), `DATABASE_URL=${server.databaseUrl}`);
  const tsx = createRequire(import.meta.url).resolve('tsx');
  const args = ['--import', tsx, `${import.meta.dirname}/main.ts`, 'catalog', 'show', 'none'];
  // Without the file, it would look for a server in an empty folder.
  const env = { PGHOST: cwd, PGPASSWORD: process.env.PGPASSWORD };
  expect(spawnSync(process.execPath, args, { cwd, env, encoding: 'utf8' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'That certification was not found.\n',
  });
});

it('grants and revokes the role by address, with effect at once', async () => {
  const { email, get, put } = await server.learner({ displayName: 'Kim\u001b[2J' });
  await operate(server, 'roles', 'grant', email.toUpperCase());
  expect((await get('/v1/operator/roles')).body.items).toMatchObject([{ email }]);
  expect((await operate(server, 'roles', 'list')).out).toContain(`${email}  Kim\\u001b[2J`);
  const stranger = { email: 'nobody@certspar.test', role: 'operator' };
  expect((await put('/v1/operator/roles', stranger)).status).toBe(404);

  await operate(server, 'roles', 'revoke', email);
  expect((await get('/v1/operator/roles')).status).toBe(403);
});

it('lists a job that failed, and runs it again', async () => {
  const operator = await server.learner({ role: 'operator' });
  const failed = async () => (await operator.get('/v1/operator/jobs/failed')).body.items;
  let runs = 0;
  async function run() {
    if (++runs === 1) throw new Error('Out of tea');
  }
  onTestFinished(await startJobRunner(server.context, [{ name: 'brew', run }]));
  await enqueueJob(server.db, 'brew', {}, { maxAttempts: 1 });
  await expect.poll(failed).toMatchObject([{ name: 'brew', nextTryAt: null }]);
  expect((await operate(server, 'jobs', 'failed')).out).toMatch(/brew +1 +given up +Out of tea/);

  const [{ id }] = await failed();
  await operate(server, 'jobs', 'retry', String(id));
  await expect.poll(failed).toEqual([]);
  expect(runs).toBe(2);
  expect((await operator.post(`/v1/operator/jobs/${id}/retry`)).status).toBe(404);
});
