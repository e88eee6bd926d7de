import { buildAnalyticsReport } from '@/domain/analytics';
import { runQuery } from '@/store/thunks/query';

import { buildTestTask } from '../../../test/builders';
import { createTestStore, type TestOptions } from '../../../test/createTestStore';
import { findAnalyticsData } from './analytics';

const NOW = new Date('2027-01-14T09:00');

async function getReport(options: TestOptions) {
  const { dispatch } = await createTestStore(options);
  const data = await dispatch(runQuery((session) => findAnalyticsData(session, NOW)));
  return buildAnalyticsReport(data, 90, NOW);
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

it('reads back to the first instant of the previous 90-day range', async () => {
  const tasks = ['2026-07-18T23:59', '2026-07-19T00:00'].map((value) =>
    buildTestTask({ status: 'done', completedAt: new Date(value).toISOString() }),
  );

  expect((await getReport({ tasks })).completedChange).toBe(-1);
});
