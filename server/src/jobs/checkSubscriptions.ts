import { checkDueSubscriptions } from '../services/plans/subscriptions';
import type { Job } from './job';

export const checkSubscriptionsJob: Job = {
  name: 'check_subscriptions',
  schedule: 'minutely',
  run: checkDueSubscriptions,
};
