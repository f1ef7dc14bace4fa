import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { fetchMe } from '../../services/account';
import { useAccountStore } from '../../store/useAccountStore';

async function syncAccount() {
  const { user: before, receiveUser, saveProfile } = useAccountStore.getState();
  const user = await fetchMe();
  // A save that finished meanwhile is newer than this reply.
  if (useAccountStore.getState().user === before) receiveUser(user);
  const timezone = getCalendars()[0]?.timeZone;
  if (timezone && timezone !== user.timezone) await saveProfile({ timezone });
  return user;
}

/** Keeps the device's copy of the account, and the server's copy of the time zone, up to date. */
export function useAccountSync(): void {
  useQuery({ queryKey: ['account'], queryFn: syncAccount });
}
