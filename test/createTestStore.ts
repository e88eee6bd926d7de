import { findTasks } from '@/db/repositories/taskQueries';
import type { Labels } from '@/domain/labels';
import type { Task, TaskStatus } from '@/domain/task';
import { openStore } from '@/store/openStore';
import type { AppStore } from '@/store/store';
import { runQuery } from '@/store/thunks/query';

import { replaceAllData } from '../dev/replaceAllData';
import { createTestServices, type TestServices } from './createTestServices';

export interface TestOptions extends Partial<Labels> {
  /** Stored before the test starts. Without it, the database of `services` stays as it is. */
  tasks?: Task[];
  services?: TestServices;
}

interface StoreInspector {
  /** Resolves once no database operation or reminder reconciliation is queued. */
  waitForIdle(): Promise<void>;
  /** Reads SQLite, not Redux. */
  getStoredTasks(): Promise<Task[]>;
  /** Reads Redux. Open columns ignore the filter. */
  getColumnTitles(status: TaskStatus): string[];
}

export interface TestStore extends StoreInspector {
  store: AppStore;
  dispatch: AppStore['dispatch'];
  services: TestServices;
}

export function inspectStore(store: AppStore, services: TestServices): TestStore {
  const waitForIdle = (): Promise<void> =>
    store.dispatch(async (_dispatch, _getState, { database, reminderQueue }) => {
      await database.runExclusive(async () => {});
      await reminderQueue.onIdle();
    });
  return {
    store,
    services,
    dispatch: store.dispatch,
    waitForIdle,
    getStoredTasks: () => store.dispatch(runQuery((session) => findTasks(session))),
    getColumnTitles: (status) => store.getState().board.columns[status].map(({ title }) => title),
  };
}

/** Opens the real store on real SQLite. Opening it again with the same `services` is a restart. */
export async function createTestStore({
  services = createTestServices(),
  ...data
}: TestOptions = {}): Promise<TestStore> {
  const testStore = inspectStore(await openStore(services), services);
  if (Object.keys(data).length > 0) {
    await testStore.dispatch(replaceAllData({ tasks: [], ...data }));
    await testStore.waitForIdle();
  }
  return testStore;
}
