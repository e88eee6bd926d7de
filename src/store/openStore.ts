import PQueue from 'p-queue';

import { createApiClient } from '@/api/client';
import { openDatabase } from '@/db/database';
import { findSettings } from '@/db/repositories/settings';
import type { Services } from '@/services/services';

import { settingsActions } from './slices/settingsSlice';
import { type AppStore, createAppStore } from './store';
import { reloadBoard } from './thunks/board';

/** Opens the database and returns a store that holds the settings and the board. */
export async function openStore(services: Services): Promise<AppStore> {
  const database = await openDatabase(await services.openDatabase());
  const store = createAppStore({
    database,
    services,
    api: createApiClient(services),
    reminderQueue: new PQueue({ concurrency: 1 }),
  });

  try {
    await database.runExclusive(async (session) => {
      store.dispatch(settingsActions.setSettings(await findSettings(session)));
      await store.dispatch(reloadBoard(session));
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return store;
}
