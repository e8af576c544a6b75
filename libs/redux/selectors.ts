import { createSelector } from '@reduxjs/toolkit';
import { getCurrentStep } from '../core/steps';
import { computeStreaks } from '../core/streaks';
import type { RootState } from './store';

export const selectToday = (state: RootState) => state.today;
export const selectSettings = (state: RootState) => state.settings;
export const selectInProgress = (state: RootState) => state.session.inProgress;
export const selectHasSaveError = (state: RootState) =>
  state.storage.hasSaveError;
export const selectCompletedSessions = (state: RootState) =>
  state.journey.sessions;
const selectLogs = (state: RootState) => state.journey.logs;

export const selectCurrentStep = ({ session }: RootState) =>
  session.inProgress && getCurrentStep(session.inProgress);

export const selectIsOnFirstStep = ({ session }: RootState) =>
  session.inProgress?.stepIndex === 0;

export const selectPrayedDates = createSelector(
  [selectCompletedSessions, selectLogs],
  (sessions, logs) =>
    new Set([...sessions, ...logs].map(record => record.localDate)),
);

/** The streak cache. It is rebuilt when the history or the date changes. */
export const selectStreaks = createSelector(
  [selectPrayedDates, selectToday],
  computeStreaks,
);

const selectTodaysLogs = createSelector(
  [selectLogs, selectToday],
  (logs, today) => logs.filter(log => log.localDate === today),
);

export const selectHasRosaryToday = createSelector(
  [selectCompletedSessions, selectToday],
  (sessions, today) => sessions.some(session => session.localDate === today),
);

export const selectTodaysLog = (state: RootState, prayerId: string) =>
  selectTodaysLogs(state).find(log => log.prayerId === prayerId);
