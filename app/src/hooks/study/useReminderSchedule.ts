import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { appParts } from '../../config/parts';
import { isShowing } from '../../navigation/ref';
import { openWhenFree } from '../../navigation/waitingScreen';
import { onComeback } from '../../services/connectivity';
import { checkPermission, useReminderStore } from '../../store/study/useReminderStore';
import { useAccountStore } from '../../store/useAccountStore';
import { useLearner } from '../useLearner';
import { reportReminderFault } from './useReminders';

function openDailyQuestion(): void {
  // One that was left open may still show yesterday's answer.
  openWhenFree(StackActions[isShowing('DailyQuestion') ? 'replace' : 'push']('DailyQuestion'));
}

/** Keeps the reminder at the learner's time until they sign out, and opens what it is for. */
export function useReminderSchedule(): void {
  const { push } = appParts();
  const { reminderTime } = useLearner();
  const isGranted = useReminderStore(({ permission }) => permission === 'granted');

  useEffect(() => {
    if (!push) return;
    const check = () => void checkPermission(push).catch(reportReminderFault);
    check();
    const stops = [onComeback(check), push.onAction(openDailyQuestion)];
    return () => {
      stops.forEach((stop) => stop());
      // Closing the app also ends up here, and must leave the reminder be.
      if (!useAccountStore.getState().user) push.cancel().catch(reportReminderFault);
    };
  }, [push]);

  useEffect(() => {
    if (isGranted) push?.schedule(reminderTime).catch(reportReminderFault);
  }, [push, isGranted, reminderTime]);
}
