// A link or a reminder can come at any moment. Its screen waits out a sign-in, or a battle's clock.
import type { NavigationAction } from '@react-navigation/native';
import { isShowing, navigationRef } from './ref';

let waiting: NavigationAction | undefined;

/** Runs after every change of screen. */
export function openWaitingScreen(): void {
  if (!waiting || !navigationRef.isReady() || isShowing('BattleRoom')) return;
  if (!navigationRef.getRootState()?.routeNames.includes('Tabs')) return;
  const action = waiting;
  waiting = undefined;
  navigationRef.dispatch(action);
}

/** Opens one of a learner's screens as soon as it can. The latest request stands. */
export function openWhenFree(action: NavigationAction | undefined): void {
  waiting = action;
  openWaitingScreen();
}
