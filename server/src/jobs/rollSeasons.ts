import { rollSeasons } from '../services/seasons/rollover';
import type { Job } from './job';

export const rollSeasonsJob: Job = { name: 'roll_seasons', schedule: 'weekly', run: rollSeasons };
