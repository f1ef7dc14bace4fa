import { pruneCredentialsJob } from '../jobs/pruneCredentials';
import { authRoutes } from '../routes/auth';
import { profileRoutes } from '../routes/profile';
import type { Feature } from './feature';

export const accounts: Feature = {
  routes: [authRoutes, profileRoutes],
  jobs: [pruneCredentialsJob],
};
