import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AllRoutes } from './types';

export const { Navigator, Screen: Route } = createNativeStackNavigator<AllRoutes>();

/** Every screen draws its own top bar. */
export const NO_HEADER = { headerShown: false } as const;
