import { hydrateState } from '../actions';
import { setStorageStatus } from '../slices/storage';
import { setToday } from '../slices/today';
import type { AppThunk } from '../store';

export const loadStoredData =
  (): AppThunk =>
  async (dispatch, _, { repositories }) => {
    dispatch(setStorageStatus('loading'));
    try {
      const openResult = await repositories.openStorage();
      if (openResult === 'newer-format') {
        dispatch(setStorageStatus('newer-format'));
        return;
      }
      dispatch(
        hydrateState({
          settings: await repositories.settings.getSettings(),
          inProgress: await repositories.sessions.getInProgress(),
          sessions: await repositories.sessions.listCompleted(),
          logs: await repositories.prayerLogs.listLogs(),
          isRecovered: openResult === 'recovered',
        }),
      );
    } catch {
      dispatch(setStorageStatus('read-failed'));
    }
  };

export const refreshToday =
  (): AppThunk<void> =>
  (dispatch, _, { clock }) => {
    dispatch(setToday(clock.getLocalDate(clock.getTimestamp())));
  };
