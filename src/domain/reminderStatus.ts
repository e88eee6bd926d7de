import { DAYS_PER_WEEK } from '@/constants/time';

import type { DateFormatter } from './dateFormat';
import { planReminders, REMINDER_OFFSETS, type ReminderSource } from './reminders';

/** What keeps every reminder from being scheduled: the app's setting, the permission or an error. */
export type ReminderBlocker = 'off' | 'denied' | 'undetermined' | 'failed';

export type ReminderStatus =
  | { kind: 'scheduled'; fireTimes: string[] }
  | { kind: 'undated' | 'done' | 'tooLate' | ReminderBlocker };

/** Returns the reminders that `task` will still get, or the reason why it gets none. */
export function getReminderStatus(
  task: Omit<ReminderSource, 'id'>,
  blocker: ReminderBlocker | null,
  now: Date,
): ReminderStatus {
  if (task.dueAt === null) return { kind: 'undated' };
  if (task.status === 'done') return { kind: 'done' };

  const reminders = planReminders([{ id: '', ...task }], now, REMINDER_OFFSETS.length);
  if (reminders.length === 0) return { kind: 'tooLate' };
  if (blocker) return { kind: blocker };
  return { kind: 'scheduled', fireTimes: reminders.map(({ fireAt }) => fireAt) };
}

/** Returns "Today 4:00 PM", "Wed 4:00 PM" within a week, and "Jan 30, 4:00 PM" after that. */
export function formatFireTime(fireAt: string, now: Date, formatter: DateFormatter): string {
  const dayOffset = formatter.getDayOffset(fireAt, now);
  const time = formatter.formatTime(fireAt);
  if (dayOffset === 0) return `Today ${time}`;
  if (dayOffset < DAYS_PER_WEEK) return `${formatter.formatWeekday(fireAt)} ${time}`;
  return `${formatter.formatMonthDay(fireAt)}, ${time}`;
}
