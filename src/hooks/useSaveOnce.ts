import { useRef, useState } from 'react';

import { playErrorHaptic } from '@/components/ui';
import type { AppThunk } from '@/store/store';
import { getErrorMessage } from '@/store/thunks/toast';

import { useAppDispatch } from './useStore';

interface SaveOnce {
  /** Stays true after a success, while the screen closes. */
  isSaving: boolean;
  saveError: string | null;
  /** Resolves to true for the one call that stores `thunk`. Only a failure allows another. */
  runSave: (thunk: AppThunk<Promise<unknown>>) => Promise<boolean>;
}

/** The state of a save that closes its screen. */
export function useSaveOnce(): SaveOnce {
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  // A second tap can arrive before `isSaving` has disabled the button.
  const isLockedRef = useRef(false);

  async function runSave(thunk: AppThunk<Promise<unknown>>): Promise<boolean> {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setIsSaving(true);
    setSaveError(null);

    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      isLockedRef.current = false;
      setIsSaving(false);
      setSaveError(getErrorMessage(error));
      playErrorHaptic();
      return false;
    }
  }

  return { isSaving, saveError, runSave };
}
