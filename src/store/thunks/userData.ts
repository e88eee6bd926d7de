import { deleteUserData, purgeDeletedData } from '@/db/repositories/userData';

import { allDataDeleted } from '../actions';
import type { AppThunk } from '../store';

/** Erases the user's data, settings and notifications. The entitlement stays. */
export const deleteAllData =
  (): AppThunk =>
  (dispatch, _getState, { database, services, reminderQueue }) =>
    // In the reminder queue, so that no reconciliation schedules a task that it read earlier.
    reminderQueue.add(async () => {
      await database.runExclusive(async (session, transact) => {
        await transact(() => deleteUserData(session));
        dispatch(allDataDeleted());
        await purgeDeletedData(session);
      });
      await services.scheduler.cancelAll();
    });
