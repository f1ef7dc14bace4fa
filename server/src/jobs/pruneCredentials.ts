import { pruneCredentials } from '../services/accounts/sessions';
import type { Job } from './job';

export const pruneCredentialsJob: Job = {
  name: 'prune_credentials',
  schedule: 'hourly',
  run: pruneCredentials,
};
