import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { type ConfirmOptions, useConfirm } from '@/components/ui';

/**
 * While `isGuarded`, asks `question` before the screen is removed by a button, a gesture or
 * Android's back button. Returns a function that disables the guard, for leaving after a save.
 */
export function useLeaveGuard(isGuarded: boolean, question: ConfirmOptions): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isDisabledRef.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
