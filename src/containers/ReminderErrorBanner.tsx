import { Banner } from '../../libs/components';
import {
  enableReminder,
  setReminderError,
  syncReminder,
  useAppDispatch,
} from '../../libs/redux';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useServices } from '../hooks/useServices';

export function ReminderErrorBanner() {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const error = useFocusedSelector(state => state.reminder.error);
  if (!error) {
    return null;
  }
  const contentByError = {
    'permission-denied': {
      title: 'Notifications are turned off',
      message:
        'To get a daily reminder, allow notifications for Rosa Aurea in your phone’s settings, then turn the reminder on again.',
      action: {
        label: 'Open system settings',
        onPress: () => reminders.openSystemSettings(),
      },
    },
    'request-failed': {
      title: 'Couldn’t turn on the reminder',
      action: { label: 'Try again', onPress: () => dispatch(enableReminder()) },
    },
    'scheduling-failed': {
      title: 'Couldn’t update the reminder',
      action: { label: 'Try again', onPress: () => dispatch(syncReminder()) },
    },
    'picker-failed': {
      title: 'Couldn’t open the time picker',
      message: 'Your reminder has not changed. Tap the time to try again.',
    },
  };
  return (
    <Banner
      {...contentByError[error]}
      onDismiss={() => dispatch(setReminderError(null))}
    />
  );
}
