import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SubtaskHandlers } from '@/components/Tasks/SubtaskList';
import { playSuccessHaptic, useConfirm } from '@/components/ui';
import type { Session } from '@/db/database';
import { findDependentTasks, findTask, findTasksByIds } from '@/db/repositories/taskQueries';
import type { ReminderBlocker } from '@/domain/reminderStatus';
import type { Tag } from '@/domain/tag';
import type { Task, TaskStatus } from '@/domain/task';
import { formatCount } from '@/domain/text';
import { selectCategories, selectTagsById } from '@/store/selectors';
import { openSystemSettings, openUrl } from '@/store/thunks/externalPages';
import { reconcileReminders, requestReminderPermission } from '@/store/thunks/reminders';
import {
  addSubtask,
  deleteSubtask,
  moveSubtask,
  renameSubtask,
  toggleSubtask,
} from '@/store/thunks/subtasks';
import { deleteTask, updateTask } from '@/store/thunks/tasks';

import { type QueryState, useDatabaseQuery } from './useDatabaseQuery';
import { useOpenTask } from './useOpenTask';
import { useReminderBlocker } from './useReminderBlocker';
import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';
import { useTask } from './useTask';

interface TaskLinks {
  /** The tasks that this one waits on. */
  dependencies: Task[];
  /** The tasks that wait on this one. */
  dependents: Task[];
}

interface TaskDetailModel extends TaskLinks {
  query: QueryState<Task | null>;
  /** Null while `query` has no task. */
  task: Task | null;
  tags: Tag[];
  categoryName: string | null;
  reminderBlocker: ReminderBlocker | null;
  subtaskHandlers: SubtaskHandlers;
  changeStatus: (status: TaskStatus) => void;
  resolveReminderBlocker: (blocker: ReminderBlocker) => void;
  openEditor: () => void;
  openTask: (taskId: string) => void;
  openUrl: (url: string) => void;
  confirmDelete: () => void;
}

/** Returning to the board from above one of these would discard its unsaved edits or its answer. */
const STATEFUL_ROUTE_NAMES = ['TaskEditor', 'PlanReview', 'Voice', 'WorkloadReport'];

const NO_LINKS: TaskLinks = { dependencies: [], dependents: [] };

async function findTaskLinks(session: Session, taskId: string): Promise<TaskLinks> {
  const task = await findTask(session, taskId);
  return {
    dependencies: await findTasksByIds(session, task?.dependsOn ?? []),
    dependents: await findDependentTasks(session, taskId),
  };
}

function describeDeletion({ title, subtasks }: Task): string {
  const subtaskPhrase =
    subtasks.length > 0 ? ` and its ${formatCount(subtasks.length, 'subtask')}` : '';
  return `“${title}”${subtaskPhrase} will be removed from your board.`;
}

export function useTaskDetail(taskId: string): TaskDetailModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const confirm = useConfirm();
  const openTask = useOpenTask();
  const tagsById = useAppSelector(selectTagsById);
  const categories = useAppSelector(selectCategories);
  const reminderBlocker = useReminderBlocker();

  const query = useTask(taskId);
  const links = useDatabaseQuery(
    useCallback((session: Session) => findTaskLinks(session, taskId), [taskId]),
  );
  // Stays on screen through the closing animation, in place of the missing-task state.
  const [deletedTask, setDeletedTask] = useState<Task | null>(null);
  const task = deletedTask ?? (query.status === 'ready' ? query.data : null);

  async function changeStatus(status: TaskStatus): Promise<void> {
    if ((await runThunk(updateTask(taskId, { status }))) && status === 'done') playSuccessHaptic();
  }

  function leaveDeletedTask(): void {
    const routes = navigation.getState()?.routes ?? [];
    if (routes.some(({ name }) => STATEFUL_ROUTE_NAMES.includes(name))) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Board' }));
  }

  async function confirmDelete(): Promise<void> {
    if (!task) return;
    const isConfirmed = await confirm({
      title: 'Delete this task?',
      message: describeDeletion(task),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setDeletedTask(task);
    if (await runThunk(deleteTask(taskId))) leaveDeletedTask();
    else setDeletedTask(null);
  }

  const blockerResolvers: Record<ReminderBlocker, () => void> = {
    off: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Settings' })),
    denied: () => void dispatch(openSystemSettings()),
    undetermined: () => void runThunk(requestReminderPermission()),
    failed: () => void runThunk(reconcileReminders('launch')),
  };

  return {
    query,
    task,
    ...(links.status === 'ready' ? links.data : NO_LINKS),
    tags: task?.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []) ?? [],
    categoryName: categories.find(({ id }) => id === task?.categoryId)?.name ?? null,
    reminderBlocker,
    subtaskHandlers: {
      onAdd: (title) => runThunk(addSubtask(taskId, title)),
      onToggle: (subtaskId) => runThunk(toggleSubtask(taskId, subtaskId)),
      onRename: (subtaskId, title) => runThunk(renameSubtask(taskId, subtaskId, title)),
      onDelete: (subtaskId) => runThunk(deleteSubtask(taskId, subtaskId)),
      onMove: (subtaskId, toIndex) => runThunk(moveSubtask(taskId, subtaskId, toIndex)),
    },
    changeStatus: (status) => void changeStatus(status),
    resolveReminderBlocker: (blocker) => blockerResolvers[blocker](),
    openEditor: () => navigation.navigate('TaskEditor', { taskId }),
    openTask,
    openUrl: (url) => void dispatch(openUrl(url)),
    confirmDelete: () => void confirmDelete(),
  };
}
