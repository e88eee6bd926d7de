import * as taskQueries from '@/db/repositories/taskQueries';

import { buildTestSubtasks, buildTestTask } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { boardActions } from '../slices/boardSlice';
import { toggleSubtask } from './subtasks';
import { createTasks, moveTask } from './tasks';
import { runWithErrorToast } from './toast';

const buildNewTasks = (count, draft = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: `N${index + 1}`,
    source: 'ai',
    draft: { title: `New ${index + 1}`, ...draft },
  }));

async function createApp() {
  const app = await createTestStore({
    tasks: [
      buildTestTask({ id: 'A' }),
      buildTestTask({ id: 'B', subtasks: buildTestSubtasks('B', ['One']) }),
    ],
  });
  const driver = await app.services.openDatabase();
  const failOn = (event) =>
    driver.exec(`CREATE TRIGGER failure BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'failed'); END`);
  const fillDisk = () => driver.exec('PRAGMA max_page_count = 1');
  return { ...app, driver, failOn, fillDisk };
}

async function expectReduxToEqualDatabase({ store, services }) {
  const { board, labels } = store.getState();
  const restarted = await createTestStore({ services });
  expect(restarted.store.getState()).toEqual(expect.objectContaining({ board, labels }));
}

it('rolls back only the failed one of three overlapping writes', async () => {
  const app = await createApp();
  await app.failOn(`INSERT ON tasks WHEN NEW.id = 'N20'`);

  const results = await Promise.allSettled([
    app.dispatch(createTasks(buildNewTasks(30, { tagNames: ['plan'] }))),
    app.dispatch(moveTask('A', 'done')),
    app.dispatch(toggleSubtask('B', 'One')),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(await app.getStoredTasks()).toMatchObject([
    { id: 'A', status: 'done' },
    { id: 'B', subtasks: [{ done: true }] },
  ]);
  await expectReduxToEqualDatabase(app);
});

it('shows a move before its write and reverts it when the write fails', async () => {
  const app = await createApp();
  await app.failOn('UPDATE ON tasks');
  const doneCounts = new Set();
  app.store.subscribe(() => doneCounts.add(app.getColumnTitles('done').length));

  await app.dispatch(runWithErrorToast(moveTask('A', 'done')));

  expect([...doneCounts]).toEqual([1, 0]);
  expect(app.store.getState().toast.tone).toBe('error');
});

it('resolves a stored change when the next page of Done cannot be read', async () => {
  const tasks = Array.from({ length: 60 }, () => buildTestTask({ status: 'done' }));
  const app = await createTestStore({ tasks });
  const { board } = app.store.getState();
  app.dispatch(boardActions.setBoard({ ...board, columns: { ...board.columns, done: [] } }));
  jest.spyOn(taskQueries, 'findDoneTasks').mockRejectedValueOnce(new Error('I/O error'));

  await expect(app.dispatch(createTasks(buildNewTasks(1)))).resolves.toHaveLength(1);
});

describe('on a full disk', () => {
  const saveLongTasks = () =>
    runWithErrorToast(createTasks(buildNewTasks(5, { notes: 'x'.repeat(10_000) })));

  it('names the cause and leaves the board equal to the database', async () => {
    const app = await createApp();
    await app.fillDisk();

    await app.dispatch(saveLongTasks());

    expect(app.store.getState().toast.message).toContain('storage is full');
    await expectReduxToEqualDatabase(app);
  });

  it('saves again once space is free', async () => {
    const app = await createApp();
    await app.fillDisk();
    await app.dispatch(saveLongTasks());

    await app.driver.exec('PRAGMA max_page_count = 100000');
    await app.dispatch(saveLongTasks());

    expect(await app.getStoredTasks()).toHaveLength(7);
  });
});
