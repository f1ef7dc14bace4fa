import { existsSync } from 'node:fs';
import { SetupError } from '../errors';
import { clientConfig, DatabaseClient } from './client';

/** The database that a checkout uses until DATABASE_URL names another. */
export const LOCAL_DATABASE_NAME = 'certspar_dev';

export const NO_SUCH_DATABASE = '3D000';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The address that `psql NAME` would use: the PG variables, or else the local socket. */
export function localDatabaseUrl(name: string): string {
  const { PGHOST, PGPORT: port = '5432' } = process.env;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(PGHOST ?? socketFolder ?? 'localhost');
  return `postgres://${host}:${port}/${name}`;
}

/** Turns an unreachable server or a refused login into a message that says what to set. */
export async function checkDatabase(url: string): Promise<void> {
  try {
    const client = new DatabaseClient(clientConfig({ url }));
    await client.connect().finally(() => client.end());
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const remedy = code === NO_SUCH_DATABASE ? 'Create it with createdb' : 'Start it';
    throw new SetupError(
      `Cannot connect to PostgreSQL (${message || code}). ${remedy}, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
      { cause },
    );
  }
}
