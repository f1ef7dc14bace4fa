import { diagnoseJob } from '../jobs/diagnose';
import { askAiRoutes } from '../routes/study/askAi';
import { diagnosisRoutes } from '../routes/study/diagnosis';
import { flashcardRoutes } from '../routes/study/flashcards';
import type { Feature } from './feature';

export const study: Feature = {
  routes: [askAiRoutes, diagnosisRoutes, flashcardRoutes],
  jobs: [diagnoseJob],
};
