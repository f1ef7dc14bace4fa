import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

// Not every device can vibrate.
const ignore = () => {};

/** Lets a verdict be felt, and heard through a screen reader. */
export function signalVerdict(isRight: boolean, words: string): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(isRight ? Success : Failure).catch(ignore);
  AccessibilityInfo.announceForAccessibility(words);
}

export function signalBattleStart(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore);
}
