import { EventEmitter } from 'expo-modules-core';

const emitter = new EventEmitter();

/** What a phone's system knows. The library's own JavaScript runs on top of it. */
export const system = {
  reset(ownerAgrees) {
    Object.assign(system, {
      ownerAgrees,
      prompts: 0,
      permission: { status: 'undetermined', canAskAgain: true },
      channels: [],
      categories: {},
      scheduled: {},
      lastResponse: null,
    });
  },

  /** The owner taps the reminder that came at `date`. */
  tap(date) {
    const request = { identifier: 'daily_question', content: {} };
    system.lastResponse = { actionIdentifier: 'answer', notification: { date, request } };
    emitter.emit('onDidReceiveNotificationResponse', system.lastResponse);
  },
};

/** The native halves of expo-notifications, by the names under which it asks for them. */
export const nativeModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.prompts++;
      system.channelsWhenAsked = [...system.channels];
      system.permission = { status: system.ownerAgrees ? 'granted' : 'denied', canAskAgain: false };
      return system.permission;
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id) => system.channels.push(id),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => (system.categories[id] = actions),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      (system.scheduled[id] = { content, trigger }),
    cancelScheduledNotificationAsync: async (id) => Reflect.deleteProperty(system.scheduled, id),
  },
  ExpoNotificationsEmitter: Object.assign(emitter, {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  }),
};
