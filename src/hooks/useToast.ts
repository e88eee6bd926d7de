import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import type { ToastData } from '@/components/ui';
import { toastActions } from '@/store/slices/toastSlice';
import { undoCommit } from '@/store/thunks/undo';

import { useOpenTask } from './useOpenTask';
import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

interface ToastModel {
  toast: ToastData<string> | null;
  dismissToast: (id: string) => void;
}

/** On a newly opened screen, "Undo" would seem to apply to that screen's content. */
function useDismissUndoOnPush(): void {
  const navigation = use(NavigationContainerRefContext);
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!navigation) return;
    const getStackDepth = (): number => navigation.getRootState()?.routes.length ?? 0;
    let previousDepth = getStackDepth();
    return navigation.addListener('state', () => {
      const depth = getStackDepth();
      if (depth > previousDepth) dispatch(toastActions.dismissUndoToast());
      previousDepth = depth;
    });
  }, [navigation, dispatch]);
}

export function useToast(): ToastModel {
  const state = useAppSelector(({ toast }) => toast);
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const openTask = useOpenTask();
  useDismissUndoOnPush();

  const dismissToast = (id: string): void => void dispatch(toastActions.dismissToast(id));
  if (!state) return { toast: null, dismissToast };

  const { id, message, tone, undo, viewTaskId } = state;
  const actions = [
    ...(viewTaskId ? [{ label: 'View', onPress: () => openTask(viewTaskId) }] : []),
    ...(undo ? [{ label: 'Undo', onPress: () => void runThunk(undoCommit(undo)) }] : []),
  ];
  return { toast: { id, message, tone, actions }, dismissToast };
}
