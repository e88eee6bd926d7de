import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, AppThunk, RootState } from '@/store/store';
import { runWithErrorToast } from '@/store/thunks/toast';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns a dispatch for writes: it shows a failure in a toast and resolves to true on success. */
export function useRunThunk(): (thunk: AppThunk<Promise<unknown>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((thunk) => dispatch(runWithErrorToast(thunk)), [dispatch]);
}
