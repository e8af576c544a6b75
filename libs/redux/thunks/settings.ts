import type { Settings } from '../../common/types';
import { setSettings } from '../slices/settings';
import type { AppThunk } from '../store';
import { runCommand } from './commands';

/** Must be dispatched from inside a command. */
export const saveSettings =
  (changes: Partial<Settings>): AppThunk =>
  async (dispatch, getState, { repositories }) => {
    const settings = { ...getState().settings, ...changes };
    await repositories.settings.setSettings(settings);
    dispatch(setSettings(settings));
  };

export const updateSettings = (changes: Partial<Settings>) =>
  runCommand(saveSettings(changes));
