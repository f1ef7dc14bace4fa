import { attemptRoutes } from '../routes/practice/attempts';
import { practiceSetRoutes } from '../routes/practice/practiceSets';
import { studyProgressRoutes } from '../routes/practice/studyProgress';
import type { Feature } from './feature';

export const practice: Feature = {
  routes: [practiceSetRoutes, attemptRoutes, studyProgressRoutes],
};
