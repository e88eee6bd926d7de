import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { DeletedLabel } from '@/domain/labelEditing';
import type { Labels } from '@/domain/labels';
import type { TaskChange } from '@/domain/task';

import { allDataDeleted, dataCommitted } from '../actions';
import { shareActions } from './shareSlice';

/** How to reverse a commit. Valid only while the store is still at `revision`. */
export type UndoRecord = { revision: number } & (
  | { kind: 'tasks'; changes: TaskChange[]; createdLabels: Labels }
  | { kind: 'columnOrder'; taskIds: string[] }
  | { kind: 'label'; label: DeletedLabel }
);

export interface ToastContent {
  message: string;
  tone: 'success' | 'info' | 'error';
  /** Adds a View action that opens this task. */
  viewTaskId?: string;
  /** Adds an Undo action. */
  undo?: UndoRecord;
}

export type ToastState = (ToastContent & { id: string }) | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastState,
  reducers: {
    showToast: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_state, action: PayloadAction<NonNullable<ToastState>>) => action.payload,
    },
    dismissToast: (state, action: PayloadAction<string>) =>
      state?.id === action.payload ? null : state,
    dismissUndoToast: (state) => (state?.undo ? null : state),
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataCommitted, (state) => (state?.undo ? null : state))
      .addCase(shareActions.enqueueShares, (state, { payload }) =>
        state?.undo && payload.length > 0 ? null : state,
      )
      .addCase(allDataDeleted, () => null),
});

export const toastActions = toastSlice.actions;
