import { bankRoutes } from '../routes/generation/banks';
import { operatorGenerationRoutes } from '../routes/generation/operatorGeneration';
import { forgetOldVisitors } from '../services/banks/visitors';
import { startGenerationWorker } from '../services/generation/worker';
import type { Feature } from './feature';

export const generation: Feature = {
  routes: [bankRoutes, operatorGenerationRoutes],
  jobs: [{ name: 'forget_bank_starts', schedule: 'hourly', run: forgetOldVisitors }],
  background: startGenerationWorker,
};
