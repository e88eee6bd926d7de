import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Labels } from '@/domain/labels';

import { allDataDeleted } from '../actions';

const initialState: Labels = { tags: [], categories: [] };

export const labelsSlice = createSlice({
  name: 'labels',
  initialState,
  reducers: {
    setLabels: (_state, action: PayloadAction<Labels>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const labelsActions = labelsSlice.actions;
