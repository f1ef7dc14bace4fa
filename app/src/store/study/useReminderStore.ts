import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '../../services/deviceStorage';
import type { PushPermission, PushService } from '../../services/push';

interface ReminderState {
  /** Null until this device has asked. Android reports "never asked" as denied, so it is kept here. */
  permission: PushPermission | null;
}

export const useReminderStore = create<ReminderState>()(
  persist((): ReminderState => ({ permission: null }), onDevice<ReminderState>('reminders', 1)),
);

export async function askPermission(push: PushService): Promise<void> {
  useReminderStore.setState({ permission: await push.register() });
}

/** Asks the first time. From then on it only follows the system's settings. */
export async function checkPermission(push: PushService): Promise<void> {
  if (useReminderStore.getState().permission === null) return askPermission(push);
  useReminderStore.setState({ permission: await push.permission() });
}
