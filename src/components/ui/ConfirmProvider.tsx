import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Hosts the dialog of `useConfirm`. Mount it around `BottomSheetModalProvider` to cover sheets. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/**
 * Returns a function that asks a question in a dialog. It resolves to false on cancel, a backdrop
 * press, Android's back button, or when a newer question replaces it.
 *
 * @example
 * if (await confirm({ title: 'Delete this task?', confirmLabel: 'Delete', isDestructive: true })) {}
 */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
