import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Each name costs memory on every connection, so one-off bulk statements stay unnamed.
const MOST_STATEMENTS = 500;
const MOST_PARAMETERS = 32;

/** Names each distinct statement, so that PostgreSQL plans it once a connection, not once a call. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, parameterCount: number): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS && parameterCount <= MOST_PARAMETERS) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // Text without parameters may hold several statements, which cannot be prepared.
      const query = (text: string, values: unknown[]) =>
        values.length === 0
          ? client.query(text)
          : client.query({ name: nameOf(text, values.length), text, values });
      // The type also has a form of `query` for cursors, which nothing here opens.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
