import { operatorJobRoutes } from '../routes/operations/operatorJobs';
import { operatorRoleRoutes } from '../routes/operations/operatorRoles';
import type { Feature } from './feature';

/** Who the operators are, and their hand on the jobs of the other features. */
export const operations = (features: Feature[]): Feature => ({
  routes: [operatorRoleRoutes, operatorJobRoutes(features)],
});
