import { certificationRoutes } from '../routes/certifications';
import type { Feature } from './feature';

export const catalog: Feature = { routes: [certificationRoutes] };
