import { sql } from 'kysely';
import type { Db } from '../../connection';

interface JobOptions {
  /** A waiting job with the same key is replaced instead of doubled. */
  key?: string;
  /** The account that its payload names, with which it is erased. */
  userId?: string;
  maxAttempts?: number;
  /** Lower runs sooner. */
  priority?: number;
}

/** Queues a job. Inside a transaction, it runs only if that commits. */
export async function enqueueJob(db: Db, name: string, payload: object, options: JobOptions = {}) {
  const { key = null, userId, maxAttempts = 10, priority = 0 } = options;
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${key}, flags => ${userId ? [userId] : null},
      max_attempts => ${maxAttempts}, priority => ${priority}
    )`.execute(db);
}

/** A job that is running is left to find its account gone. */
export async function deleteJobsOf(db: Db, userId: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${userId})
    )`.execute(db);
}

/** Hands back the jobs that a worker was holding when it stopped. */
export async function unlockJobsOf(db: Db, workerId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[workerId]})`.execute(db);
}
