import { STATUS_LABELS, type TaskChange } from '@/domain/task';

import { selectOpenDependencyCount, selectOpenTasks } from './selectors';
import type { RootState } from './store';
import type { UndoToast } from './thunks/commitTaskChanges';

/** Describes the first change if it moved a task to another column. `state` includes the change. */
export function getStatusChangeToast(changes: TaskChange[], state: RootState): UndoToast | null {
  const { before, after } = changes[0] ?? {};
  if (!before || !after || before.status === after.status) return null;

  const message = `Moved to ${STATUS_LABELS[after.status]}`;
  if (after.status !== 'done') return { message, tone: 'info' };

  const [readyTask, ...otherReadyTasks] = selectOpenTasks(state).filter(
    (task) => task.dependsOn.includes(after.id) && selectOpenDependencyCount(state, task) === 0,
  );
  if (readyTask) {
    const others = otherReadyTasks.length > 0 ? ` and ${otherReadyTasks.length} more are` : ' is';
    return {
      message: `Done. “${readyTask.title}”${others} now ready.`,
      tone: 'success',
      viewTaskId: readyTask.id,
    };
  }

  if (after.hasSuccessor && !before.hasSuccessor) {
    return { message: 'Done. The next one is in To Do.', tone: 'success' };
  }
  return { message, tone: 'success' };
}
