import { sql } from 'kysely';
import type { Db } from './connection';

// Network faults, then PostgreSQL's codes for a broken connection, no resources, a shutdown or a
// statement out of time, a transaction left idle, a standby, an outdated plan and a deadlock.
const OUTAGE_CODE =
  /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_)|08(?!P)|53|57|25P03|25006|0A000|40P01)/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Client .* not queryable)/;

/** True when a query failed for want of the database, so the same call may work later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export async function pingDatabase(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
}
