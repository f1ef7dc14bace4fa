import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { SetupError } from '../errors';
import { MIGRATIONS_FOLDER } from '../paths';
import { createPool, type Db } from './connection';
import { settleRestoredMessages } from './queries/community/messageChanges';
import { workerLogger } from './workerLogger';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(
    files.map((file): [string, Migration] => [
      file,
      {
        async up(db) {
          await sql.raw(await readFile(new URL(file, MIGRATIONS_FOLDER), 'utf8')).execute(db);
        },
      },
    ]),
  );
}

/** Applies the job queue's migrations and ours. Instances that start together take turns. */
export async function migrate(url: string, log: Logger): Promise<void> {
  // Connections of its own, since a migration may take as long as it needs.
  const pgPool = createPool({ url, log }, 2);
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool: pgPool }) });
  const turn = await pgPool.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool, logger: workerLogger(log) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
    await settleRestoredMessages(db);
  } catch (cause) {
    throw new SetupError(
      `Cannot bring the database up to date (${(cause as Error).message}). Check that the user in DATABASE_URL owns it, and that no newer release has used it.`,
      { cause },
    );
  } finally {
    turn.release();
    await pgPool.end();
  }
}
