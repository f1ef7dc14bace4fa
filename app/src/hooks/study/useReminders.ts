import { Linking } from 'react-native';
import { appParts } from '../../config/parts';
import { askPermission, useReminderStore } from '../../store/study/useReminderStore';
import { toast } from '../../utils/toast';

export const reportReminderFault = () => toast('error', "Your reminder couldn't be updated.");

export function useReminders() {
  const { push } = appParts();
  const permission = useReminderStore((state) => state.permission);
  if (!push) return { state: 'unavailable' } as const;
  if (permission === null || permission === 'granted') return { state: 'on' } as const;

  const allow = () => (permission === 'blocked' ? Linking.openSettings() : askPermission(push));
  return { state: 'off', turnOn: () => allow().catch(reportReminderFault) } as const;
}
