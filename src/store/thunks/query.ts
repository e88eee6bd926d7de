import type { Session } from '@/db/database';

import type { AppThunk } from '../store';

/** Runs a read-only repository function. */
export const runQuery =
  <Result>(query: (session: Session) => Promise<Result>): AppThunk<Promise<Result>> =>
  (_dispatch, _getState, { database }) =>
    database.runExclusive(query);
