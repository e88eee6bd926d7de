import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { isWeekend } from 'date-fns/isWeekend';

import { DAY_MS } from '@/constants/time';

import type { RepeatFrequency, Task } from './task';
import { copyTask } from './taskUpdate';

interface RepeatPeriod {
  addPeriods: (date: Date, periodCount: number) => Date;
  maxDayCount: number;
}

const REPEAT_PERIODS: Record<RepeatFrequency, RepeatPeriod> = {
  daily: { addPeriods: addDays, maxDayCount: 1 },
  weekdays: { addPeriods: addDays, maxDayCount: 1 },
  weekly: { addPeriods: addWeeks, maxDayCount: 7 },
  monthly: { addPeriods: addMonths, maxDayCount: 31 },
  yearly: { addPeriods: addYears, maxDayCount: 366 },
};

/**
 * Returns the first occurrence of the series that is later than `after`. Occurrences count from
 * `anchor` in local time, so neither a short month nor a DST gap shifts the ones that follow.
 */
export function getNextOccurrence(frequency: RepeatFrequency, anchor: Date, after: Date): Date {
  const { addPeriods, maxDayCount } = REPEAT_PERIODS[frequency];
  const elapsedPeriodCount = Math.floor(
    (after.getTime() - anchor.getTime()) / (maxDayCount * DAY_MS),
  );
  for (let periodCount = Math.max(elapsedPeriodCount, 1); ; periodCount += 1) {
    const occurrence = addPeriods(anchor, periodCount);
    const isSkipped = frequency === 'weekdays' && isWeekend(occurrence);
    if (occurrence > after && !isSkipped) return occurrence;
  }
}

/** Returns the next task of the series that `task` belongs to, or null if none is owed. */
export function buildSuccessor(task: Task, now: Date, createId: () => string): Task | null {
  const { repeatFrequency, repeatAnchorAt, dueAt } = task;
  if (task.hasSuccessor || !repeatFrequency || !repeatAnchorAt || !dueAt) return null;

  const after = new Date(Math.max(Date.parse(dueAt), now.getTime()));
  const nextDueAt = getNextOccurrence(repeatFrequency, new Date(repeatAnchorAt), after);
  const copy = copyTask(task, { status: 'todo', dueAt: nextDueAt.toISOString() }, now, createId);
  return { ...copy, repeatAnchorAt, dependsOn: [] };
}
