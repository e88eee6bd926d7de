import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { allDataDeleted, dataCommitted } from '../actions';

/** Counts commits, so that a result read from SQLite can tell when it is stale. */
export const revisionSlice = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(dataCommitted, allDataDeleted), (revision) => revision + 1),
});
