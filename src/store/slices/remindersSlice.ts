import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/scheduler';

interface RemindersState {
  /** Null until the first reconciliation has read it. */
  permission: NotificationPermission | null;
  /** Android leaves a dismissed prompt undetermined. The app asks once per launch. */
  hasRequestedPermission: boolean;
  /** True when the last reconciliation threw. The next one retries. */
  hasFailed: boolean;
  /** Hides the board's notice until the next launch. */
  isNoticeDismissed: boolean;
}

const initialState: RemindersState = {
  permission: null,
  hasRequestedPermission: false,
  hasFailed: false,
  isNoticeDismissed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setPermission: (state, { payload }: PayloadAction<NotificationPermission>) => {
      state.permission = Object.assign(state.permission ?? {}, payload);
    },
    markPermissionRequested: (state) => {
      state.hasRequestedPermission = true;
    },
    dismissNotice: (state) => {
      state.isNoticeDismissed = true;
    },
    setHasFailed: (state, action: PayloadAction<boolean>) => {
      state.hasFailed = action.payload;
    },
  },
});

export const remindersActions = remindersSlice.actions;
