import type { FailedJob } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

/** Jobs whose last try failed, the latest first. A job that succeeds leaves the queue. */
export async function findFailedJobs(db: Db, limit: number): Promise<FailedJob[]> {
  const { rows } = await sql<Omit<FailedJob, 'nextTryAt'> & { nextTryAt: Date | null }>`
    select id, task_identifier as name, attempts, last_error as error,
           case when attempts < max_attempts then run_at end as next_try_at
    from graphile_worker.jobs
    where last_error is not null
    order by id desc
    limit ${limit}`.execute(db);
  return rows.map((job) => ({ ...job, nextTryAt: job.nextTryAt?.toISOString() ?? null }));
}

/** False when there is no such failed job, or it is running right now. */
export async function requeueFailedJob(db: Db, id: number): Promise<boolean> {
  const { rows } = await sql`
    select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where id = ${id} and last_error is not null),
      run_at => now(), attempts => 0
    )`.execute(db);
  return rows.length > 0;
}
