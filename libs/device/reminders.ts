import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { REMINDER_TITLE } from '../common/constants';
import type { NotificationPermission, Reminders } from '../common/ports';
import { colors } from '../styles';
import { getNextOccurrence } from './nextOccurrence';

const CHANNEL_ID = 'daily-reminder';
/** notifee throws unless the timestamp is still in the future when validated. */
const SCHEDULING_MARGIN_MS = 5000;

const pressListeners = new Set<() => void>();

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  // authorizationStatus ignores a blocked Android channel.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
}

const isPress = (event: Event) => event.type === EventType.PRESS;

/** Call from the entry point: Android delivers events without mounting the app. */
export function registerReminderBackgroundHandler(): void {
  notifee.onBackgroundEvent(async event => {
    if (isPress(event)) {
      pressListeners.forEach(listener => listener());
    }
  });
}

export const reminders: Reminders = {
  requestPermission: () => notifee.requestPermission().then(resolvePermission),

  getPermission: () =>
    notifee.getNotificationSettings().then(resolvePermission),

  async scheduleDaily(hour, minute, body, id) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Daily reminder',
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: REMINDER_TITLE,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colors.deepGold,
          pressAction: { id: 'default' },
          // Android 7 has no channels and reads the sound from here.
          sound: 'default',
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence(
          { hour, minute },
          Date.now() + SCHEDULING_MARGIN_MS,
        ),
        repeatFrequency: RepeatFrequency.DAILY,
        // The only alarm type that fires in Doze and needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  pending: () => notifee.getTriggerNotificationIds(),

  // notifee's openNotificationSettings does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  addPressListener(listener) {
    pressListeners.add(listener);
    const removeForegroundListener = notifee.onForegroundEvent(event => {
      if (isPress(event)) {
        listener();
      }
    });
    return () => {
      pressListeners.delete(listener);
      removeForegroundListener();
    };
  },
};
