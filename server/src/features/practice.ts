import type { Feature } from './feature';

export const practice: Feature = { routes: [] };
