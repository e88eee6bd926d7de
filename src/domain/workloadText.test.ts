import { buildTestTask } from '../../test/builders';
import { setTimeZone } from '../../test/timeZone';
import { createDateFormatter } from './dateFormat';
import { describeNextTask, describeReason } from './workloadText';

const TIME_ZONE = 'Pacific/Auckland';
const MONDAY = new Date('2027-01-11T09:00:00+13:00');
const formatter = createDateFormatter({
  locale: 'en-US',
  timeZone: TIME_ZONE,
  uses24HourClock: false,
});

beforeEach(() => setTimeZone(TIME_ZONE));

it.each([
  [
    { kind: 'deadlineCluster', dates: ['2027-01-13', '2027-01-14'], highPriorityCount: 2 },
    '3 tasks are due Wed and Thu',
    '2 of them are High',
  ],
  [
    { kind: 'overloadedDays', dates: ['2027-01-11'] },
    'Today is overloaded',
    'About 1.5 full days of work in 3 tasks',
  ],
  [
    { kind: 'overloadedDays', dates: ['2027-01-12', '2027-01-19'] },
    'Tue and Jan 19 are overloaded',
    'About 1.5 full days of work in 3 tasks',
  ],
  [
    { kind: 'overdue', taskIndexes: [0], oldestOverdueDayCount: 1 },
    '1 task is overdue',
    'Since yesterday',
  ],
  [{ kind: 'overdue', oldestOverdueDayCount: 9 }, '3 tasks are overdue', 'The oldest for 9 days'],
])('words the reason %j', (fields, title, detail) => {
  const reason = { taskIndexes: [0, 1, 2], highPriorityCount: 0, load: 12, dates: [], ...fields };

  expect(describeReason(reason, 8, formatter, MONDAY)).toEqual({ title, detail });
});

it.each([
  [{ reason: 'overdue', dueDayOffset: -1 }, 'Overdue since yesterday'],
  [{ reason: 'dueToday', dueDayOffset: 0, remainingSubtaskCount: 3 }, 'Due today, 3 subtasks left'],
  [{ reason: 'dueSoon', dueDayOffset: 4, action: 'unblock' }, 'Unblock it first, due in 4 days'],
])('words the recommendation %j', (recommendation, expectedText) => {
  const nextTask = { task: buildTestTask(), state: 'unchanged', openDependencyCount: 0 };

  expect(describeNextTask({ ...nextTask, recommendation })).toBe(expectedText);
});
