import type { Feature } from './feature';

export const battles: Feature = { routes: [] };
