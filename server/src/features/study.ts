import type { Feature } from './feature';

export const study: Feature = { routes: [] };
