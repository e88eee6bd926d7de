import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import type { Task } from './task';

export const REMINDER_OFFSETS = ['day', 'hour', 'snooze'] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const REMINDER_LEAD_TIMES_MS = { day: DAY_MS, hour: HOUR_MS };
export const SNOOZE_DURATION_MS = 15 * MINUTE_MS;

export interface PlannedReminder {
  taskId: string;
  offset: ReminderOffset;
  fireAt: string;
}

export type ReminderSource = Pick<Task, 'id' | 'status' | 'dueAt'> &
  Partial<Pick<Task, 'snoozedUntil'>>;

/** Returns when `task`'s reminder for `offset` fires, in the past too, or null if it has none. */
export function getFireTimeMs(task: ReminderSource, offset: ReminderOffset): number | null {
  if (task.status === 'done' || task.dueAt === null) return null;
  if (offset === 'snooze') return task.snoozedUntil ? Date.parse(task.snoozedUntil) : null;
  return Date.parse(task.dueAt) - REMINDER_LEAD_TIMES_MS[offset];
}

/** Returns the soonest `maxReminderCount` reminders that fire after `now`, soonest first. */
export function planReminders(
  tasks: readonly ReminderSource[],
  now: Date,
  maxReminderCount: number,
): PlannedReminder[] {
  const reminders: { taskId: string; offset: ReminderOffset; fireAtMs: number }[] = [];
  for (const task of tasks) {
    for (const offset of REMINDER_OFFSETS) {
      const fireAtMs = getFireTimeMs(task, offset);
      if (fireAtMs !== null && fireAtMs > now.getTime()) {
        reminders.push({ taskId: task.id, offset, fireAtMs });
      }
    }
  }
  // The id breaks ties, so that reordering cards never changes which reminders are scheduled.
  return reminders
    .sort((left, right) => left.fireAtMs - right.fireAtMs || (left.taskId < right.taskId ? -1 : 1))
    .slice(0, maxReminderCount)
    .map(({ taskId, offset, fireAtMs }) => ({
      taskId,
      offset,
      fireAt: new Date(fireAtMs).toISOString(),
    }));
}
