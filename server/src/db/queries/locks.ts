import { sql } from 'kysely';
import type { Db } from '../connection';

/** Makes transactions that name the same thing take turns, across instances. */
export async function takeTurn(transaction: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}

/** A transaction that begins by taking its turn. */
export function inTurn<Result>(db: Db, name: string, work: (transaction: Db) => Promise<Result>) {
  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, name);
    return work(transaction);
  });
}
