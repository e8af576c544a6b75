import { createUuid } from '../../core/uuid';
import { clearJourney } from '../actions';
import { selectTodaysLog } from '../selectors';
import { addLog, removeLog, removeSession } from '../slices/journey';
import type { AppThunk } from '../store';
import { runCommand } from './commands';
import { refreshToday } from './lifecycle';

/** Logs `prayerId` at most once per local date. */
export const logPrayer =
  (prayerId: string): AppThunk =>
  (dispatch, getState, { repositories, clock }) => {
    const pressedAt = clock.getTimestamp();
    const localDate = clock.getLocalDate(pressedAt);
    const loggedAt = new Date(pressedAt).toISOString();
    return dispatch(
      runCommand(async () => {
        const isLogged = getState().journey.logs.some(
          log => log.prayerId === prayerId && log.localDate === localDate,
        );
        if (!isLogged) {
          const log = { id: createUuid(), prayerId, localDate, loggedAt };
          await repositories.prayerLogs.logPrayer(log);
          dispatch(refreshToday());
          dispatch(addLog(log));
        }
      }),
    );
  };

export const deleteTodaysLog = (prayerId: string) =>
  runCommand(async (dispatch, getState, { repositories }) => {
    const log = selectTodaysLog(getState(), prayerId);
    if (log) {
      await repositories.prayerLogs.deleteLog(log.id);
      dispatch(removeLog(log.id));
    }
  });

export const deleteSession = (id: string) =>
  runCommand(async (dispatch, _, { repositories }) => {
    await repositories.sessions.deleteSession(id);
    dispatch(removeSession(id));
  });

export const resetJourney = (onReset: () => void) =>
  runCommand(async (dispatch, _, { repositories }) => {
    await repositories.sessions.resetAll();
    dispatch(clearJourney());
    onReset();
  });
