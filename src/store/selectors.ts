import { createSelector } from '@reduxjs/toolkit';

import type { Board } from '@/domain/board';
import type { Category } from '@/domain/category';
import type { Settings } from '@/domain/settings';
import type { Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';

import type { RootState } from './store';

export const selectBoard = (state: RootState): Board => state.board;
export const selectTags = (state: RootState): Tag[] => state.labels.tags;
export const selectCategories = (state: RootState): Category[] => state.labels.categories;
export const selectSettings = (state: RootState): Settings => state.settings;

export const selectTagsById = createSelector(
  [selectTags],
  (tags): ReadonlyMap<string, Tag> => new Map(tags.map((tag) => [tag.id, tag])),
);

/** Every task that is not done, whatever the board's filter. */
export const selectOpenTasks = createSelector(
  [
    (state: RootState) => state.board.columns.todo,
    (state: RootState) => state.board.columns.in_progress,
    (state: RootState) => state.board.columns.blocked,
  ],
  (todo, inProgress, blocked): Task[] => todo.concat(inProgress, blocked),
);

const selectOpenTaskIds = createSelector(
  [selectOpenTasks],
  (tasks): ReadonlySet<string> => new Set(tasks.map((task) => task.id)),
);

/** Returns the task if it is open or on a loaded page of Done. */
export function selectLoadedTask(state: RootState, taskId: string): Task | undefined {
  const hasId = (task: Task): boolean => task.id === taskId;
  return selectOpenTasks(state).find(hasId) ?? state.board.columns.done.find(hasId);
}

/** The number in a card's "Waits on 2". */
export function selectOpenDependencyCount(state: RootState, task: Task): number {
  if (task.status === 'done') return 0;
  return task.dependsOn.filter((taskId) => selectOpenTaskIds(state).has(taskId)).length;
}
