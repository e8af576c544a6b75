import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addCompletedSession, hydrateState } from '../actions';

type StorageStatus =
  'idle' | 'loading' | 'ready' | 'read-failed' | 'newer-format';

interface StorageState {
  status: StorageStatus;
  hasSaveError: boolean;
  hasRecoveryNotice: boolean;
}

const initialState: StorageState = {
  status: 'idle',
  hasSaveError: false,
  hasRecoveryNotice: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStorageStatus(state, action: PayloadAction<StorageStatus>) {
      state.status = action.payload;
    },
    showSaveError(state) {
      state.hasSaveError = true;
    },
    dismissSaveError(state) {
      state.hasSaveError = false;
    },
    dismissRecoveryNotice(state) {
      state.hasRecoveryNotice = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hydrateState, (state, action) => {
        state.status = 'ready';
        state.hasRecoveryNotice = action.payload.isRecovered;
      })
      // A failed press that preceded the completion has nothing left to retry.
      .addCase(addCompletedSession, state => {
        state.hasSaveError = false;
      }),
});

export const {
  setStorageStatus,
  showSaveError,
  dismissSaveError,
  dismissRecoveryNotice,
} = storageSlice.actions;
