import { failedJobSchema, jobIdSchema } from '@certspar/core';
import { z } from 'zod';
import type { Routes } from '../../http/createApi';
import { runWeeklyJobs, type Job } from '../../jobs/job';
import { listFailedJobs, retryJob } from '../../services/operations/failedJobs';

export function operatorJobRoutes(features: { jobs?: Job[] }[]): Routes {
  return (api, context) => {
    const config = { access: 'operator' } as const;

    api.get(
      '/v1/operator/jobs/failed',
      {
        config,
        schema: {
          summary: 'Jobs whose last try failed, the latest first',
          response: { 200: z.object({ items: z.array(failedJobSchema) }) },
        },
      },
      () => listFailedJobs(context),
    );

    api.post(
      '/v1/operator/jobs/:id/retry',
      {
        config,
        schema: { summary: 'Queue a failed job again', params: z.object({ id: jobIdSchema }) },
      },
      async ({ params }, reply) => {
        await retryJob(context, params.id);
        return reply.status(204).send();
      },
    );

    api.post(
      '/v1/operator/jobs/weekly',
      {
        config,
        schema: {
          summary: 'Run the weekly jobs now, and get what each reports',
          response: { 200: z.record(z.string(), z.unknown()) },
        },
      },
      () => runWeeklyJobs(context, features),
    );
  };
}
