import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../common/ports';
import { createTaskQueue, type EnqueueTask } from '../core/taskQueue';
import { hydrateState } from './actions';
import { journeySlice } from './slices/journey';
import { reminderSlice } from './slices/reminder';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { storageSlice } from './slices/storage';
import { todaySlice } from './slices/today';

const rootReducer = combineSlices(
  journeySlice,
  reminderSlice,
  sessionSlice,
  settingsSlice,
  storageSlice,
  todaySlice,
);

interface ThunkContext extends Services {
  enqueueCommand: EnqueueTask;
  /** Separate from the command queue, so the scheduler never delays a bead press. */
  enqueueReminderTask: EnqueueTask;
  /** The command that Retry runs again. */
  failedCommand: AppThunk | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createAppStore(services: Services) {
  const { clock } = services;
  const extraArgument: ThunkContext = {
    ...services,
    enqueueCommand: createTaskQueue(),
    enqueueReminderTask: createTaskQueue(),
    failedCommand: null,
  };
  // The development checks would traverse the whole history on every action.
  const ignoredPaths = [journeySlice.name];
  return configureStore({
    reducer: rootReducer,
    preloadedState: { today: clock.getLocalDate(clock.getTimestamp()) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: { ignoredPaths },
        serializableCheck: {
          ignoredPaths,
          ignoredActions: [hydrateState.type],
        },
      }),
  });
}
