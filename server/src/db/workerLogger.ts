import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Sends the job queue's errors to our log, and its running commentary to the debug level. */
export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') log.error(message);
    else log.debug(message);
  });
}
