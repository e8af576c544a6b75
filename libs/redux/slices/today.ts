import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../common/types';

export const todaySlice = createSlice({
  name: 'today',
  // createAppStore preloads the real date.
  initialState: '1970-01-01' as LocalDate,
  reducers: {
    setToday: (_, action: PayloadAction<LocalDate>) => action.payload,
  },
});

export const { setToday } = todaySlice.actions;
