import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AiRequest } from '@/domain/aiRequest';

import { allDataDeleted } from '../actions';

interface AssistantState {
  /** Newest first. */
  history: AiRequest[];
  isOnline: boolean;
}

const initialState: AssistantState = { history: [], isOnline: true };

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
    }),
});

export const assistantActions = assistantSlice.actions;
