import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, NO_ENTITLEMENT } from '@/domain/entitlement';

interface EntitlementState {
  /** As last verified. Read it through `applyOfflineGrace`. */
  cached: Entitlement;
  /** The receipt that the server has verified since launch, if any. */
  verifiedReceipt: string | null;
}

const initialState: EntitlementState = { cached: NO_ENTITLEMENT, verifiedReceipt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement(state, action: PayloadAction<Entitlement>) {
      state.cached = action.payload;
    },
    setVerifiedReceipt(state, action: PayloadAction<string>) {
      state.verifiedReceipt = action.payload;
    },
  },
});

export const entitlementActions = entitlementSlice.actions;
