import { useState } from 'react';

import type { Task } from '@/domain/task';

const NO_TASK_IDS: ReadonlySet<string> = new Set();

interface EnteringTasks {
  enteringTaskIds: ReadonlySet<string>;
  /** Call once the change is laid out, so that a card that mounts later plays no entrance. */
  clearEnteringTasks: () => void;
}

/** Tracks the tasks that the latest change of `tasks` added. The first render adds none. */
export function useEnteringTasks(tasks: Task[]): EnteringTasks {
  const [previousTasks, setPreviousTasks] = useState(tasks);
  const [enteringTaskIds, setEnteringTaskIds] = useState(NO_TASK_IDS);

  if (tasks !== previousTasks) {
    const addedTaskIds = new Set(tasks.map((task) => task.id));
    for (const task of previousTasks) addedTaskIds.delete(task.id);
    setPreviousTasks(tasks);
    setEnteringTaskIds(addedTaskIds.size > 0 ? addedTaskIds : NO_TASK_IDS);
  }
  return { enteringTaskIds, clearEnteringTasks: () => setEnteringTaskIds(NO_TASK_IDS) };
}
