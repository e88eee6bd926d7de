import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { PRIORITIES } from '@/domain/task';

import {
  buildBoard,
  createId,
  getLocalTime,
  type BoardData,
  type TaskOutline,
} from './boardBuilder';
import { EVERYDAY_TASKS, TAG_NAMES } from './everydayTasks';
import { createRandom } from './random';

const HISTORY_DAYS = 90;
const WORK = { tagNames: ['work'], categoryName: 'Work' };
const SCHOOL = { tagNames: ['school'], categoryName: 'Study' };
const HOME = { tagNames: ['home'], categoryName: 'Personal' };

function createOpenTasks(now: Date): TaskOutline[] {
  return [
    {
      ...WORK,
      title: 'Send the monthly invoice',
      priority: 'high',
      tagNames: ['work', 'money'],
      dueAt: getLocalTime(now, -1, 17),
    },
    {
      ...SCHOOL,
      title: 'Finish the statistics problem set',
      description: 'Questions 1 to 12 on confidence intervals. Show the working for each answer.',
      notes: 'The formula sheet is at https://example.com/statistics/formulas',
      priority: 'high',
      dueAt: getLocalTime(now, 0, 18),
      subtaskTitles: [
        'Reread the lecture notes',
        'Questions 1 to 4',
        'Questions 5 to 8',
        'Questions 9 to 12',
        'Check and submit',
      ],
      doneSubtaskCount: 2,
    },
    {
      title: 'Call the dentist',
      tagNames: ['health'],
      categoryName: 'Personal',
      dueAt: getLocalTime(now, 1, 17),
    },
    {
      ...WORK,
      title: 'Publish the new pricing page',
      dueAt: getLocalTime(now, 4, 17),
      phase: 'Launch',
      source: 'ai',
      // The quarterly report and the legal sign-off, below.
      dependsOn: [createId('task', 6), createId('task', 9)],
    },
    {
      ...HOME,
      title: 'Compare broadband plans',
      notes: 'https://example.com/broadband/compare',
      priority: 'low',
      source: 'share',
    },
    {
      ...HOME,
      title: 'Water the plants',
      priority: 'low',
      dueAt: getLocalTime(now, 5, 9),
      repeatFrequency: 'weekly',
    },
    {
      ...WORK,
      title: 'Draft the quarterly report',
      description: 'Revenue, churn and the three priorities for next quarter.',
      status: 'in_progress',
      priority: 'high',
      dueAt: getLocalTime(now, 2, 17),
      subtaskTitles: [
        'Collect the sales figures',
        'Build the charts',
        'Write the summary',
        'Ask for feedback',
        'Send the final version',
      ],
      doneSubtaskCount: 3,
    },
    {
      ...SCHOOL,
      title: 'Read chapters 4 and 5',
      status: 'in_progress',
      dueAt: getLocalTime(now, 3, 17),
      subtaskTitles: ['Chapter 4', 'Chapter 5'],
      doneSubtaskCount: 1,
    },
    { ...HOME, title: 'Repaint the hallway', status: 'in_progress', priority: 'low' },
    {
      ...WORK,
      title: 'Get legal sign-off on the terms',
      notes: 'Waiting for comments on section 4.',
      status: 'blocked',
    },
  ];
}

/** Returns completed tasks, newest first: two today, and more on weekdays than at weekends. */
function createHistory(now: Date): TaskOutline[] {
  const random = createRandom(11);
  const completionTimes = [2, 15].map((minutes) => now.getTime() - minutes * MINUTE_MS);
  for (let dayIndex = 1; dayIndex < HISTORY_DAYS; dayIndex++) {
    const recentBonus = dayIndex < 30 ? 1 : 0;
    const count = isWeekend(subDays(now, dayIndex))
      ? random.getInteger(2)
      : recentBonus + random.getInteger(4);
    for (let index = 0; index < count; index++) {
      completionTimes.push(Date.parse(getLocalTime(now, -dayIndex, 18 - 2 * index)));
    }
  }

  return completionTimes.map((completedAtMs, index) => {
    const getOffsetTime = (hours: number): string =>
      new Date(completedAtMs + hours * HOUR_MS).toISOString();
    return {
      // 7 is coprime to the number of titles, so nearby cards never repeat.
      ...EVERYDAY_TASKS[(index * 7) % EVERYDAY_TASKS.length]!,
      status: 'done',
      priority: random.pickItem(PRIORITIES),
      createdAt: getOffsetTime(-4 - random.getInteger(130)),
      completedAt: getOffsetTime(0),
      dueAt: random.getInteger(3) > 0 ? getOffsetTime(random.getInteger(30) - 5) : null,
    };
  });
}

/** A believable board: ten open tasks and 90 days of completed ones. */
export function createSampleBoard(now: Date): BoardData {
  return buildBoard([...createOpenTasks(now), ...createHistory(now)], TAG_NAMES, now);
}
