import { useNow } from '@/components/Clock/ClockContext';
import { selectOpenTasks } from '@/store/selectors';
import { remindersActions } from '@/store/slices/remindersSlice';
import type { RootState } from '@/store/store';
import { openExactAlarmSettings, openSystemSettings } from '@/store/thunks/externalPages';
import { reconcileReminders, requestReminderPermission } from '@/store/thunks/reminders';
import { updateSettings } from '@/store/thunks/settings';

import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

export type ReminderProblem = 'denied' | 'undetermined' | 'inexact' | 'failed';

interface ReminderNotice {
  problem: ReminderProblem;
  resolve: () => void;
  dismiss: () => void;
}

function findProblem({ reminders, settings }: RootState): ReminderProblem | null {
  const { permission, hasFailed, isNoticeDismissed } = reminders;
  if (!settings.remindersEnabled || isNoticeDismissed) return null;
  if (hasFailed) return 'failed';
  if (!permission) return null;
  if (permission.status !== 'granted') return permission.status;
  return permission.canScheduleExact || settings.hasDismissedExactAlarmOffer ? null : 'inexact';
}

/** Returns what keeps reminders from arriving on time, once an open task needs one. */
export function useReminderNotice(): ReminderNotice | null {
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const nowTimestamp = useNow().toISOString();
  const problem = useAppSelector((state) => {
    const found = findProblem(state);
    const isRelevant =
      found !== null &&
      selectOpenTasks(state).some(({ dueAt }) => dueAt !== null && dueAt > nowTimestamp);
    return isRelevant ? found : null;
  });
  if (problem === null) return null;

  const resolvers = {
    denied: openSystemSettings(),
    undetermined: requestReminderPermission(),
    inexact: openExactAlarmSettings(),
    failed: reconcileReminders('launch'),
  };
  const dismiss = (): void => {
    if (problem === 'inexact') void runThunk(updateSettings({ hasDismissedExactAlarmOffer: true }));
    else dispatch(remindersActions.dismissNotice());
  };

  return {
    problem,
    resolve: () => void runThunk(resolvers[problem]),
    dismiss,
  };
}
