import {
  buildTestSubtasks,
  buildTestTag,
  buildTestTask,
  getTimestampInDays,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { addSubtask, deleteSubtask, moveSubtask, renameSubtask, toggleSubtask } from './subtasks';
import { createTasks, deleteTask, duplicateTask, moveTask, updateTask } from './tasks';
import { runWithErrorToast } from './toast';
import { undoCommit } from './undo';

const buildNewTask = (title, draft = {}) => ({
  id: title,
  source: 'manual',
  draft: { title, ...draft },
});
const undoLastCommit = (app) => app.dispatch(undoCommit(app.store.getState().toast.undo));
const getToastMessage = (app) => app.store.getState().toast.message;

describe('createTasks', () => {
  it('puts the tasks at the top of the column, in order', async () => {
    const app = await createTestStore({ tasks: [buildTestTask({ title: 'Old' })] });

    await app.dispatch(createTasks([buildNewTask('A'), buildNewTask('B')]));

    expect(app.getColumnTitles('todo')).toEqual(['A', 'B', 'Old']);
  });

  it('creates one task when the same id is saved twice', async () => {
    const app = await createTestStore();

    await Promise.all([1, 2].map(() => app.dispatch(createTasks([buildNewTask('A')]))));

    expect(await app.getStoredTasks()).toHaveLength(1);
  });

  it('keeps one tag, with its first spelling, across case and Unicode forms', async () => {
    const app = await createTestStore();

    await app.dispatch(createTasks([buildNewTask('A', { tagNames: ['Ökonomie', 'ökonomie'] })]));
    await app.dispatch(createTasks([buildNewTask('B', { tagNames: ['O\u0308konomie'] })]));

    const { store } = await createTestStore({ services: app.services });
    expect(store.getState().labels.tags.map(({ name }) => name)).toEqual(['Ökonomie']);
  });

  it('stores SQL syntax and emoji as plain text', async () => {
    const app = await createTestStore();
    const title = `'); DROP TABLE tasks; -- "👩‍👩‍👧" \\`;

    await app.dispatch(createTasks([{ ...buildNewTask(title), subtaskTitles: [title] }]));

    expect(await app.getStoredTasks()).toMatchObject([{ title, subtasks: [{ title }] }]);
  });

  it('reports the limit of a title that is too long', async () => {
    const app = await createTestStore();

    await app.dispatch(runWithErrorToast(createTasks([buildNewTask('x'.repeat(201))])));

    expect(getToastMessage(app)).toBe('Keep the title to 200 characters or fewer.');
  });

  it('removes the tags that it created on Undo', async () => {
    const app = await createTestStore({ tags: [buildTestTag('home')] });
    const newTask = buildNewTask('A', { tagNames: ['home', 'work'] });
    await app.dispatch(createTasks([newTask], { message: 'Added', tone: 'success' }));

    await undoLastCommit(app);

    expect(app.store.getState().labels.tags).toEqual([buildTestTag('home')]);
  });
});

describe('status changes', () => {
  it('sets completedAt on entering Done', async () => {
    const app = await createTestStore({ tasks: [buildTestTask({ id: 'A' })] });

    await app.dispatch(moveTask('A', 'done'));

    const [task] = await app.getStoredTasks();
    expect(Date.now() - Date.parse(task.completedAt)).toBeLessThan(60_000);
  });

  it('clears completedAt on leaving Done', async () => {
    const app = await createTestStore({ tasks: [buildTestTask({ id: 'A', status: 'done' })] });

    await app.dispatch(updateTask('A', { status: 'blocked' }));

    expect(await app.getStoredTasks()).toMatchObject([{ status: 'blocked', completedAt: null }]);
  });

  it('keeps completedAt when a done task is edited', async () => {
    const task = buildTestTask({ id: 'A', status: 'done' });
    const app = await createTestStore({ tasks: [task] });

    await app.dispatch(updateTask('A', { title: 'Renamed', status: 'done' }));

    expect(await app.getStoredTasks()).toMatchObject([{ completedAt: task.completedAt }]);
  });

  it('names the task whose last dependency was completed', async () => {
    const tasks = [buildTestTask({ id: 'Design' }), buildTestTask({ id: 'Test' })];
    tasks.push(buildTestTask({ id: 'Ship', dependsOn: ['Design', 'Test'] }));
    const app = await createTestStore({ tasks });

    await app.dispatch(moveTask('Design', 'done'));
    const firstMessage = getToastMessage(app);
    await app.dispatch(moveTask('Test', 'done'));

    expect([firstMessage, getToastMessage(app)]).toEqual([
      'Moved to Done',
      'Done. “Ship” is now ready.',
    ]);
  });
});

describe('deleteTask', () => {
  const createLinkedTasks = () =>
    createTestStore({
      tags: [buildTestTag('work')],
      tasks: [
        buildTestTask({
          id: 'A',
          dueAt: getTimestampInDays(3),
          tagIds: ['work'],
          subtasks: buildTestSubtasks('A', ['One', 'Two'], 1),
        }),
        buildTestTask({ id: 'B', dependsOn: ['A'] }),
      ],
    });

  it('leaves no orphan rows', async () => {
    const app = await createLinkedTasks();

    await app.dispatch(deleteTask('A'));

    const driver = await app.services.openDatabase();
    for (const table of ['subtasks', 'task_tags', 'task_dependencies', 'reminders']) {
      expect(await driver.all(`SELECT * FROM ${table}`, [])).toEqual([]);
    }
    expect(app.store.getState().board.columns.todo).toMatchObject([{ id: 'B', dependsOn: [] }]);
  });

  it('restores position, subtasks, dependencies and reminders on Undo', async () => {
    const app = await createLinkedTasks();
    const originalTasks = await app.getStoredTasks();
    await app.dispatch(deleteTask('A'));
    await app.waitForIdle();

    await undoLastCommit(app);
    await app.waitForIdle();

    expect(await app.getStoredTasks()).toEqual(originalTasks);
    expect(app.services.scheduler.getArmed()).toHaveLength(2);
  });

  it('rejects Undo after a later change', async () => {
    const app = await createLinkedTasks();
    await app.dispatch(deleteTask('A'));
    const { undo } = app.store.getState().toast;
    await app.dispatch(updateTask('B', { title: 'Renamed' }));

    await expect(app.dispatch(undoCommit(undo))).rejects.toThrow('revision');

    expect(app.getColumnTitles('todo')).toEqual(['Renamed']);
  });
});

it('duplicates a task just below itself', async () => {
  const app = await createTestStore({ tasks: ['A', 'B'].map((id) => buildTestTask({ id })) });

  await app.dispatch(duplicateTask('A'));

  expect(app.getColumnTitles('todo')).toEqual(['A', 'A', 'B']);
});

describe('subtasks', () => {
  const createParent = () =>
    createTestStore({
      tasks: [buildTestTask({ id: 'A', subtasks: buildTestSubtasks('A', ['One', 'Two'], 1) })],
    });

  it.each([
    ['adds', addSubtask('A', ' Three '), ['One', 'Two', 'Three']],
    ['renames', renameSubtask('A', 'Two', 'Second'), ['One', 'Second']],
    ['deletes', deleteSubtask('A', 'One'), ['Two']],
    ['moves', moveSubtask('A', 'Two', 0), ['Two', 'One']],
  ])('%s a subtask', async (_description, thunk, expectedTitles) => {
    const app = await createParent();

    await app.dispatch(thunk);

    const [task] = await app.getStoredTasks();
    expect(task.subtasks.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('does not move the parent when the last subtask is completed', async () => {
    const app = await createParent();

    await app.dispatch(toggleSubtask('A', 'Two'));

    expect(await app.getStoredTasks()).toMatchObject([
      { status: 'todo', subtasks: [{ done: true }, { done: true }] },
    ]);
  });
});

describe('repeating tasks', () => {
  const createRepeatingTask = (dueAt = getTimestampInDays(1)) =>
    createTestStore({
      tasks: [
        buildTestTask({
          id: 'Water',
          status: 'in_progress',
          dueAt,
          repeatFrequency: 'weekly',
          subtasks: buildTestSubtasks('Water', ['Fern'], 1),
        }),
      ],
    });

  it('creates the next task in To Do with its subtasks reset', async () => {
    const app = await createRepeatingTask();

    await app.dispatch(moveTask('Water', 'done'));

    expect(app.store.getState().board.columns.todo).toMatchObject([
      { title: 'Water', repeatFrequency: 'weekly', subtasks: [{ title: 'Fern', done: false }] },
    ]);
  });

  it('gives the successor of a long-overdue task a future due date', async () => {
    const app = await createRepeatingTask(getTimestampInDays(-40));

    await app.dispatch(moveTask('Water', 'done'));

    const [successor] = app.store.getState().board.columns.todo;
    expect(Date.parse(successor.dueAt)).toBeGreaterThan(Date.now());
  });

  it('creates one successor however often the task re-enters Done', async () => {
    const app = await createRepeatingTask();

    for (const status of ['done', 'blocked', 'done']) await app.dispatch(moveTask('Water', status));

    expect(await app.getStoredTasks()).toHaveLength(2);
  });

  it('removes the successor on Undo', async () => {
    const app = await createRepeatingTask();
    const originalTasks = await app.getStoredTasks();
    await app.dispatch(moveTask('Water', 'done'));

    await undoLastCommit(app);

    expect(await app.getStoredTasks()).toEqual(originalTasks);
  });

  it('stops repeating when the due date is removed', async () => {
    const app = await createRepeatingTask();

    await app.dispatch(updateTask('Water', { dueAt: null }));

    expect(await app.getStoredTasks()).toMatchObject([{ repeatFrequency: null }]);
  });
});
