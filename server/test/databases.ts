import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { checkDatabase, localDatabaseUrl } from '../src/db/address';
import { SetupError } from '../src/errors';

function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs a statement on the server that `url` points at, from its maintenance database. */
async function administer(url: string, statement: string): Promise<void> {
  const connectionString = withDatabaseName(url, 'postgres');
  await checkDatabase(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const quotedName = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const ALREADY_THERE = ['42P04', '23505'];
const NOT_ALLOWED = '42501';

export async function createDatabase(url: string): Promise<void> {
  try {
    await administer(url, `create database ${quotedName(url)} template template0 encoding 'UTF8'`);
  } catch (error) {
    const { code = '' } = error as pg.DatabaseError;
    if (code === NOT_ALLOWED) {
      throw new SetupError(
        'This PostgreSQL user may not create databases. Give it CREATEDB, or set DATABASE_URL to one that has it.',
      );
    }
    if (!ALREADY_THERE.includes(code)) throw error;
  }
}

async function dropDatabase(url: string, triesLeft = 50): Promise<void> {
  try {
    await administer(url, `drop database ${quotedName(url)} with (force)`);
  } catch (error) {
    // Only a superuser may force out an autovacuum worker, which soon leaves by itself.
    if ((error as pg.DatabaseError).code !== NOT_ALLOWED || triesLeft === 0) throw error;
    await sleep(500);
    await dropDatabase(url, triesLeft - 1);
  }
}

/** An empty database of its own, beside the one in DATABASE_URL. */
export async function createScratchDatabase() {
  const name = `certspar_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(process.env.DATABASE_URL || localDatabaseUrl(name), name);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
