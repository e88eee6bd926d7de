import { useEffect } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { assistantActions } from '@/store/slices/assistantSlice';
import type { AppThunk } from '@/store/store';
import { loadHistory } from '@/store/thunks/assistant';
import { loadEntitlement, refreshEntitlement, verifyReceipt } from '@/store/thunks/entitlement';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from './useStore';

/** A failure keeps the cached entitlement and must not interrupt the user. */
const runInBackground =
  (thunk: AppThunk<Promise<unknown>>): AppThunk<void> =>
  (dispatch) => {
    dispatch(thunk).catch((error: unknown) => console.warn('Entitlement refresh failed.', error));
  };

const refreshPremiumState =
  (): AppThunk =>
  async (dispatch, _getState, { services }) => {
    dispatch(assistantActions.setOnline(await services.network.isOnline()));
    await dispatch(refreshEntitlement());
  };

const loadPremiumState = (): AppThunk => async (dispatch) => {
  await Promise.all([dispatch(loadEntitlement()), dispatch(loadHistory())]);
  await dispatch(refreshPremiumState());
};

/** Keeps the entitlement current: at launch, on foreground, on reconnection and on a new receipt. */
export function usePremiumLifecycle(): void {
  const dispatch = useAppDispatch();
  const { billing, network } = useServices();

  useEffect(() => {
    const removeReceiptListener = billing.addReceiptListener((receipt) =>
      dispatch(runInBackground(verifyReceipt(receipt))),
    );
    const removeConnectivityListener = network.addConnectivityListener((isOnline) => {
      dispatch(assistantActions.setOnline(isOnline));
      if (isOnline) dispatch(runInBackground(refreshEntitlement()));
    });
    dispatch(runInBackground(loadPremiumState()));
    return () => {
      removeReceiptListener();
      removeConnectivityListener();
    };
  }, [billing, dispatch, network]);

  useForegroundEffect(() => dispatch(runInBackground(refreshPremiumState())));
}
