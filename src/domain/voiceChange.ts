import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

import { getDefaultDueTime } from './dueDate';
import type { Task } from './task';
import type { ProposedChange } from './taskProposal';

export type ChangedFields = Partial<Pick<Task, 'status' | 'priority' | 'dueAt'>>;

function setTimeOfDay(day: Date, hours: number, minutes: number): Date {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Completes a spoken date or time from the task's current due time, in the local time zone. */
function resolveDueTime(change: ProposedChange, dueAt: string | null, now: Date): Date | null {
  const current = dueAt === null ? null : new Date(dueAt);
  const day = change.dueDate === null ? null : parseISO(change.dueDate);

  if (change.dueTime === null) {
    if (!day) return current;
    if (!current) return getDefaultDueTime(day, now);
    return setTimeOfDay(day, current.getHours(), current.getMinutes());
  }

  const [hours = 0, minutes = 0] = change.dueTime.split(':').map(Number);
  const knownDay = day ?? current;
  if (knownDay) return setTimeOfDay(knownDay, hours, minutes);
  const today = setTimeOfDay(now, hours, minutes);
  return today > now ? today : addDays(today, 1);
}

/** Returns the fields of `task` that `change` alters. It is empty when nothing would differ. */
export function getChangedFields(change: ProposedChange, task: Task, now: Date): ChangedFields {
  const status = change.status ?? task.status;
  const priority = change.priority ?? task.priority;
  const dueTime = change.removesDueDate ? null : resolveDueTime(change, task.dueAt, now);
  const dueAt = dueTime?.toISOString() ?? null;
  return {
    ...(status !== task.status && { status }),
    ...(priority !== task.priority && { priority }),
    ...(dueAt !== task.dueAt && { dueAt }),
  };
}
