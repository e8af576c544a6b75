import { useEffect } from 'react';
import { refreshToday, syncReminder, useAppDispatch } from '../../libs/redux';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

const MINUTE_MS = 60 * 1000;

/** Keeps the date and the reminder current, at launch and on each foreground. */
export function useForegroundSync() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    dispatch(syncReminder());

    // Midnight is on a minute boundary in every time zone. Checking each minute
    // also covers daylight saving time and zone changes with the app open.
    let timeout: ReturnType<typeof setTimeout>;
    function refreshEachMinute() {
      dispatch(refreshToday());
      timeout = setTimeout(
        refreshEachMinute,
        MINUTE_MS - (clock.getTimestamp() % MINUTE_MS),
      );
    }
    refreshEachMinute();
    return () => clearTimeout(timeout);
  }, [clock, dispatch, isForeground]);
}
