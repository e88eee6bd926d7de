import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { Category } from '@/domain/category';
import { getNextTagColor, type Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';

export interface BoardData {
  tasks: Task[];
  tags: Tag[];
  categories: Category[];
}

/** A task with its tags and category by name. The first `doneSubtaskCount` subtasks are done. */
export interface TaskOutline extends Partial<Omit<Task, 'subtasks' | 'tagIds' | 'categoryId'>> {
  title: string;
  tagNames?: readonly string[];
  categoryName?: string;
  subtaskTitles?: readonly string[];
  doneSubtaskCount?: number;
}

const ID_PREFIXES = { task: 1, subtask: 2, tag: 3, category: 4 };

/** Returns a UUID that depends only on `kind` and `index`. */
export function createId(kind: keyof typeof ID_PREFIXES, index: number): string {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns the ISO instant of local time `hours`:00, `dayOffset` days from `now`. */
export function getLocalTime(now: Date, dayOffset: number, hours: number): string {
  const clockTime = { hours, minutes: 0, seconds: 0, milliseconds: 0 };
  return set(addDays(now, dayOffset), clockTime).toISOString();
}

/**
 * Completes `outlines`. The task at index `i` has the id `createId('task', i)`, and each column
 * keeps the order of `outlines`. Tags take the palette's colours in the order of `tagNames`.
 */
export function buildBoard(
  outlines: readonly TaskOutline[],
  tagNames: readonly string[],
  now: Date,
): BoardData {
  const tags: Tag[] = [];
  for (const name of tagNames) {
    tags.push({ id: createId('tag', tags.length), name, color: getNextTagColor(tags) });
  }
  const categoryNames = [...new Set(outlines.flatMap(({ categoryName }) => categoryName ?? []))];
  const categories = categoryNames.map((name, index) => ({
    id: createId('category', index),
    name,
  }));
  const defaultCreatedAt = subDays(now, 5).toISOString();
  let subtaskCount = 0;

  function buildTask(outline: TaskOutline, index: number): Task {
    const { tagNames: names, categoryName, subtaskTitles, doneSubtaskCount, ...fields } = outline;
    const id = createId('task', index);
    const createdAt = fields.createdAt ?? defaultCreatedAt;
    return {
      id,
      description: '',
      notes: '',
      status: 'todo',
      priority: 'medium',
      dueAt: null,
      tagIds: tags.filter(({ name }) => names?.includes(name)).map((tag) => tag.id),
      categoryId: categories.find(({ name }) => name === categoryName)?.id ?? null,
      sortIndex: index,
      createdAt,
      updatedAt: fields.completedAt ?? createdAt,
      completedAt: null,
      source: 'manual',
      phase: null,
      dependsOn: [],
      subtasks: (subtaskTitles ?? []).map((title, sortIndex) => ({
        id: createId('subtask', subtaskCount++),
        taskId: id,
        title,
        done: sortIndex < (doneSubtaskCount ?? 0),
        sortIndex,
      })),
      repeatFrequency: null,
      repeatAnchorAt: fields.repeatFrequency ? (fields.dueAt ?? null) : null,
      hasSuccessor: false,
      snoozedUntil: null,
      ...fields,
    };
  }

  return { tasks: outlines.map(buildTask), tags, categories };
}
