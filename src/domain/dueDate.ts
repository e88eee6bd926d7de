import { set } from 'date-fns/set';

import type { Task } from './task';

/** Returns the due time for a date given without one: 17:00, or 23:59 once that has passed. */
export function getDefaultDueTime(day: Date, now: Date): Date {
  const endOfWork = set(day, { hours: 17, minutes: 0, seconds: 0, milliseconds: 0 });
  return endOfWork > now ? endOfWork : set(endOfWork, { hours: 23, minutes: 59 });
}

export function isOverdue({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>, now: Date): boolean {
  return status !== 'done' && dueAt !== null && dueAt <= now.toISOString();
}
