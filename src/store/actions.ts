// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** Tasks, tags or categories changed in SQLite. Queries rerun, and a pending Undo expires. */
export const dataCommitted = createAction('data/committed');

/** The user's data is gone from SQLite. A slice that holds any of it resets. */
export const allDataDeleted = createAction('data/allDeleted');
