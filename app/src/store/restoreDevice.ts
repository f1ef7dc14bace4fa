import { restoreSession } from '../services/session';
import { usePackStore } from './practice/usePackStore';
import { useStudyStore } from './practice/useStudyStore';
import { useTrialStore } from './practice/useTrialStore';
import { useReminderStore } from './study/useReminderStore';
import { useAccountStore } from './useAccountStore';
import { useDraftStore } from './useDraftStore';

export const DEVICE_STORES = [
  useAccountStore,
  useStudyStore,
  usePackStore,
  useTrialStore,
  useDraftStore,
  useReminderStore,
];

async function readAll(): Promise<boolean> {
  const [session] = await Promise.allSettled([
    restoreSession(),
    ...DEVICE_STORES.map(({ persist }) => persist.rehydrate()),
  ]);
  // A store whose read fails does not reject. It stays empty, and its next write would save that.
  const areRestored = DEVICE_STORES.every(({ persist }) => persist.hasHydrated());
  return areRestored && session.status === 'fulfilled';
}

/** Reads what the device holds, twice if need be, and says whether all of it could be read. */
export async function restoreDevice(): Promise<boolean> {
  return (await readAll()) || readAll();
}
