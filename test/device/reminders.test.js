import { PLATFORMS, setUpPlatform } from './support/platform';
import { setDeviceTimeZone } from './support/timeZone';

const BODY = 'Continue your journey today.';

let nativeModule;
let notifee;
let reminders;

function loadReminders(platform) {
  nativeModule = setUpPlatform(platform).NotifeeApiModule;
  notifee = require('@notifee/react-native');
  reminders = require('../../libs/device/reminders').reminders;
}

/** Returns the arguments that pass notifee's validators and reach native code. */
async function scheduleReminder(hour = 8, minute = 0) {
  await reminders.scheduleDaily(hour, minute, BODY, 'reminder-id');
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function setCurrentTime(instant) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => loadReminders(platform));

  test.each([
    [-1, 'denied'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('maps status %i to %s', async (authorizationStatus, expected) => {
    const settings = { authorizationStatus };
    nativeModule.requestPermission.mockResolvedValue(settings);
    nativeModule.getNotificationSettings.mockResolvedValue(settings);

    expect(await reminders.requestPermission()).toBe(expected);
    expect(await reminders.getPermission()).toBe(expected);
  });

  test('getPermission does not prompt', async () => {
    await reminders.getPermission();

    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('schedules the text with the default sound', async () => {
    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject({
      id: 'reminder-id',
      title: 'Time to pray',
      body: BODY,
      [platform]: { sound: 'default' },
    });
  });

  test("repeats daily from the next occurrence in the device's zone", async () => {
    setDeviceTimeZone('Asia/Manila');
    setCurrentTime('2027-01-08T10:00+08:00');

    const { trigger } = await scheduleReminder(21, 30);

    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-01-08T21:30+08:00'),
      repeatFrequency: notifee.RepeatFrequency.DAILY,
    });
  });

  test('starts tomorrow if the time is one second ahead', async () => {
    setDeviceTimeZone('UTC');
    setCurrentTime('2027-01-08T07:59:59Z');

    const { trigger } = await scheduleReminder(8, 0);

    expect(trigger.timestamp).toBe(Date.parse('2027-01-09T08:00Z'));
  });

  test('rejects if native scheduling fails', async () => {
    nativeModule.createTriggerNotification.mockRejectedValue(
      new Error('Native failure'),
    );

    await expect(scheduleReminder()).rejects.toThrow('Native failure');
  });

  test('cancels only the given id', async () => {
    await reminders.scheduleDaily(8, 0, BODY, 'old-id');
    await reminders.scheduleDaily(21, 30, BODY, 'new-id');

    await reminders.cancel('old-id');

    expect(await reminders.pending()).toEqual(['new-id']);
  });
});

describe('on android only', () => {
  beforeEach(() => loadReminders('android'));

  test('posts to a channel that has the default sound', async () => {
    const { notification } = await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        sound: 'default',
      }),
    );
  });

  test('schedules nothing if channel creation fails', async () => {
    nativeModule.createChannel.mockRejectedValue(new Error('Native failure'));

    await expect(scheduleReminder()).rejects.toThrow('Native failure');
    expect(await reminders.pending()).toEqual([]);
  });

  test('uses an inexact alarm that fires in Doze', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(
      notifee.AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
  });

  test('launches the main activity on a press', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('reports a blocked channel as denied', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await reminders.requestPermission()).toBe('denied');
    expect(await reminders.getPermission()).toBe('denied');
  });

  test("opens the app's notification settings", async () => {
    await reminders.openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on ios only', () => {
  beforeEach(() => loadReminders('ios'));

  test("opens the app's system settings", async () => {
    await reminders.openSystemSettings();

    const { Linking } = require('react-native');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
