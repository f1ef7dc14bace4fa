import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { MIGRATIONS_FOLDER } from '../paths';
import { createPool, type Db } from './connection';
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
export async function migrate(db: Db, url: string, log: Logger): Promise<void> {
  const pgPool = createPool(url, log, 2);
  const turn = await pgPool.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool, logger: workerLogger(log) });
    const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    turn.release();
    await pgPool.end();
  }
}
