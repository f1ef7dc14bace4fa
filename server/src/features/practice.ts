import { attemptRoutes } from '../routes/attempts';
import { practiceSetRoutes } from '../routes/practiceSets';
import { studyProgressRoutes } from '../routes/studyProgress';
import type { Feature } from './feature';

export const practice: Feature = {
  routes: [practiceSetRoutes, attemptRoutes, studyProgressRoutes],
};
