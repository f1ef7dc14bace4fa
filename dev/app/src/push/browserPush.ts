import type { PushPermission, PushService } from '@certspar/app/src/services/push';
import { DeviceEventEmitter } from 'react-native';

/** While this is set in localStorage, the preview acts as a phone whose owner says no. */
const DENY_KEY = 'certspar.dev.denyReminders';
const SHOWN_KEY = 'certspar.dev.lastReminder';

const LOOK_EVERY_MS = 1_000;
/** A browser runs a hidden tab's timers only once a minute. */
const LATEST_MS = 120_000;

/** How the service and its banner talk to each other. */
export const BANNER_EVENTS = { shown: 'reminderShown', answered: 'reminderAnswered' };

/** Reminds with a banner inside the open page, which needs no permission from the browser. */
export function createBrowserPush(): PushService {
  let timer: ReturnType<typeof setInterval> | undefined;

  function showIfDue(time: string) {
    const dueAt = new Date().setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
    const lateMs = Date.now() - dueAt;
    if (lateMs < 0 || lateMs > LATEST_MS || localStorage.getItem(SHOWN_KEY) === `${dueAt}`) return;
    localStorage.setItem(SHOWN_KEY, `${dueAt}`);
    DeviceEventEmitter.emit(BANNER_EVENTS.shown, true);
  }

  const permission = async (): Promise<PushPermission> =>
    localStorage.getItem(DENY_KEY) ? 'denied' : 'granted';

  return {
    permission,
    register: permission,

    async schedule(time) {
      clearInterval(timer);
      timer = setInterval(() => showIfDue(time), LOOK_EVERY_MS);
    },

    async cancel() {
      clearInterval(timer);
      DeviceEventEmitter.emit(BANNER_EVENTS.shown, false);
    },

    onAction(answer) {
      const subscription = DeviceEventEmitter.addListener(BANNER_EVENTS.answered, answer);
      return () => subscription.remove();
    },
  };
}
