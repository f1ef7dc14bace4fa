import type { LocalDate } from '@certspar/core';
import { useSyncExternalStore } from 'react';
import { studyToday } from '../../store/practice/studyClock';
import { useStudyStore } from '../../store/practice/useStudyStore';

const LOOK_EVERY_MS = 1_000;

function subscribe(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const unsubscribe = useStudyStore.subscribe(look);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The learner's day, which turns at midnight while a screen is open. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribe, studyToday);
}
