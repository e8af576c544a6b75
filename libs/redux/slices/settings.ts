import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../common/constants';
import type { Settings } from '../../common/types';
import { hydrateState } from '../actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(hydrateState, (_, action) => action.payload.settings),
});

export const { setSettings } = settingsSlice.actions;
