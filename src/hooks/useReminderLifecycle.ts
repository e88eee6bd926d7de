import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { findTask } from '@/db/repositories/taskQueries';
import type { NotificationResponse } from '@/services/scheduler';
import { toastActions } from '@/store/slices/toastSlice';
import { runQuery } from '@/store/thunks/query';
import { reconcileReminders } from '@/store/thunks/reminders';
import { snoozeTask, updateTask } from '@/store/thunks/tasks';
import { MISSING_TASK_MESSAGE } from '@/store/thunks/toast';

import { useForegroundEffect } from './useForegroundEffect';
import { useOpenTask } from './useOpenTask';
import { useAppDispatch, useRunThunk } from './useStore';

/** Reconciles reminders on launch and foreground, and handles taps on them. Mount it once. */
export function useReminderLifecycle(): void {
  const { scheduler } = useServices();
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const openTask = useOpenTask();

  useEffect(() => {
    void dispatch(reconcileReminders('launch'));
  }, [dispatch]);
  useForegroundEffect(() => void dispatch(reconcileReminders('foreground')));

  const openExistingTask = async (taskId: string): Promise<void> => {
    if (await dispatch(runQuery((session) => findTask(session, taskId)))) openTask(taskId);
    else dispatch(toastActions.showToast({ message: MISSING_TASK_MESSAGE, tone: 'info' }));
  };

  const handleResponse = useEffectEvent(({ taskId, action }: NotificationResponse): void => {
    // The refill notice has no task. Opening the app was its purpose.
    if (taskId === null) return;
    if (action === 'markDone') void runThunk(updateTask(taskId, { status: 'done' }));
    else if (action === 'snooze') void runThunk(snoozeTask(taskId));
    else void runThunk(() => openExistingTask(taskId));
  });
  useEffect(
    () => scheduler.subscribeToResponses((response) => handleResponse(response)),
    [scheduler],
  );
}
