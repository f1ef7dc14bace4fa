import { membershipRoutes } from '../routes/plans/membership';
import { checkDueSubscriptions } from '../services/plans/subscriptions';
import type { Feature } from './feature';

export const plans: Feature = {
  routes: [membershipRoutes],
  jobs: [{ name: 'check_subscriptions', schedule: 'minutely', run: checkDueSubscriptions }],
};
