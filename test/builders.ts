import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { Tag } from '@/domain/tag';
import type { Subtask, Task } from '@/domain/task';

const CREATED_AT = '2026-01-01T09:00:00.000Z';

let nextSortIndex = 0;

/** Returns a valid task. Its id defaults to its title, and it sorts after earlier built tasks. */
export function buildTestTask(overrides: Partial<Task> = {}): Task {
  nextSortIndex += 1;
  const title = overrides.title ?? overrides.id ?? `Task ${nextSortIndex}`;
  return {
    id: title,
    title,
    description: '',
    notes: '',
    status: 'todo',
    priority: 'medium',
    dueAt: null,
    tagIds: [],
    categoryId: null,
    sortIndex: nextSortIndex,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: overrides.status === 'done' ? CREATED_AT : null,
    source: 'manual',
    phase: null,
    dependsOn: [],
    subtasks: [],
    repeatFrequency: null,
    repeatAnchorAt: overrides.repeatFrequency ? (overrides.dueAt ?? null) : null,
    hasSuccessor: false,
    snoozedUntil: null,
    ...overrides,
  };
}

/** Each subtask's id is its title. The first `doneCount` are done. */
export function buildTestSubtasks(taskId: string, titles: string[], doneCount = 0): Subtask[] {
  return titles.map((title, sortIndex) => ({
    id: title,
    taskId,
    title,
    done: sortIndex < doneCount,
    sortIndex,
  }));
}

/** The tag's id is its name. */
export function buildTestTag(name: string): Tag {
  return { id: name, name, color: '#00AEEF' };
}

export function getTimestampInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function getTimestampInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}
