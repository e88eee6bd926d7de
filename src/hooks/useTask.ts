import { useCallback } from 'react';

import type { Session } from '@/db/database';
import { findTask } from '@/db/repositories/taskQueries';
import type { Task } from '@/domain/task';
import { selectLoadedTask } from '@/store/selectors';

import { type QueryState, useDatabaseQuery } from './useDatabaseQuery';
import { useAppSelector } from './useStore';

/** Returns any task, from Redux if the board holds it. `data` is null when it does not exist. */
export function useTask(taskId: string): QueryState<Task | null> {
  const loadedTask = useAppSelector((state) => selectLoadedTask(state, taskId));
  // Also queried while loaded, so that a task that leaves the board has no loading state.
  const storedTask = useDatabaseQuery(
    useCallback((session: Session) => findTask(session, taskId), [taskId]),
  );
  return loadedTask ? { status: 'ready', data: loadedTask } : storedTask;
}
