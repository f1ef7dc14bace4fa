import type { Feature } from './feature';

export const generation: Feature = { routes: [] };
