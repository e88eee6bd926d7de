// The server sends kinds and figures. They are worded here, in the device's date format.

import { DAYS_PER_WEEK } from '@/constants/time';

import { type DateFormatter, parseLocalDay } from './dateFormat';
import { formatCount } from './text';
import type { WorkloadReport } from './workloadReport';
import type { NextTask, Recommendation, ReviewedTask } from './workloadReview';

export type Reason = WorkloadReport['reasons'][number];

const MAX_LISTED_DAY_COUNT = 3;

export const TASK_STATE_LABELS: Record<Exclude<ReviewedTask['state'], 'unchanged'>, string> = {
  changed: 'Changed since this report',
  done: 'Done since this report',
  deleted: 'Deleted since this report',
};

function describeDays(dates: string[], formatter: DateFormatter, now: Date): string {
  const names = dates.map(parseLocalDay).map((day) => {
    const dayOffset = formatter.getDayOffset(day, now);
    if (dayOffset === 0) return 'today';
    return dayOffset < DAYS_PER_WEEK ? formatter.formatWeekday(day) : formatter.formatMonthDay(day);
  });
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

function describeAge(dayCount: number): string {
  if (dayCount === 0) return 'since earlier today';
  return dayCount === 1 ? 'since yesterday' : `for ${dayCount} days`;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeReason(
  { kind, taskIndexes, highPriorityCount, load, dates, oldestOverdueDayCount }: Reason,
  fullDayLoad: number,
  formatter: DateFormatter,
  now: Date,
): { title: string; detail: string } {
  const taskCount = taskIndexes.length;
  const tasksAre = formatCount(taskCount, 'task is', 'tasks are');
  const days = describeDays(dates, formatter, now);
  const fullDayCount = Math.round((load / fullDayLoad) * 10) / 10;
  const effort = `About ${formatCount(fullDayCount, 'full day')} of work`;
  const highShare = `${formatCount(highPriorityCount, 'of them is', 'of them are')} High`;

  switch (kind) {
    case 'overloadedDays':
      return {
        title:
          dates.length > MAX_LISTED_DAY_COUNT
            ? `${dates.length} days are overloaded`
            : `${capitalize(days)} ${dates.length === 1 ? 'is' : 'are'} overloaded`,
        detail: `${effort} in ${formatCount(taskCount, 'task')}`,
      };
    case 'deadlineCluster':
      return { title: `${tasksAre} due ${days}`, detail: highPriorityCount ? highShare : effort };
    case 'heavyWeek':
      return { title: `${tasksAre} due in the next 7 days`, detail: effort };
    case 'noBreak':
      return {
        title: `${dates.length} days in a row without a break`,
        detail: `${formatCount(taskCount, 'task')}, starting ${describeDays(dates.slice(0, 1), formatter, now)}`,
      };
    case 'overdue': {
      const age = describeAge(oldestOverdueDayCount ?? 0);
      return {
        title: `${tasksAre} overdue`,
        detail: taskCount === 1 ? capitalize(age) : `The oldest ${age}`,
      };
    }
    case 'highPriorityDueSoon':
      return {
        title: `${formatCount(taskCount, 'High task is', 'High tasks are')} due within 3 days`,
        detail: effort,
      };
    case 'workInProgress':
      return {
        title: `${tasksAre} in progress at once`,
        detail: 'Finishing one beats starting one',
      };
    case 'blocked':
      return {
        title: `${tasksAre} blocked`,
        detail: highPriorityCount && taskCount > 1 ? highShare : 'Waiting still takes attention',
      };
  }
}

function describeDueOffset(dayOffset: number): string {
  if (dayOffset === 0) return 'due today';
  return dayOffset === 1 ? 'due tomorrow' : `due in ${dayOffset} days`;
}

function describeUrgency({ reason, dueDayOffset }: Recommendation): string {
  if (reason === 'overdue') return `overdue ${describeAge(Math.abs(dueDayOffset ?? 0))}`;
  if (reason === 'dueOnBusiestDay') return 'due on your busiest day';
  if (reason === 'inProgress') return 'already in progress';
  return dueDayOffset === null ? 'no due date' : describeDueOffset(dueDayOffset);
}

/** Says why a task is in "Do next", or what became of it. */
export function describeNextTask(nextTask: NextTask): string {
  const { task, state, recommendation, openDependencyCount } = nextTask;
  if (state !== 'unchanged') return TASK_STATE_LABELS[state];

  const { action, remainingSubtaskCount } = recommendation;
  const parts = [
    action === 'unblock' && 'unblock it first',
    openDependencyCount > 0 && `waits on ${formatCount(openDependencyCount, 'task')}`,
    task.priority === 'high' && 'High priority',
    describeUrgency(recommendation),
    remainingSubtaskCount > 0 && `${formatCount(remainingSubtaskCount, 'subtask')} left`,
  ];
  return capitalize(parts.filter(Boolean).join(', '));
}
