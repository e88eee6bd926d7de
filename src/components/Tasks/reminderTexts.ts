import type { ReminderStatus } from '@/domain/reminderStatus';

type UnscheduledKind = Exclude<ReminderStatus['kind'], 'scheduled'>;

/** Why a task gets no reminder: a short `value` for a row and a `reason` in a full sentence. */
export const NO_REMINDER_TEXTS: Record<UnscheduledKind, { value: string; reason?: string }> = {
  undated: { value: 'Needs a due date' },
  done: { value: 'None', reason: 'This task is done.' },
  tooLate: { value: 'None', reason: 'Both reminder times have passed.' },
  off: { value: 'Off', reason: 'Reminders are turned off in Settings.' },
  denied: { value: 'Not allowed', reason: 'Notifications are off in your phone’s settings.' },
  undetermined: { value: 'Not allowed yet', reason: 'Notifications need your permission.' },
  failed: { value: 'Not set', reason: 'They couldn’t be set. Tap to try again.' },
};
