import type { Db } from '@certspar/server/db/connection';
import { inTurn } from '@certspar/server/db/queries/locks';
import { sql } from 'kysely';

/** Stand-ins keep their state in a schema of their own, which no migration knows of. */
export function createDevTable(db: Db, name: string, columns: string): Promise<void> {
  return inTurn(db, 'dev tables', async (transaction) => {
    await sql`create schema if not exists dev;
              create table if not exists ${sql.id('dev', name)} (${sql.raw(columns)})`.execute(
      transaction,
    );
  });
}
