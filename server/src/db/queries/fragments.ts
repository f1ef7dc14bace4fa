import { sql, type RawBuilder } from 'kysely';

/** Sorts before every other id, so it completes a cursor that points at no row. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** A subquery hides the list's length, or PostgreSQL would plan the statement anew for each list. */
export const opaqueList = (ids: readonly string[]) =>
  sql`(select ${[...new Set(ids)]}::uuid[])::uuid[]`;

/** A moment as the API writes it. */
export const asInstant = (column: RawBuilder<unknown>) =>
  sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Zero while the certification has no questions. */
export const bankVersionOf = (certId: string) =>
  sql<number>`coalesce((select version from banks where cert_id = ${certId}), 0)`;

/**
 * A list as a table named `given`, in one parameter. `columns` defines the fields to take, and
 * `ordinality` keeps the order. The planner expects 100 rows however few there are, so other tables
 * are best reached from it by lateral look-ups, which it cannot turn into scans.
 */
export const givenRows = (rows: readonly object[], columns: string) =>
  sql`rows from (json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(columns)}))
      with ordinality given`;
