import type { ReminderBlocker } from '@/domain/reminderStatus';
import type { RootState } from '@/store/store';

import { useAppSelector } from './useStore';

function selectBlocker({ settings, reminders }: RootState): ReminderBlocker | null {
  if (!settings.remindersEnabled) return 'off';
  if (reminders.permission && reminders.permission.status !== 'granted') {
    return reminders.permission.status;
  }
  return reminders.hasFailed ? 'failed' : null;
}

/** Returns what keeps the stored tasks from getting reminders. */
export function useReminderBlocker(): ReminderBlocker | null {
  return useAppSelector(selectBlocker);
}

/** As `useReminderBlocker`, for an unsaved task: saving retries, and asks for permission once. */
export function useDraftReminderBlocker(): ReminderBlocker | null {
  return useAppSelector((state) => {
    const blocker = selectBlocker(state);
    const willAsk = blocker === 'undetermined' && !state.reminders.hasRequestedPermission;
    return willAsk || blocker === 'failed' ? null : blocker;
  });
}
