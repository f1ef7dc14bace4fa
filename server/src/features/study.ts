import { diagnoseJob } from '../jobs/diagnose';
import { askAiRoutes } from '../routes/askAi';
import { diagnosisRoutes } from '../routes/diagnosis';
import { flashcardRoutes } from '../routes/flashcards';
import type { Feature } from './feature';

export const study: Feature = {
  routes: [askAiRoutes, diagnosisRoutes, flashcardRoutes],
  jobs: [diagnoseJob],
};
