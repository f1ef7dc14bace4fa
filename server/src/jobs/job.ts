import type { Context, DataContext } from '../context';

/** Work that a service queues. It may run twice, and is retried when it throws. */
interface QueuedJob {
  name: string;
  schedule?: undefined;
  run(context: Context, payload: unknown): Promise<unknown>;
}

/** Work on a UTC timetable. Weekly work runs on Monday at 00:00, and an operator can start it. */
type ScheduledJob =
  | { name: string; schedule: 'weekly'; run(context: DataContext): Promise<unknown> }
  | { name: string; schedule: 'hourly' | 'minutely'; run(context: Context): Promise<unknown> };

export type Job = QueuedJob | ScheduledJob;

/** Runs the weekly jobs now, and returns what each reports under its name. */
export async function runWeeklyJobs(
  context: DataContext,
  features: { jobs?: Job[] }[],
): Promise<Record<string, unknown>> {
  const reports: Record<string, unknown> = {};
  for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
    if (job.schedule === 'weekly') reports[job.name] = await job.run(context);
  }
  return reports;
}
