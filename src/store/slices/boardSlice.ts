import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Board } from '@/domain/board';
import { EMPTY_FILTER } from '@/domain/boardFilter';

import { allDataDeleted } from '../actions';

const initialState: Board = {
  columns: { todo: [], in_progress: [], blocked: [], done: [] },
  filter: EMPTY_FILTER,
  doneMatchCount: 0,
  doneTotalCount: 0,
};

/** Set only inside `database.runExclusive`, so that the board changes in the database's order. */
export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    // A shallow freeze keeps Immer from walking every task.
    setBoard: (_state, action: PayloadAction<Board>) => freeze(action.payload),
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const boardActions = boardSlice.actions;
