import { type BoardData, createId, getLocalTime } from './boardBuilder';
import { createSampleBoard } from './sampleBoard';

const EXTRA_TASKS = [
  ['Review the hiring plan', 'medium', 2],
  ['Sort the photo archive', 'low', 2],
  ['Prepare the budget slides', 'medium', 2],
  ['Renew the parking permit', 'medium', 2],
  ['Confirm the venue', 'high', 3],
  ['Answer the audit questions', 'medium', 2],
  ['Order printer paper', 'low', 3],
  ['Write the release notes', 'medium', 3],
  ['Submit the travel expenses', 'medium', 3],
  ['Return the library books', 'low', 6],
  ['Plan the next sprint', 'high', 7],
  ['Service the bike', 'medium', 10],
] as const;

/** The sample board with two overloaded days, so that a workload report proposes moves. */
export function createBusyBoard(now: Date): BoardData {
  const board = createSampleBoard(now);
  const template = board.tasks.find((task) => task.status === 'todo' && task.subtasks.length === 0);
  if (!template) throw new Error('The sample board has no To Do task without subtasks');

  const extraTasks = EXTRA_TASKS.map(([title, priority, dayOffset], index) => ({
    ...template,
    id: createId('task', board.tasks.length + index),
    sortIndex: board.tasks.length + index,
    title,
    priority,
    tagIds: [],
    dueAt: getLocalTime(now, dayOffset, 17),
  }));
  return { ...board, tasks: [...board.tasks, ...extraTasks] };
}
