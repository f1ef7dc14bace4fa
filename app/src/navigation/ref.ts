import { createNavigationContainerRef } from '@react-navigation/native';
import type { AllRoutes, RootRoutes } from './types';

/** For what navigates from outside a screen, such as a battle that starts. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();

export function isShowing(...names: (keyof AllRoutes)[]): boolean {
  const shown = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return names.some((name) => name === shown);
}
