import { rollSeasonsJob } from '../jobs/rollSeasons';
import { rankingRoutes } from '../routes/rankings';
import type { Feature } from './feature';

export const seasons: Feature = { routes: [rankingRoutes], jobs: [rollSeasonsJob] };
