import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AiRequest } from '@/domain/aiRequest';

import { allDataDeleted } from '../actions';

interface AssistantState {
  /** Newest first. */
  history: AiRequest[];
  isOnline: boolean;
  /** How often all data was deleted since launch. */
  resetCount: number;
}

const initialState: AssistantState = { history: [], isOnline: true, resetCount: 0 };

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    setHistory(state, action: PayloadAction<AiRequest[]>) {
      state.history = action.payload;
    },
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(allDataDeleted, (state) => {
      state.history = [];
      state.resetCount += 1;
    }),
});

export const assistantActions = assistantSlice.actions;
