import { REMINDER_BODY } from '../../common/constants';
import type { Settings, TimeOfDay } from '../../common/types';
import { createUuid } from '../../core/uuid';
import { setReminderError, setRequestingPermission } from '../slices/reminder';
import type { AppThunk } from '../store';
import { runCommand } from './commands';
import { saveSettings } from './settings';

// The saved settings are the source of truth. Each change is saved first, and
// syncReminder then makes the scheduler match, so an interruption at any point
// is repaired at the next launch or foreground.

const cancelStaleNotifications =
  (replacedId: string | null): AppThunk =>
  async (_, getState, { reminders }) => {
    // pending() can omit a notification that was scheduled a moment ago.
    const ids = new Set([replacedId, ...(await reminders.pending())]);
    for (const id of ids) {
      if (id !== null && id !== getState().settings.notificationId) {
        await reminders.cancel(id);
      }
    }
  };

const scheduleSavedReminder =
  (): AppThunk =>
  async (dispatch, getState, { reminders }) => {
    const isPermitted = (await reminders.getPermission()) === 'granted';
    const { reminderEnabled, reminderHour, reminderMinute, notificationId } =
      getState().settings;
    if (!isPermitted) {
      if (reminderEnabled) {
        dispatch(setReminderError('permission-denied'));
        await dispatch(updateReminderSettings({ reminderEnabled: false }));
      }
      return;
    }
    if (reminderEnabled && notificationId !== null) {
      await reminders.scheduleDaily(
        reminderHour,
        reminderMinute,
        REMINDER_BODY,
        notificationId,
      );
    }
    if (reminderEnabled && notificationId === null) {
      // Recovery from a corrupt row dropped the id.
      await dispatch(updateReminderSettings({}));
    }
    dispatch(setReminderError(null));
  };

export const syncReminder =
  (replacedId: string | null = null): AppThunk =>
  (dispatch, _, { enqueueReminderTask }) =>
    enqueueReminderTask(async () => {
      try {
        await dispatch(cancelStaleNotifications(replacedId));
        await dispatch(scheduleSavedReminder());
      } catch {
        dispatch(setReminderError('scheduling-failed'));
      }
    });

/** Each change gets a new id: the scheduler may reorder a cancel and a create of one id. */
const updateReminderSettings = (changes: Partial<Settings>): AppThunk =>
  runCommand(async (dispatch, getState) => {
    const previous = getState().settings;
    const isEnabled = changes.reminderEnabled ?? previous.reminderEnabled;
    const notificationId = isEnabled ? createUuid() : null;
    await dispatch(saveSettings({ ...changes, notificationId }));
    // Not awaited: a reminder task can itself wait for the command queue.
    dispatch(syncReminder(previous.notificationId));
  });

export const enableReminder =
  (): AppThunk =>
  async (dispatch, getState, { reminders }) => {
    if (getState().reminder.isRequestingPermission) {
      return;
    }
    dispatch(setRequestingPermission(true));
    try {
      if ((await reminders.requestPermission()) === 'granted') {
        await dispatch(updateReminderSettings({ reminderEnabled: true }));
      } else {
        dispatch(setReminderError('permission-denied'));
      }
    } catch {
      dispatch(setReminderError('request-failed'));
    } finally {
      dispatch(setRequestingPermission(false));
    }
  };

export const disableReminder = () =>
  updateReminderSettings({ reminderEnabled: false });

export const setReminderTime = ({ hour, minute }: TimeOfDay) =>
  updateReminderSettings({ reminderHour: hour, reminderMinute: minute });
