import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type PQueue from 'p-queue';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

import { assistantSlice } from './slices/assistantSlice';
import { boardSlice } from './slices/boardSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { labelsSlice } from './slices/labelsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { revisionSlice } from './slices/revisionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { shareSlice } from './slices/shareSlice';
import { toastSlice } from './slices/toastSlice';

const rootReducer = combineSlices(
  assistantSlice,
  boardSlice,
  entitlementSlice,
  labelsSlice,
  remindersSlice,
  revisionSlice,
  settingsSlice,
  shareSlice,
  toastSlice,
);

/** The extra argument of every thunk. */
export interface ThunkDependencies {
  database: Database;
  services: Services;
  api: ApiClient;
  /** Runs one reminder reconciliation at a time. */
  reminderQueue: PQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every task on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
