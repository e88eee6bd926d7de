import type { RangeDays } from '@/domain/analytics';
import { runQuery } from '@/store/thunks/query';

import { buildTestTask } from '../../../test/builders';
import { createTestStore, type TestOptions } from '../../../test/createTestStore';
import { setTimeZone } from '../../../test/timeZone';
import { findAnalyticsReport } from './analytics';

async function getReport(options: TestOptions, rangeDays: RangeDays = 7) {
  const { dispatch } = await createTestStore(options);
  const now = new Date('2027-01-14T09:00');
  return dispatch(runQuery((session) => findAnalyticsReport(session, rangeDays, now)));
}

/** Takes local times. */
function buildDoneTask(completedAt: string, { createdAt = completedAt, dueAt = '' } = {}) {
  return buildTestTask({
    status: 'done',
    completedAt: new Date(completedAt).toISOString(),
    createdAt: new Date(createdAt).toISOString(),
    dueAt: dueAt ? new Date(dueAt).toISOString() : null,
  });
}

it('counts every task by status, and only open tasks by priority', async () => {
  const report = await getReport({
    tasks: [
      buildTestTask({ status: 'todo', priority: 'high' }),
      buildTestTask({ status: 'todo', priority: 'low' }),
      buildTestTask({ status: 'blocked', priority: 'high' }),
      buildTestTask({ status: 'done', priority: 'medium' }),
    ],
  });

  expect(report.statusCounts.map(({ count }) => count)).toEqual([2, 0, 1, 1]);
  expect(report.priorityCounts.map(({ count }) => count)).toEqual([2, 0, 1]);
});

it('counts every task by category, largest first, with Uncategorized last', async () => {
  const report = await getReport({
    categories: ['Home', 'Work', 'Unused'].map((name) => ({ id: name, name })),
    tasks: ['Home', 'Work', 'Work', null, null, null].map((categoryId, index) =>
      buildTestTask({ categoryId, status: index % 2 === 0 ? 'done' : 'todo' }),
    ),
  });

  expect(report.categoryCounts.map(({ name, count }) => [name, count])).toEqual([
    ['Work', 2],
    ['Home', 1],
    ['Uncategorized', 3],
  ]);
});

it.each<[RangeDays, string[]]>([
  [7, ['2026-12-31T23:59', '2027-01-01T00:00', '2027-01-07T23:59', '2027-01-08T00:00']],
  [90, ['2026-07-18T23:59', '2026-07-19T00:00', '2026-10-16T23:59', '2026-10-17T00:00']],
])('compares %d days with as many days before them', async (rangeDays, values) => {
  const report = await getReport({ tasks: values.map((value) => buildDoneTask(value)) }, rangeDays);

  expect(report).toMatchObject({ completedCount: 1, completedChange: -1 });
});

it('sums completions by local weekday, Monday first', async () => {
  setTimeZone('America/Los_Angeles');
  const values = ['2027-01-04T23:00', '2027-01-11T08:00', '2027-01-10T20:00'];

  const report = await getReport({ tasks: values.map((value) => buildDoneTask(value)) }, 30);

  expect(report.weekdayCounts.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

describe('cycle time', () => {
  it('is the mean to one decimal place, with a half rounding up', async () => {
    const tasks = ['2027-01-11T00:00', '2027-01-11T07:12'].map((value) =>
      buildDoneTask(value, { createdAt: '2027-01-10T00:00' }),
    );

    expect((await getReport({ tasks })).cycleTimeDays).toBe(1.2);
  });

  it('ignores completions before and after the range', async () => {
    const tasks = ['2027-01-07T23:59', '2027-01-08T12:00', '2027-01-15T00:00'].map((value) =>
      buildDoneTask(value, { createdAt: '2027-01-06T12:00' }),
    );

    expect((await getReport({ tasks })).cycleTimeDays).toBe(2);
  });

  it('is never negative after the clock was set back', async () => {
    const tasks = [buildDoneTask('2027-01-10T00:00', { createdAt: '2027-01-13T00:00' })];

    expect((await getReport({ tasks })).cycleTimeDays).toBe(0);
  });

  it('is null without completions', async () => {
    expect((await getReport({})).cycleTimeDays).toBeNull();
  });
});

describe('on-time rate', () => {
  it('counts completions at or before the due time, among those that have one', async () => {
    const dueAt = '2027-01-12T12:00';
    const datedTasks = ['2027-01-11T12:00', dueAt, '2027-01-12T12:01'].map((value) =>
      buildDoneTask(value, { dueAt }),
    );

    const report = await getReport({ tasks: [...datedTasks, buildDoneTask(dueAt)] });

    expect(report.onTimePercent).toBe(67);
  });

  it('is null when no completion had a due date', async () => {
    const tasks = [buildDoneTask('2027-01-12T12:00')];

    expect((await getReport({ tasks })).onTimePercent).toBeNull();
  });
});
