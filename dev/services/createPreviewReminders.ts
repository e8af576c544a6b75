import type {
  NotificationPermission,
  Reminders,
} from '../../libs/common/ports';

/** Tracks scheduled ids in memory and delivers no notification. */
export function createPreviewReminders(
  initialPermission: NotificationPermission,
): Reminders {
  const pendingIds = new Set<string>();
  let permission = initialPermission;
  return {
    requestPermission: async () => permission,
    getPermission: async () => permission,
    async scheduleDaily(_hour, _minute, _body, id) {
      pendingIds.add(id);
    },
    async cancel(id) {
      pendingIds.delete(id);
    },
    pending: async () => [...pendingIds],
    /** Simulates a user who allows notifications in the system settings. */
    async openSystemSettings() {
      permission = 'granted';
    },
    addPressListener: () => () => {},
  };
}
