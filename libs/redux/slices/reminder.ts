import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ReminderError =
  | 'permission-denied'
  | 'request-failed'
  | 'scheduling-failed'
  | 'picker-failed';

interface ReminderState {
  error: ReminderError | null;
  isRequestingPermission: boolean;
}

const initialState: ReminderState = {
  error: null,
  isRequestingPermission: false,
};

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState,
  reducers: {
    setReminderError(state, action: PayloadAction<ReminderError | null>) {
      state.error = action.payload;
    },
    setRequestingPermission(state, action: PayloadAction<boolean>) {
      state.isRequestingPermission = action.payload;
    },
  },
});

export const { setReminderError, setRequestingPermission } =
  reminderSlice.actions;
