import { saveSettings } from '@/db/repositories/settings';
import type { Settings } from '@/domain/settings';

import { settingsActions } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { reconcileReminders } from './reminders';

export const updateSettings =
  (values: Partial<Settings>): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.write((session) => saveSettings(session, values));
    dispatch(settingsActions.setSettings(values));
    if (values.remindersEnabled !== undefined) void dispatch(reconcileReminders());
  };
