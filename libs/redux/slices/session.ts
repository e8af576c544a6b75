import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompletedSession, RosarySession } from '../../common/types';
import {
  resetTimer,
  setTimerRunning,
  type StepTimer,
} from '../../core/stepTimer';
import { addCompletedSession, clearJourney, hydrateState } from '../actions';

interface SessionState {
  inProgress: RosarySession | null;
  /** The session that the completion card shows. */
  justCompleted: CompletedSession | null;
  stepTimer: StepTimer;
}

const initialState: SessionState = {
  inProgress: null,
  justCompleted: null,
  stepTimer: { elapsedMs: 0, runningSince: null },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setInProgress: (
      state,
      { payload }: PayloadAction<{ session: RosarySession; timestamp: number }>,
    ) => ({
      inProgress: payload.session,
      justCompleted: null,
      stepTimer: resetTimer(state.stepTimer, payload.timestamp),
    }),
    clearInProgress: () => initialState,
    setStepTimerRunning(
      state,
      { payload }: PayloadAction<{ isRunning: boolean; timestamp: number }>,
    ) {
      state.stepTimer = setTimerRunning(
        state.stepTimer,
        payload.isRunning,
        payload.timestamp,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hydrateState, (_, { payload }) => ({
        ...initialState,
        inProgress: payload.inProgress,
      }))
      .addCase(addCompletedSession, (_, { payload }) => ({
        ...initialState,
        justCompleted: payload,
      }))
      .addCase(clearJourney, () => initialState),
});

export const { setInProgress, clearInProgress, setStepTimerRunning } =
  sessionSlice.actions;
