import { View } from 'react-native';
import { clock } from '../../libs/device/clock';
import { createMemoryRepositories } from './memoryRepositories';

function createFakeReminders() {
  const pressListeners = new Set();
  const reminders = {
    permission: 'granted',
    calls: [],
    notifications: new Map(),
    async requestPermission() {
      reminders.calls.push(['requestPermission']);
      return reminders.permission;
    },
    getPermission: async () => reminders.permission,
    async scheduleDaily(hour, minute, body, id) {
      reminders.calls.push(['scheduleDaily', id]);
      reminders.notifications.set(id, { hour, minute, body });
    },
    async cancel(id) {
      reminders.calls.push(['cancel', id]);
      reminders.notifications.delete(id);
    },
    pending: async () => [...reminders.notifications.keys()],
    async openSystemSettings() {
      reminders.calls.push(['openSystemSettings']);
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification: () => pressListeners.forEach(listener => listener()),
    listNotifications: () => [...reminders.notifications.values()],
  };
  return reminders;
}

/** Tests fire the `confirm` and `error` events on the `time-picker` view. */
function FakeTimePicker({ renderTrigger, ...props }) {
  return (
    <View testID="time-picker" {...props}>
      {renderTrigger(() => {})}
    </View>
  );
}

/** The clock is the real adapter, which follows Jest's fake timers. */
export function createFakeServices(initialData) {
  return {
    repositories: createMemoryRepositories(initialData),
    reminders: createFakeReminders(),
    haptics: {
      light: jest.fn(),
      playDecadeEnd: jest.fn(),
      playDecadeStart: jest.fn(),
    },
    clock,
    setKeepAwake: jest.fn(),
    hideSplash: jest.fn(),
    useFontScale: () => 1,
    TimePicker: FakeTimePicker,
  };
}
