import { certificationRoutes } from '../routes/certifications';
import { operatorCatalogRoutes } from '../routes/operatorCatalog';
import { operatorCatalogFileRoutes } from '../routes/operatorCatalogFiles';
import type { Feature } from './feature';

export const catalog: Feature = {
  routes: [certificationRoutes, operatorCatalogRoutes, operatorCatalogFileRoutes],
};
