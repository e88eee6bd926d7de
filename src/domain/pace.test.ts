import { describePace, getPace } from './pace';

const NOW = new Date('2027-03-01T09:00:00.000Z');
const LONG_HISTORY = { recentCount: 40, firstCompletedAt: '2026-06-01T09:00:00.000Z' };

it('averages the last four weeks', () => {
  expect(getPace(LONG_HISTORY, [], NOW).weeklyCompletionCount).toBe(10);
});

it('averages a shorter history over its own length', () => {
  const history = { recentCount: 40, firstCompletedAt: '2027-02-15T09:00:00.000Z' };

  expect(getPace(history, [], NOW).weeklyCompletionCount).toBe(20);
});

it('counts overdue tasks and those due within a week', () => {
  const dueAts = [
    '2027-02-01T09:00:00.000Z',
    '2027-03-08T09:00:00.000Z',
    '2027-03-09T09:00:00.000Z',
  ];
  const tasks = [...dueAts, null].map((dueAt) => ({ dueAt }));

  expect(getPace(LONG_HISTORY, tasks, NOW).dueCount).toBe(2);
});

it.each([
  ['under a week of history', { recentCount: 30, firstCompletedAt: '2027-02-25T09:00:00.000Z' }],
  ['under five completions', { ...LONG_HISTORY, recentCount: 4 }],
])('has no pace with %s', (_description, history) => {
  expect(getPace(history, [], NOW)).toBeNull();
});

it.each([
  [0, 'Nothing is due'],
  [4, 'you have room'],
  [12, 'about your usual pace'],
  [16, '6 more than that'],
])('compares %i due tasks with 10 a week', (dueCount, expectedText) => {
  expect(describePace({ weeklyCompletionCount: 10, dueCount })).toContain(expectedText);
});
