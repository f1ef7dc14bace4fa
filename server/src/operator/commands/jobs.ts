import { jobIdSchema } from '@certspar/core';
import { runWeeklyJobs } from '../../jobs/job';
import { listFailedJobs, retryJob } from '../../services/operations/failedJobs';
import { parsedBy, type Commands } from '../tools';

export const jobCommands: Commands = (program, { withData, print, printTable }) => {
  const jobs = program.command('jobs').description('watch and start background work');

  jobs
    .command('failed')
    .description('list jobs whose last try failed, the latest first')
    .action(async () => {
      const { items } = await withData(listFailedJobs);
      printTable(items, {
        Id: ({ id }) => id,
        Job: ({ name }) => name,
        Tries: ({ attempts }) => attempts,
        'Next try': ({ nextTryAt }) => (nextTryAt ? new Date(nextTryAt) : 'given up'),
        Error: ({ error }) => error,
      });
    });

  jobs
    .command('retry')
    .description('queue a failed job again')
    .argument('<id>', 'as `jobs failed` lists it', parsedBy(jobIdSchema))
    .action(async (id: number) => {
      await withData((context) => retryJob(context, id));
      print(`Job ${id} is queued. A running server will take it up.`);
    });

  jobs
    .command('weekly')
    .description("run Monday's jobs now; running them twice does no harm")
    .action(async () => {
      // The features bring the whole server with them, which no other command should wait for.
      const { FEATURES } = await import('../../features');
      const reports = await withData((context) => runWeeklyJobs(context, FEATURES));
      printTable(Object.entries(reports), {
        Job: ([name]) => name,
        Result: ([, report]) => JSON.stringify(report),
      });
    });
};
