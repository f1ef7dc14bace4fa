import { sql } from 'kysely';
import type { Db } from '../connection';

interface JobOptions {
  /** A waiting job with the same key is replaced instead of doubled. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
  /** Lower runs sooner. */
  priority?: number;
}

/** Queues a job. Inside a transaction, it runs only if that commits. */
export async function enqueueJob(db: Db, name: string, payload: object, options: JobOptions = {}) {
  const { key = null, runAt = null, maxAttempts = 10, priority = 0 } = options;
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${key}, run_at => ${runAt},
      max_attempts => ${maxAttempts}, priority => ${priority}
    )`.execute(db);
}
