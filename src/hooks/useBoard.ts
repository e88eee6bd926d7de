import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { CardContent } from '@/components/Board/cardContent';
import { useNow } from '@/components/Clock/ClockContext';
import { getVisibleColumns, toggleValue, type VisibleColumn } from '@/domain/boardColumns';
import { type BoardFilter, EMPTY_FILTER } from '@/domain/boardFilter';
import type { Tag } from '@/domain/tag';
import type { Task, TaskStatus } from '@/domain/task';
import { selectBoard, selectOpenTaskIds, selectTags, selectTagsById } from '@/store/selectors';
import { updateFilter } from '@/store/thunks/board';

import { useOpenTask } from './useOpenTask';
import { useAppSelector, useRunThunk } from './useStore';

interface BoardModel {
  hasTasks: boolean;
  columns: VisibleColumn[];
  filter: BoardFilter;
  tags: Tag[];
  isQuickAddOpen: boolean;
  setIsQuickAddOpen: (isOpen: boolean) => void;
  getCardContent: (task: Task) => CardContent;
  openTask: (taskId: string) => void;
  openSearch: () => void;
  addTask: (status: TaskStatus) => void;
  toggleTag: (tagId: string) => void;
  clearFilter: () => void;
}

export function useBoard(): BoardModel {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const board = useAppSelector(selectBoard);
  const tagsById = useAppSelector(selectTagsById);
  const openTaskIds = useAppSelector(selectOpenTaskIds);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  return {
    hasTasks: openTaskIds.size + board.doneTotalCount > 0,
    columns: getVisibleColumns(board, useNow()),
    filter: board.filter,
    tags: useAppSelector(selectTags),
    isQuickAddOpen,
    setIsQuickAddOpen,
    getCardContent: (task) => ({
      task,
      tags: task.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []),
      openDependencyCount:
        task.status === 'done' ? 0 : task.dependsOn.filter((id) => openTaskIds.has(id)).length,
    }),
    openTask: useOpenTask(),
    openSearch: () => navigation.navigate('Search'),
    addTask: (status) => navigation.navigate('TaskEditor', { draft: { status } }),
    toggleTag: (tagId) =>
      void runThunk(
        updateFilter((filter) => ({ ...filter, tagIds: toggleValue(filter.tagIds, tagId) })),
      ),
    clearFilter: () => void runThunk(updateFilter(() => EMPTY_FILTER)),
  };
}
