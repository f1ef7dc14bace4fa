import type { DataContext } from '../../context';
import { findFailedJobs, requeueFailedJob } from '../../db/queries/operations/failedJobs';
import { unlockJobsOf } from '../../db/queries/operations/jobs';
import { notFound } from '../../errors';

const MOST_LISTED = 200;

export async function listFailedJobs({ db }: DataContext) {
  return { items: await findFailedJobs(db, MOST_LISTED) };
}

export async function retryJob({ db }: DataContext, id: number): Promise<void> {
  if (!(await requeueFailedJob(db, id))) throw notFound('failed job');
}

/** Left alone, the jobs of a worker that has stopped would stay locked for four hours. */
export const releaseJobsOf = ({ db }: DataContext, workerId: string) => unlockJobsOf(db, workerId);
