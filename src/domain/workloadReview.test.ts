import { buildTestTask } from '../../test/builders';
import { buildWorkloadReport } from '../../test/cannedResponses';
import { getTasksToAnalyze, MAX_ANALYZED_TASK_COUNT } from './openTaskSummary';
import { getLevelAfterMoves, reviewWorkload } from './workloadReview';

const WEDNESDAY = '2027-01-13T17:00:00.000Z';
const THURSDAY = '2027-01-14T17:00:00.000Z';
const MONDAY = '2027-01-18T17:00:00.000Z';

const draft = buildTestTask({ id: 'Draft', dueAt: WEDNESDAY });
const MOVE = { taskIndex: 0, fromDueAt: WEDNESDAY, toDueAt: MONDAY };

function review(sentTasks, openTasks = sentTasks, deletedIds = []) {
  const doNext = sentTasks.map((_task, taskIndex) => ({ taskIndex }));
  const report = buildWorkloadReport({ doNext, moves: [MOVE] });
  const analysis = { report, sentTasks, openTaskCount: sentTasks.length };
  return { report, ...reviewWorkload(analysis, openTasks, new Set(deletedIds)) };
}

it('ranks a task that waits on an open one below the others', () => {
  const waiting = buildTestTask({ id: 'Publish', dependsOn: ['Draft'] });

  const { nextTasks } = review([waiting, draft]);

  expect(nextTasks.map(({ task }) => task.id)).toEqual(['Draft', 'Publish']);
});

it('keeps the rank of a task whose dependency is done', () => {
  const ready = buildTestTask({ id: 'Publish', dependsOn: ['Finished'] });

  expect(review([ready, draft]).nextTasks[0].task.id).toBe('Publish');
});

it.each([
  ['unchanged', [{ ...draft, notes: 'Not part of the summary' }], []],
  ['changed', [{ ...draft, priority: 'high' }], []],
  ['done', [], []],
  ['deleted', [], ['Draft']],
])('recognizes a task that is %s', (expectedState, openTasks, deletedIds) => {
  const { tasks, isStale } = review([draft], openTasks, deletedIds);

  expect([tasks[0].state, isStale]).toEqual([expectedState, expectedState !== 'unchanged']);
});

it('is stale after a task is added', () => {
  expect(review([draft], [draft, buildTestTask()]).isStale).toBe(true);
});

it.each([
  ['breaksDependency', THURSDAY],
  ['available', MONDAY],
  ['available', null],
])('marks a move %s when a dependent task has dueAt=%s', (expectedState, dueAt) => {
  const dependent = buildTestTask({ dependsOn: ['Draft'], dueAt });

  expect(review([draft, dependent]).moves[0].state).toBe(expectedState);
});

it.each([
  ['applied', MONDAY],
  ['outdated', THURSDAY],
])('marks a move %s when its task now has dueAt=%s', (expectedState, dueAt) => {
  expect(review([draft], [{ ...draft, dueAt }]).moves[0].state).toBe(expectedState);
});

it('withholds the level after moves once the board has changed', () => {
  const { report, ...staleReview } = review([draft], [draft, buildTestTask()]);

  expect(getLevelAfterMoves(report, staleReview, 1)).toBeNull();
});

it('keeps the most urgent tasks past the limit', () => {
  const backlog = Array.from({ length: MAX_ANALYZED_TASK_COUNT }, () => buildTestTask());
  const important = buildTestTask({ priority: 'high' });

  const tasks = getTasksToAnalyze([...backlog, important, draft]);

  expect(tasks).toHaveLength(MAX_ANALYZED_TASK_COUNT);
  expect(tasks.slice(0, 2)).toEqual([draft, important]);
});
