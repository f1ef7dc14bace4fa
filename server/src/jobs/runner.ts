import { DAY_MS } from '@certspar/core';
import { parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/connection';
import { workerLogger } from '../db/workerLogger';
import type { Job } from './job';

export interface JobRunner {
  stop(): Promise<void>;
}

const TIMETABLES = {
  // A Monday that passed while every instance was down is made up at the next start.
  weekly: { match: '0 0 * * 1', options: { backfillPeriod: 7 * DAY_MS } },
  hourly: { match: '0 * * * *', options: { backfillPeriod: 0, maxAttempts: 3 } },
  minutely: { match: '* * * * *', options: { backfillPeriod: 0, maxAttempts: 1 } },
};

// The queue only hands jobs out; their own queries use the server's pool.
const QUEUE_CONNECTIONS = 3;

export async function startJobRunner(context: Context, jobs: Job[]): Promise<JobRunner> {
  const { settings, log } = context;
  const pgPool = createPool(settings.DATABASE_URL, log, QUEUE_CONNECTIONS);
  const runner = await run({
    pgPool,
    concurrency: settings.JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: workerLogger(log),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload: unknown) => {
          await job.run(context, payload);
        },
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, ...TIMETABLES[schedule] } : [],
      ),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
