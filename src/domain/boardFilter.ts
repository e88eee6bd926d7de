import { endOfDay } from 'date-fns/endOfDay';

import type { Priority, Task } from './task';

export type DueFilter = 'today' | 'overdue';

/** An empty list or null leaves that criterion out. */
export interface BoardFilter {
  tagIds: string[];
  priorities: Priority[];
  due: DueFilter | null;
}

export const EMPTY_FILTER: BoardFilter = { tagIds: [], priorities: [], due: null };

export function isFilterActive(filter: BoardFilter): boolean {
  return filter.tagIds.length > 0 || filter.priorities.length > 0 || filter.due !== null;
}

/** Returns a function that tells whether a task is overdue, due later today or neither. */
export function createDueClassifier(
  now: Date,
): (task: Pick<Task, 'status' | 'dueAt'>) => DueFilter | null {
  const nowTimestamp = now.toISOString();
  const endOfDayTimestamp = endOfDay(now).toISOString();
  return ({ status, dueAt }) => {
    if (status === 'done' || dueAt === null || dueAt > endOfDayTimestamp) return null;
    return dueAt <= nowTimestamp ? 'overdue' : 'today';
  };
}

function matchesTagsAndPriority(task: Task, { tagIds, priorities }: BoardFilter): boolean {
  return (
    (tagIds.length === 0 || task.tagIds.some((tagId) => tagIds.includes(tagId))) &&
    (priorities.length === 0 || priorities.includes(task.priority))
  );
}

/** Returns the matching tasks, or `tasks` itself when the filter is empty. */
export function filterTasks(tasks: Task[], filter: BoardFilter, now: Date): Task[] {
  if (!isFilterActive(filter)) return tasks;
  const classifyDue = createDueClassifier(now);
  return tasks.filter(
    (task) =>
      matchesTagsAndPriority(task, filter) &&
      (filter.due === null || classifyDue(task) === filter.due),
  );
}

/** A done task is never due, so it matches no due filter at any time. */
export function matchesDoneFilter(task: Task, filter: BoardFilter): boolean {
  return filter.due === null && matchesTagsAndPriority(task, filter);
}
