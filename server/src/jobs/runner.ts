import { EventEmitter } from 'node:events';
import { DAY_MS } from '@certspar/core';
import { parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { logFailure, repeatUntilClosing } from '../common/upkeep';
import { databaseAccessOf, type Context } from '../context';
import { connectDatabase, createPool, type Db } from '../db/connection';
import { namesDeletedUser } from '../db/deletedUser';
import { workerLogger } from '../db/workerLogger';
import { releaseJobsOf } from '../services/operations/failedJobs';
import type { Job } from './job';

const TIMETABLES = {
  // A Monday that passed while every instance was down is made up at the next start.
  weekly: { match: '0 0 * * 1', options: { backfillPeriod: 7 * DAY_MS } },
  hourly: { match: '0 * * * *', options: { backfillPeriod: 0, maxAttempts: 3 } },
  minutely: { match: '* * * * *', options: { backfillPeriod: 0, maxAttempts: 1 } },
};

// The queue only hands jobs out; their own queries use other pools.
const QUEUE_CONNECTIONS = 3;
/** Scheduled jobs work through whole tables, and nobody is waiting for them. */
const SCHEDULED_LIMIT_MS = 15 * 60_000;
const RESTART_MS = 1_000;

function workOf(context: Context, jobs: Job[], patientDb: Db): RunnerOptions {
  const taskOf = (job: Job) => async (payload: unknown) => {
    try {
      await job.run(job.schedule ? { ...context, db: patientDb } : context, payload);
    } catch (error) {
      // Kept as a failure, the job would go on naming an account that has been erased.
      if (!namesDeletedUser(error)) throw error;
    }
  };
  return {
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, ...TIMETABLES[schedule] } : [],
      ),
    ),
  };
}

/** Works on the queue and the timetable, through any loss of the database. Returns its stop function. */
export async function startJobRunner(context: Context, jobs: Job[]): Promise<() => Promise<void>> {
  const { settings, log } = context;
  const concurrency = settings.JOB_CONCURRENCY;
  const access = databaseAccessOf(context);
  const pgPool = createPool(access, QUEUE_CONNECTIONS);
  const patientDb = connectDatabase({ ...access, limitMs: SCHEDULED_LIMIT_MS }, concurrency);
  const stopping = new AbortController();
  let lockHolder: string | undefined;

  /** Lasts until it is stopped, or cannot record how a job ended. */
  async function workShift(): Promise<void> {
    if (lockHolder) await releaseJobsOf(context, lockHolder);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (lockHolder = workerPool.id));
    const runner = await run({
      ...workOf(context, jobs, patientDb),
      pgPool,
      events,
      concurrency,
      noHandleSignals: true,
      logger: workerLogger(log),
      // Without batching, failing to record a job's end is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    // It refuses to be stopped when it is already stopping by itself.
    const stop = () => runner.stop().catch(() => {});
    if (stopping.signal.aborted) void stop();
    stopping.signal.onabort = stop;
    await runner.promise;
  }

  const lifetime = { log, closing: stopping.signal };
  const working = logFailure(lifetime, workShift()).then(() =>
    repeatUntilClosing(lifetime, RESTART_MS, workShift),
  );
  return async () => {
    stopping.abort();
    await working;
    await Promise.all([pgPool.end(), patientDb.destroy()]);
  };
}
