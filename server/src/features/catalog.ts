import { certificationRoutes } from '../routes/catalog/certifications';
import { operatorCatalogRoutes } from '../routes/catalog/operatorCatalog';
import { operatorCatalogFileRoutes } from '../routes/catalog/operatorCatalogFiles';
import type { Feature } from './feature';

export const catalog: Feature = {
  routes: [certificationRoutes, operatorCatalogRoutes, operatorCatalogFileRoutes],
};
