import type { Feature } from './feature';

export const seasons: Feature = { routes: [] };
