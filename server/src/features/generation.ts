import { forgetBankStartsJob } from '../jobs/forgetBankStarts';
import { bankRoutes } from '../routes/banks';
import { operatorGenerationRoutes } from '../routes/operatorGeneration';
import { startGenerationWorker } from '../services/generation/worker';
import type { Feature } from './feature';

export const generation: Feature = {
  routes: [bankRoutes, operatorGenerationRoutes],
  jobs: [forgetBankStartsJob],
  background: startGenerationWorker,
};
