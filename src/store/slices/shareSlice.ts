import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PendingShare, ShareDraft } from '@/domain/shareDraft';

import { allDataDeleted } from '../actions';

/** Why a share has nothing to save. */
export type ShareRejection = 'empty' | 'filesOnly';

interface ShareState {
  /** Oldest first. The Share Sheet shows the first. */
  queue: PendingShare[];
  rejection: ShareRejection | null;
}

const INITIAL_STATE: ShareState = { queue: [], rejection: null };

export const shareSlice = createSlice({
  name: 'share',
  initialState: INITIAL_STATE,
  reducers: {
    enqueueShares(state, action: PayloadAction<PendingShare[]>) {
      const isNew = (share: PendingShare): boolean =>
        state.queue.every(({ id }) => id !== share.id);
      state.queue.push(...action.payload.filter(isNew));
    },
    editDraft(state, action: PayloadAction<{ shareId: string; fields: Partial<ShareDraft> }>) {
      const share = state.queue.find(({ id }) => id === action.payload.shareId);
      if (!share) return;
      Object.assign(share.draft, action.payload.fields);
      share.isEdited = true;
    },
    removeShare(state, action: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== action.payload);
    },
    setRejection(state, action: PayloadAction<ShareRejection | null>) {
      state.rejection = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => INITIAL_STATE),
});

export const shareActions = shareSlice.actions;
