import { fireEvent, screen } from '@testing-library/react-native';
import {
  getButton,
  getSwitch,
  killApp,
  launchApp,
  launchWithData,
  openMemorare,
  pressButton,
  pressSwitch,
  runAndSettle,
  selectReminderTime,
  setAppState,
} from '../support/appDriver';

async function launchAndEnableReminder() {
  const services = await launchApp();
  await pressButton('Settings');
  await pressSwitch('Daily reminder');
  return services;
}

test('launching neither requests permission nor schedules', async () => {
  const { reminders } = await launchApp();
  expect(reminders.calls).toEqual([]);
});

test('turning it off leaves none pending', async () => {
  const { reminders } = await launchAndEnableReminder();
  await pressSwitch('Daily reminder');
  expect(reminders.listNotifications()).toEqual([]);
});

test('a time chosen while it is off is saved and schedules nothing', async () => {
  const { reminders } = await launchApp();
  await pressButton('Settings');
  await selectReminderTime(21, 30);
  expect(screen.getByText('9:30 PM')).toBeOnTheScreen();
  expect(reminders.listNotifications()).toEqual([]);
});

test('quick time changes leave one pending, at the last time', async () => {
  const { reminders } = await launchAndEnableReminder();
  await runAndSettle(() => {
    for (const hour of [9, 10, 11, 12]) {
      fireEvent(screen.getByTestId('time-picker'), 'confirm', {
        hour,
        minute: 0,
      });
    }
  });
  expect(reminders.listNotifications()).toMatchObject([{ hour: 12 }]);
});

test('the replaced notification is canceled even if pending() omits it', async () => {
  const { reminders } = await launchAndEnableReminder();
  reminders.pending = async () => [];
  await selectReminderTime(21, 30);
  expect(reminders.listNotifications()).toMatchObject([{ hour: 21 }]);
});

test('a failed settings write leaves one pending, at the saved time', async () => {
  const { reminders, repositories } = await launchAndEnableReminder();
  repositories.failNextWrite();
  await selectReminderTime(21, 30);
  expect(reminders.listNotifications()).toMatchObject([{ hour: 8 }]);
  await pressButton('Retry');
  expect(reminders.listNotifications()).toMatchObject([{ hour: 21 }]);
});

test.each(['pending', 'cancel', 'scheduleDaily'])(
  'a kill during %s() is repaired at launch',
  async methodName => {
    const services = await launchAndEnableReminder();
    jest
      .spyOn(services.reminders, methodName)
      .mockReturnValueOnce(new Promise(() => {}));
    await selectReminderTime(21, 30);
    killApp();
    await launchApp(services);
    expect(services.reminders.listNotifications()).toMatchObject([
      { hour: 21, minute: 30 },
    ]);
  },
);

test('foreground overwrites the stored id without canceling it', async () => {
  const { reminders } = await launchAndEnableReminder();
  const [storedId] = await reminders.pending();
  await setAppState('background');
  reminders.calls = [];
  await setAppState('active');
  expect(reminders.calls).toEqual([['scheduleDaily', storedId]]);
});

test('the switch is disabled while the permission prompt is open', async () => {
  const { reminders } = await launchApp();
  reminders.requestPermission = () => new Promise(() => {});
  await pressButton('Settings');
  await pressSwitch('Daily reminder');
  expect(getSwitch('Daily reminder')).toBeDisabled();
});

describe('after permission is withdrawn', () => {
  async function withdrawPermission() {
    const { reminders } = await launchAndEnableReminder();
    await setAppState('background');
    reminders.permission = 'denied';
    await setAppState('active');
    return reminders;
  }

  test('the reminder is turned off', async () => {
    const reminders = await withdrawPermission();
    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(reminders.listNotifications()).toEqual([]);
  });

  test('the banner opens the system settings', async () => {
    const reminders = await withdrawPermission();
    await pressButton('Open system settings');
    expect(reminders.calls).toContainEqual(['openSystemSettings']);
  });
});

test('a scheduling error is shown and can be retried', async () => {
  const { reminders } = await launchAndEnableReminder();
  jest
    .spyOn(reminders, 'scheduleDaily')
    .mockRejectedValueOnce(new Error('Injected scheduler failure.'));
  await selectReminderTime(21, 30);
  expect(screen.getByText('Couldn’t update the reminder')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(reminders.listNotifications()).toMatchObject([{ hour: 21 }]);
});

test('a time picker error is shown', async () => {
  await launchAndEnableReminder();
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('time-picker'), 'error'),
  );
  expect(screen.getByText('Couldn’t open the time picker')).toBeOnTheScreen();
});

test('a notification tap opens Home from a screen above another tab', async () => {
  const { reminders } = await launchApp();
  await openMemorare();
  await runAndSettle(reminders.pressNotification);
  expect(getButton('Pray the Rosary')).toBeOnTheScreen();
});

test('an enabled reminder without a stored id is scheduled at launch', async () => {
  const { reminders } = await launchWithData({
    settings: { reminderEnabled: true, notificationId: null },
  });
  expect(reminders.listNotifications()).toMatchObject([{ hour: 8 }]);
});
