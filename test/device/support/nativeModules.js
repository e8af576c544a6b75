/** Fakes of the native modules. The JavaScript of each library stays real. */

const AUTHORIZED = 1;

function createNotifeeModule() {
  const triggerIds = new Set();
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(async () => ({
      authorizationStatus: AUTHORIZED,
    })),
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: AUTHORIZED,
    })),
    openNotificationSettings: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async ({ id }) => {
      triggerIds.add(id);
    }),
    getTriggerNotificationIds: async () => [...triggerIds],
    // iOS only.
    cancelTriggerNotification: async id => {
      triggerIds.delete(id);
    },
    // Android only.
    cancelAllNotificationsWithIds: async ids => {
      ids.forEach(id => triggerIds.delete(id));
    },
  };
}

function createAsyncStorageModule() {
  const rows = new Map();
  return {
    getKeys: jest.fn(async () => [...rows.keys()]),
    getValues: jest.fn(async (_databaseName, keys) =>
      keys.map(key => ({ key, value: rows.get(key) ?? null })),
    ),
    setValues: jest.fn(async (_databaseName, entries) => {
      entries.forEach(({ key, value }) => rows.set(key, value));
      return entries;
    }),
    removeValues: jest.fn(async (_databaseName, keys) => {
      keys.forEach(key => rows.delete(key));
    }),
  };
}

export function createNativeModules() {
  return {
    NotifeeApiModule: createNotifeeModule(),
    RNAsyncStorage: createAsyncStorageModule(),
    RNBootSplash: { hide: jest.fn(async () => {}) },
    RNHapticFeedback: { trigger: jest.fn(), triggerPattern: jest.fn() },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNCTimePicker: {
      open: jest.fn(async () => ({ action: 'dismissedAction' })),
    },
    // The picker library requires this module at import on Android.
    RNCDatePicker: {},
  };
}
