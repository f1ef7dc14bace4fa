import { watchSessions } from '../realtime/sessionWatch';
import { authRoutes } from '../routes/accounts/auth';
import { profileRoutes } from '../routes/accounts/profile';
import { pruneCredentials } from '../services/accounts/sessions';
import type { Feature } from './feature';

export const accounts: Feature = {
  routes: [authRoutes, profileRoutes],
  jobs: [{ name: 'prune_credentials', schedule: 'hourly', run: pruneCredentials }],
  realtime: watchSessions,
};
