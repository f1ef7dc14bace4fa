import type { Feature } from './feature';

export const community: Feature = { routes: [] };
