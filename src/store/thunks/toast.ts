import { ZodError } from 'zod/v3';

import { isDiskFullError } from '@/db/errors';

import { toastActions } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { TaskNotFoundError } from '../taskWrite';
import { StaleUndoError } from './undo';

export const MISSING_TASK_MESSAGE = 'That task no longer exists.';

/** Words a rejected thunk's error for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof TaskNotFoundError) return MISSING_TASK_MESSAGE;
  if (error instanceof StaleUndoError) return 'That can’t be undone after a later change.';
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (isDiskFullError(error)) return 'Not saved: your phone’s storage is full. Free up some space.';
  return 'That change couldn’t be saved. Please try again.';
}

/** Runs `thunk`, shows its error in a toast and tells whether it succeeded. */
export const runWithErrorToast =
  (thunk: AppThunk<Promise<unknown>>): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      dispatch(toastActions.showToast({ message: getErrorMessage(error), tone: 'error' }));
      return false;
    }
  };
