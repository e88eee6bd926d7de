import { HOUR_MS } from '@/constants/time';
import { PRIORITIES } from '@/domain/task';

import { buildBoard, type BoardData, type TaskOutline } from './boardBuilder';
import { EVERYDAY_TASKS, TAG_NAMES } from './everydayTasks';
import { createRandom } from './random';

const OPEN_STATUSES = ['todo', 'todo', 'todo', 'in_progress', 'blocked'] as const;
const HOURS_PER_DAY = 24;
const MAX_OPEN_COUNT = 10_000;

/**
 * Returns `taskCount` tasks with two subtasks each. The first fifth are open, up to `MAX_OPEN_COUNT`.
 * Half have a due date, and the completed ones span a year.
 * The same arguments give the same board.
 */
export function generateBoard(taskCount: number, now: Date, { seed = 1 } = {}): BoardData {
  const openCount = Math.min(Math.ceil(taskCount / 5), MAX_OPEN_COUNT);
  const random = createRandom(seed);
  const getOffsetTime = (hours: number): string =>
    new Date(now.getTime() + hours * HOUR_MS).toISOString();

  function createOutline(index: number): TaskOutline {
    const isOpen = index < openCount;
    const historyFraction = isOpen ? 0 : (index - openCount) / (taskCount - openCount);
    const endHours = -Math.round(historyFraction * 365 * HOURS_PER_DAY);
    const dueHours = isOpen
      ? random.getInteger(60 * HOURS_PER_DAY) - 3 * HOURS_PER_DAY
      : endHours + random.getInteger(2 * HOURS_PER_DAY) - 10;
    const { title, ...fields } = random.pickItem(EVERYDAY_TASKS);
    return {
      ...fields,
      title: `${title} ${index + 1}`,
      description: 'Check the details first, then finish it in one sitting.',
      notes: index % 4 === 0 ? `Reference: https://example.com/notes/${index + 1}` : '',
      status: isOpen ? random.pickItem(OPEN_STATUSES) : 'done',
      priority: random.pickItem(PRIORITIES),
      dueAt: index % 2 === 0 ? getOffsetTime(dueHours) : null,
      createdAt: getOffsetTime(endHours - 1 - random.getInteger(10 * HOURS_PER_DAY)),
      completedAt: isOpen ? null : getOffsetTime(endHours),
      subtaskTitles: ['Prepare', 'Follow up'],
      doneSubtaskCount: isOpen ? random.getInteger(3) : 2,
    };
  }

  const outlines = Array.from({ length: taskCount }, (_, index) => createOutline(index));
  return buildBoard(outlines, TAG_NAMES, now);
}
