import { DONE_PAGE_SIZE } from '@/constants/limits';
import * as taskQueries from '@/db/repositories/taskQueries';
import { filterTasks } from '@/domain/boardFilter';

import { buildTestTag, buildTestTask, getTimestampInDays } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { loadNextDonePage, sortColumn, updateFilter } from './board';
import { deleteTask, moveTask } from './tasks';
import { undoCommit } from './undo';

const filterByTagX = () => updateFilter((filter) => ({ ...filter, tagIds: ['x'] }));

/** A lower-case id has tag x. */
function createColumn(ids, fields = {}) {
  const tasks = ids.map((id) =>
    buildTestTask({ id, tagIds: id === id.toLowerCase() ? ['x'] : [], ...fields }),
  );
  return createTestStore({ tags: [buildTestTag('x')], tasks });
}

describe('moves', () => {
  it('keeps the order of hidden tasks on a filtered drop, also after a restart', async () => {
    const app = await createColumn([...'aBcDe']);
    await app.dispatch(filterByTagX());

    await app.dispatch(moveTask('e', 'todo', { previousTaskId: 'a', nextTaskId: 'c' }));

    const { columns, filter } = app.store.getState().board;
    const restarted = await createTestStore({ services: app.services });
    expect(filterTasks(columns.todo, filter, new Date()).map(({ id }) => id)).toEqual([...'aec']);
    expect(restarted.getColumnTitles('todo')).toEqual([...'aeBcD']);
  });

  it('changes only the dragged task under a filter', async () => {
    const app = await createColumn([...'ABc']);
    const [taskA, taskB] = await app.getStoredTasks();
    await app.dispatch(filterByTagX());

    await app.dispatch(moveTask('c', 'done', { previousTaskId: null, nextTaskId: null }));

    expect(await app.getStoredTasks()).toMatchObject([{ id: 'c', status: 'done' }, taskA, taskB]);
  });

  it('matches a plain array after 60 drops into the same gap', async () => {
    const expectedIds = Array.from({ length: 62 }, (_, index) => `T${index}`);
    const app = await createColumn(expectedIds);

    for (let dropCount = 0; dropCount < 60; dropCount += 1) {
      const movedId = expectedIds.pop();
      const [previousTaskId, nextTaskId] = expectedIds;
      await app.dispatch(moveTask(movedId, 'todo', { previousTaskId, nextTaskId }));
      expectedIds.splice(1, 0, movedId);
    }

    expect(app.getColumnTitles('todo')).toEqual(expectedIds);
    expect((await app.getStoredTasks()).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('drops between equal sort indexes without touching their updatedAt', async () => {
    const app = await createColumn([...'ABC'], { sortIndex: 5 });
    const [{ updatedAt }] = await app.getStoredTasks();

    await app.dispatch(moveTask('C', 'todo', { previousTaskId: 'A', nextTaskId: 'B' }));

    expect(await app.getStoredTasks()).toMatchObject([
      { id: 'A', updatedAt },
      { id: 'C' },
      { id: 'B', updatedAt },
    ]);
  });

  it('restores the position and completedAt on Undo', async () => {
    const app = await createColumn([...'ABC'], { status: 'done' });
    const originalTasks = await app.getStoredTasks();
    await app.dispatch(moveTask('B', 'todo'));

    await app.dispatch(undoCommit(app.store.getState().toast.undo));

    expect(app.store.getState().board.columns.done).toEqual(originalTasks);
  });
});

describe('sortColumn', () => {
  const createUnsortedColumn = () =>
    createTestStore({
      tasks: [
        buildTestTask({ id: 'Undated', priority: 'medium' }),
        buildTestTask({ id: 'Later', priority: 'high', dueAt: getTimestampInDays(5) }),
        buildTestTask({ id: 'Sooner', priority: 'low', dueAt: getTimestampInDays(2) }),
      ],
    });

  it.each([
    ['dueDate', ['Sooner', 'Later', 'Undated']],
    ['priority', ['Later', 'Undated', 'Sooner']],
  ])('sorts by %s', async (order, expectedTitles) => {
    const app = await createUnsortedColumn();

    await app.dispatch(sortColumn('todo', order));

    expect(app.getColumnTitles('todo')).toEqual(expectedTitles);
  });

  it('restores the manual order on Undo', async () => {
    const app = await createUnsortedColumn();
    await app.dispatch(sortColumn('todo', 'dueDate'));

    await app.dispatch(undoCommit(app.store.getState().toast.undo));

    expect(app.getColumnTitles('todo')).toEqual(['Undated', 'Later', 'Sooner']);
  });
});

describe('Done', () => {
  const doneIds = Array.from({ length: 120 }, (_, index) => `${index % 4 ? 'T' : 't'}${index}`);
  const createDoneColumn = () => createColumn(doneIds, { status: 'done' });

  it('loads one page and counts every task', async () => {
    const app = await createDoneColumn();

    expect(app.getColumnTitles('done')).toEqual(doneIds.slice(0, DONE_PAGE_SIZE));
    expect(app.store.getState().board.doneMatchCount).toBe(120);
  });

  it('loads the remaining pages without gaps or duplicates', async () => {
    const app = await createDoneColumn();

    await Promise.all([1, 2, 3].map(() => app.dispatch(loadNextDonePage())));

    expect(app.getColumnTitles('done')).toEqual(doneIds);
  });

  it('filters and counts tasks that were not loaded', async () => {
    const app = await createDoneColumn();

    await app.dispatch(filterByTagX());

    expect(app.getColumnTitles('done')).toEqual(doneIds.filter((id) => id.startsWith('t')));
    expect(app.store.getState().board).toMatchObject({ doneMatchCount: 30, doneTotalCount: 120 });
  });

  it('loads another page before deletions empty the loaded one', async () => {
    const app = await createDoneColumn();

    for (const id of doneIds.slice(0, DONE_PAGE_SIZE)) await app.dispatch(deleteTask(id));

    expect(app.getColumnTitles('done')[0]).toBe(doneIds[DONE_PAGE_SIZE]);
  });
});

it('stores no bulk change when the board cannot be reread', async () => {
  const tasks = [
    buildTestTask({ id: 'A', priority: 'low' }),
    buildTestTask({ id: 'B', priority: 'high' }),
  ];
  const app = await createTestStore({ tasks });
  jest.spyOn(taskQueries, 'findOpenTasks').mockRejectedValueOnce(new Error('I/O error'));

  await expect(app.dispatch(sortColumn('todo', 'priority'))).rejects.toThrow('I/O error');

  expect(await app.getStoredTasks()).toMatchObject([{ id: 'A' }, { id: 'B' }]);
});
