import { selectHasSaveError } from '../selectors';
import { dismissSaveError, showSaveError } from '../slices/storage';
import type { AppThunk } from '../store';

/**
 * Queues `command`, a thunk that reads the state, writes to a repository and
 * only then dispatches. A new command supersedes the save error on screen.
 */
export const runCommand =
  (command: AppThunk): AppThunk =>
  async (dispatch, getState, context) => {
    if (selectHasSaveError(getState())) {
      dispatch(dismissSaveError());
    }
    try {
      await context.enqueueCommand(() => dispatch(command));
    } catch {
      context.failedCommand = command;
      dispatch(showSaveError());
    }
  };

export const retryFailedCommand =
  (): AppThunk =>
  async (dispatch, getState, { failedCommand }) => {
    if (failedCommand && selectHasSaveError(getState())) {
      await dispatch(runCommand(failedCommand));
    }
  };
