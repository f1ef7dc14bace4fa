import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** For what navigates from outside a screen, such as a battle that starts. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
