import { createAction } from '@reduxjs/toolkit';
import type {
  CompletedSession,
  PrayerLog,
  RosarySession,
  Settings,
} from '../common/types';

// Actions that more than one slice handles.

export const hydrateState = createAction<{
  settings: Settings;
  inProgress: RosarySession | null;
  sessions: readonly CompletedSession[];
  logs: readonly PrayerLog[];
  isRecovered: boolean;
}>('hydrateState');

export const addCompletedSession = createAction<CompletedSession>(
  'addCompletedSession',
);

export const clearJourney = createAction('clearJourney');
