import { REVIEW_PAGE_SIZE, type AttemptMode } from '@certspar/core';
import type { Hue } from '../constants/theme';

export const MODE_NAMES: Record<AttemptMode, string> = {
  practice: 'Practice',
  section: 'Section Practice',
  retry: 'Retry',
  review: 'Review',
  daily: 'Daily Question',
  battle: 'Battle',
  trial: 'Trial',
};

export const percentOf = (share: number) => Math.round(share * 100);

export function accuracyHue(share: number): Hue {
  if (percentOf(share) >= 80) return 'right';
  return percentOf(share) >= 50 ? 'caution' : 'wrong';
}

/** The server stops counting at a page. */
export function dueCount(count: number): string {
  return count >= REVIEW_PAGE_SIZE ? `${REVIEW_PAGE_SIZE - 1}+` : String(count);
}

/** `4:12`. */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.round(ms / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function greetingAt(moment: Date): string {
  const hour = moment.getHours();
  if (hour >= 4 && hour < 12) return 'Morning';
  return hour >= 12 && hour < 18 ? 'Afternoon' : 'Evening';
}
