import { sql } from 'kysely';
import type { Db } from '../connection';

/** Makes transactions that name the same thing take turns, across instances. */
export async function takeTurn(transaction: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
