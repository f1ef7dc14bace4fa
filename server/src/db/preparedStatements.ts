import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Each name costs memory on every connection, so one-off bulk statements stay unnamed.
const MOST_STATEMENTS = 500;
const MOST_PARAMETERS = 32;

// These would repeat on the same connection for good: a newer release has changed a table under a
// prepared statement, or a failover has left it on a server that only reads.
const SPOILING_CODES = ['0A000', '25006'];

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
      let isSpoilt = false;
      function noteFailure(error: pg.DatabaseError): never {
        isSpoilt ||= SPOILING_CODES.includes(error.code ?? '');
        throw error;
      }
      function query(text: string, values: unknown[]) {
        // Text without parameters may hold several statements, which cannot be prepared.
        const name = values.length > 0 ? nameOf(text, values.length) : undefined;
        return client.query({ name, text, values }).catch(noteFailure);
      }
      // The type also has a form of `query` for cursors, which nothing here opens.
      return { query, release: () => client.release(isSpoilt) } as unknown as PostgresPoolClient;
    },
  };
}
