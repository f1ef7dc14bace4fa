import { rankingRoutes } from '../routes/seasons/rankings';
import { rollSeasons } from '../services/seasons/rollover';
import type { Feature } from './feature';

export const seasons: Feature = {
  routes: [rankingRoutes],
  jobs: [{ name: 'roll_seasons', schedule: 'weekly', run: rollSeasons }],
};
