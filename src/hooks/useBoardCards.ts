import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { CardActions } from '@/components/Board/cardActions';
import type { CardContent } from '@/components/Board/cardContent';
import type { CardMenuProps } from '@/components/Board/CardMenu';
import { playSuccessHaptic } from '@/components/ui';
import { getVisibleColumns } from '@/domain/boardColumns';
import type { Task, TaskStatus } from '@/domain/task';
import { getNeighborsAt } from '@/domain/taskOrder';
import {
  selectLoadedTask,
  selectOpenDependencyCount,
  selectOpenTasks,
  selectTagsById,
} from '@/store/selectors';
import type { RootState } from '@/store/store';
import { updateSettings } from '@/store/thunks/settings';
import { deleteTask, duplicateTask, moveTask, updateTask } from '@/store/thunks/tasks';

import { useOpenTask } from './useOpenTask';
import { useAppSelector, useAppStore, useRunThunk } from './useStore';

export interface BoardCardsModel {
  cardActions: CardActions;
  /** Null until a menu has been opened. */
  cardMenu: CardMenuProps | null;
  /** Counts the cards moved to Done since the board mounted. */
  completionCount: number;
  getCardContent: (task: Task) => CardContent;
}

interface MenuState {
  /** Shown while the menu closes over a task that has left the board. */
  openedTask: Task;
  isOpen: boolean;
}

function getVisibleTasks(state: RootState, status: TaskStatus): Task[] {
  const columns = getVisibleColumns(state.board, new Date());
  return columns.find((column) => column.status === status)?.tasks ?? [];
}

/** The handlers read the store when they run, so they keep their identity across edits. */
function useCardActions(
  setMenu: (menu: MenuState) => void,
  setCompletionCount: (update: (count: number) => number) => void,
): CardActions {
  const store = useAppStore();
  const runThunk = useRunThunk();
  const openTask = useOpenTask();

  const moveCard: CardActions['moveCard'] = async (taskId, status, index) => {
    const state = store.getState();
    const visibleTasks = getVisibleTasks(state, status);
    if (visibleTasks[index]?.id === taskId) return true;

    const wasDone = selectLoadedTask(state, taskId)?.status === 'done';
    const neighbors = getNeighborsAt(visibleTasks, taskId, index);
    const isStored = await runThunk(moveTask(taskId, status, neighbors));
    if (isStored && status === 'done' && !wasDone) {
      playSuccessHaptic();
      setCompletionCount((count) => count + 1);
    }
    return isStored;
  };

  return {
    openTask,
    moveCard,
    stepCard: (taskId, step) => {
      const task = selectLoadedTask(store.getState(), taskId);
      if (!task) return;
      const visibleTasks = getVisibleTasks(store.getState(), task.status);
      const index = visibleTasks.indexOf(task) + step;
      if (visibleTasks[index]) void moveCard(taskId, task.status, index);
      else AccessibilityInfo.announceForAccessibility(`Already ${step < 0 ? 'first' : 'last'}`);
    },
    openCardMenu: (taskId) => {
      const openedTask = selectLoadedTask(store.getState(), taskId);
      if (openedTask) setMenu({ openedTask, isOpen: true });
    },
    dismissDragHint: () => {
      if (store.getState().settings.hasSeenDragHint) return;
      void runThunk(updateSettings({ hasSeenDragHint: true }));
    },
  };
}

/** Maps the id of each task that has dependencies to the number that are still open. */
function selectOpenDependencyCounts(state: RootState): Record<string, number> {
  const dependentTasks = selectOpenTasks(state).filter((task) => task.dependsOn.length > 0);
  return Object.fromEntries(
    dependentTasks.map((task) => [task.id, selectOpenDependencyCount(state, task)]),
  );
}

function useCardContent(): (task: Task) => CardContent {
  const tagsById = useAppSelector(selectTagsById);
  const dependencyCounts = useAppSelector(selectOpenDependencyCounts, shallowEqual);
  return (task) => ({
    task,
    tags: task.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []),
    openDependencyCount: dependencyCounts[task.id] ?? 0,
  });
}

/** The content of the board's cards and everything that the user can do to one. */
export function useBoardCards(): BoardCardsModel {
  const runThunk = useRunThunk();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const [completionCount, setCompletionCount] = useState(0);
  const cardActions = useCardActions(setMenu, setCompletionCount);
  const getCardContent = useCardContent();
  const menuTask = useAppSelector(
    (state) => menu && (selectLoadedTask(state, menu.openedTask.id) ?? menu.openedTask),
  );

  const closeMenu = (): void => setMenu((current) => current && { ...current, isOpen: false });
  const cardMenu: CardMenuProps | null = menuTask && {
    task: menuTask,
    isOpen: menu?.isOpen ?? false,
    onClose: closeMenu,
    onMove: (status) => {
      closeMenu();
      void cardActions.moveCard(menuTask.id, status, 0);
    },
    onUpdate: (draft) => void runThunk(updateTask(menuTask.id, draft)),
    onDuplicate: () => void runThunk(duplicateTask(menuTask.id)),
    onDelete: () => void runThunk(deleteTask(menuTask.id)),
  };

  return { cardActions, cardMenu, completionCount, getCardContent };
}
