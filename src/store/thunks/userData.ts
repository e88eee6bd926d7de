import { deleteUserData, purgeDeletedData } from '@/db/repositories/userData';

import { allDataDeleted } from '../actions';
import type { AppThunk } from '../store';

/** Erases the user's data, settings, cached exports and notifications. The entitlement stays. */
export const deleteAllData =
  (): AppThunk =>
  (dispatch, _getState, { database, services, reminderQueue }) =>
    // In the reminder queue, so that no reconciliation schedules a task that it read earlier.
    reminderQueue.add(async () => {
      await database.runExclusive(async (session, transact) => {
        await transact(() => deleteUserData(session));
        dispatch(allDataDeleted());
        services.files.deleteTemporaryFiles();
        await purgeDeletedData(session);
      });
      await services.scheduler.cancelAll();
    });
