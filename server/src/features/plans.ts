import { checkSubscriptionsJob } from '../jobs/checkSubscriptions';
import { membershipRoutes } from '../routes/membership';
import type { Feature } from './feature';

export const plans: Feature = { routes: [membershipRoutes], jobs: [checkSubscriptionsJob] };
