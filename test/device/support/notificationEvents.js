/** Delivers notifee events by the routes that its native code uses. */

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

/** Call after `setUpPlatform` and before notifee is loaded. */
export function createNotificationEmitter() {
  const { AppRegistry, DeviceEventEmitter, Platform } = require('react-native');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  function createEvent(typeName) {
    const { EventType } = require('@notifee/react-native');
    return { type: EventType[typeName], detail: {} };
  }

  async function runHeadlessTask(event) {
    const [, getTask] = registerTask.mock.calls.find(
      ([taskName]) => taskName === EVENT_NAME,
    );
    const runTask = getTask();
    await runTask(event);
  }

  return {
    async emitInForeground(typeName) {
      DeviceEventEmitter.emit(EVENT_NAME, createEvent(typeName));
    },

    async emitInBackground(typeName) {
      const event = createEvent(typeName);
      if (Platform.OS === 'android') {
        await runHeadlessTask(event);
      } else {
        DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
      }
    },
  };
}
