import { sql, type RawBuilder } from 'kysely';

/** The rows that follow a numbered place in a list, or its first rows. */
export interface Slice {
  cursor?: number;
  limit: number;
}

/**
 * Ends a query: its last condition, order and limit. The limit is a literal, since PostgreSQL
 * keeps planning a statement afresh while it cannot tell how few rows are wanted.
 */
export const newestFirst = (column: RawBuilder<unknown>, { cursor, limit }: Slice) => sql`
  ${column} < ${cursor ?? Number.MAX_SAFE_INTEGER}::bigint
  order by ${column} desc limit ${sql.lit(limit)}`;
