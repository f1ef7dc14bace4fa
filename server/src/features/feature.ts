import type { Context } from '../context';
import type { Routes } from '../http/createApi';
import type { Job } from '../jobs/job';
import type { SocketHub } from '../realtime/hub';

export type Stop = () => Promise<void>;

/** Every way into one part of the product. */
export interface Feature {
  routes: Routes[];
  jobs?: Job[];
  /** Starts work that runs beside the job queue. What it returns waits for that work to stop. */
  background?: (context: Context) => Promise<Stop>;
  /** Adds socket events. What it returns runs at shutdown, before the sockets close. */
  realtime?: (hub: SocketHub, context: Context) => Promise<Stop | undefined>;
}
