import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A passing note about something that has no place of its own on the screen. */
export function toast(type: 'success' | 'error' | 'info', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
