import type { DataContext } from '../../context';
import { findFailedJobs, requeueFailedJob } from '../../db/queries/failedJobs';
import { notFound } from '../../errors';

const MOST_LISTED = 200;

export async function listFailedJobs({ db }: DataContext) {
  return { items: await findFailedJobs(db, MOST_LISTED) };
}

export async function retryJob({ db }: DataContext, id: number): Promise<void> {
  if (!(await requeueFailedJob(db, id))) throw notFound('failed job');
}
