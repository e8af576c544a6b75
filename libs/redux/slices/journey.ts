import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CompletedSession, PrayerLog } from '../../common/types';
import { addCompletedSession, clearJourney, hydrateState } from '../actions';

/** Both lists are newest first. */
interface JourneyState {
  sessions: readonly CompletedSession[];
  logs: readonly PrayerLog[];
}

const initialState: JourneyState = { sessions: [], logs: [] };

/**
 * Applies `getChanges` without making Immer visit each record: it reads the
 * undrafted state, and Immer does not traverse a frozen array.
 */
function updateLists(
  draft: Draft<JourneyState>,
  getChanges: (state: JourneyState) => Partial<JourneyState>,
): JourneyState {
  const state = original<JourneyState>(draft);
  const { sessions, logs } = { ...state, ...getChanges(state) };
  return { sessions: Object.freeze(sessions), logs: Object.freeze(logs) };
}

export const journeySlice = createSlice({
  name: 'journey',
  initialState,
  reducers: {
    removeSession: (draft, { payload: id }: PayloadAction<string>) =>
      updateLists(draft, ({ sessions }) => ({
        sessions: sessions.filter(session => session.id !== id),
      })),
    addLog: (draft, { payload: log }: PayloadAction<PrayerLog>) =>
      updateLists(draft, ({ logs }) => ({ logs: [log, ...logs] })),
    removeLog: (draft, { payload: id }: PayloadAction<string>) =>
      updateLists(draft, ({ logs }) => ({
        logs: logs.filter(log => log.id !== id),
      })),
  },
  extraReducers: builder =>
    builder
      .addCase(hydrateState, (draft, { payload }) =>
        updateLists(draft, () => payload),
      )
      .addCase(addCompletedSession, (draft, { payload: session }) =>
        updateLists(draft, ({ sessions }) => ({
          sessions: [session, ...sessions],
        })),
      )
      .addCase(clearJourney, () => initialState),
});

export const { removeSession, addLog, removeLog } = journeySlice.actions;
