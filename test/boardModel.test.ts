// Runs random operations against the store and against plain arrays, and compares the two.
import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { PRIORITIES, TASK_STATUSES } from '@/domain/task';
import { getNeighborsAt } from '@/domain/taskOrder';
import { loadNextDonePage, sortColumn, updateFilter } from '@/store/thunks/board';
import { updateSettings } from '@/store/thunks/settings';
import { createTasks, deleteTask, moveTask, updateTask } from '@/store/thunks/tasks';
import { undoCommit } from '@/store/thunks/undo';

import { getTimestampInHours } from './builders';
import { createTestStore } from './createTestStore';

jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  DONE_PAGE_SIZE: 4,
}));

const listTasks = (model) => Object.values(model.columns).flat();
const getVisibleTasks = (model, status) =>
  model.columns[status].filter((task) => !model.priority || task.priority === model.priority);

function removeTask(model, task) {
  model.columns[task.status] = model.columns[task.status].filter(({ id }) => id !== task.id);
}

/** Each applies one input to `model` and returns the thunk that should do the same. */
const OPERATIONS = {
  create(model, { status, priority, dueAt, task }) {
    const id = `T${(model.createdCount += 1)}`;
    const dependsOn = task ? [task.id] : [];
    model.columns[status].unshift({ id, title: id, status, priority, dueAt, dependsOn });
    const draft = { title: id, status, priority, dueAt };
    return createTasks([{ id, source: 'manual', draft, dependsOn }]);
  },
  edit(_model, { task, priority, dueAt, index }) {
    const draft = { title: `Title ${index}`, priority, dueAt };
    Object.assign(task, draft);
    return updateTask(task.id, draft);
  },
  move(model, { task, status, index }) {
    const neighbors = getNeighborsAt(getVisibleTasks(model, status), task.id, index);
    removeTask(model, task);
    const ids = model.columns[status].map(({ id }) => id);
    const insertIndex = neighbors.previousTaskId
      ? ids.indexOf(neighbors.previousTaskId) + 1
      : Math.max(ids.indexOf(neighbors.nextTaskId), 0);
    model.columns[status].splice(insertIndex, 0, { ...task, status });
    return moveTask(task.id, status, neighbors);
  },
  delete(model, { task }) {
    removeTask(model, task);
    for (const other of listTasks(model)) {
      other.dependsOn = other.dependsOn.filter((id) => id !== task.id);
    }
    return deleteTask(task.id);
  },
  sort(model, { status }) {
    const getRank = (task) => PRIORITIES.indexOf(task.priority);
    model.columns[status].sort((left, right) => getRank(left) - getRank(right));
    return sortColumn(status, 'priority');
  },
  filter(model, { priority }) {
    model.priority = model.priority ? null : priority;
    return updateFilter((filter) => ({ ...filter, priorities: model.priority ? [priority] : [] }));
  },
  loadPage: () => loadNextDonePage(),
  toggleReminders(model) {
    model.remindersEnabled = !model.remindersEnabled;
    return updateSettings({ remindersEnabled: model.remindersEnabled });
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'create', 'create', 'move', 'move'),
  status: fc.constantFrom(...TASK_STATUSES, 'done'),
  priority: fc.constantFrom(...PRIORITIES),
  dueInHours: fc.constantFrom(null, -5, 0.5, 3, 30, 100),
  taskIndex: fc.nat(50),
  index: fc.nat(6),
  shouldUndo: fc.boolean(),
});

function getExpectedReminders(model) {
  return listTasks(model)
    .filter(({ status, dueAt }) => model.remindersEnabled && status !== 'done' && dueAt)
    .flatMap(({ id, title, dueAt }) =>
      [DAY_MS, HOUR_MS]
        .map((leadTimeMs) => new Date(Date.parse(dueAt) - leadTimeMs))
        .filter((fireAt) => fireAt > new Date())
        .map((fireAt) => `${id} ${title} ${fireAt.toISOString()}`),
    );
}

async function expectToMatchModel(app, model) {
  const storedTasks = await app.getStoredTasks();
  const { columns, doneMatchCount, doneTotalCount } = app.store.getState().board;

  for (const status of TASK_STATUSES) {
    const storedColumn = storedTasks.filter((task) => task.status === status);
    expect(storedColumn).toMatchObject(model.columns[status]);
    if (status !== 'done') expect(columns[status]).toEqual(storedColumn);
  }

  const visibleDoneTasks = getVisibleTasks(model, 'done');
  expect(columns.done).toMatchObject(visibleDoneTasks.slice(0, Math.max(columns.done.length, 1)));
  expect(doneMatchCount).toBe(visibleDoneTasks.length);
  expect(doneTotalCount).toBe(model.columns.done.length);

  const armedReminders = app.services.scheduler
    .getArmed()
    .map(({ taskId, title, fireAt }) => `${taskId} ${title} ${fireAt}`);
  expect(armedReminders.sort()).toEqual(getExpectedReminders(model).sort());
}

async function runSteps(steps) {
  const app = await createTestStore();
  const model = {
    columns: { todo: [], in_progress: [], blocked: [], done: [] },
    createdCount: 0,
    priority: null,
    remindersEnabled: true,
  };

  for (const step of steps) {
    const tasks = listTasks(model);
    const task = tasks[step.taskIndex % tasks.length];
    const name = task ? step.name : 'create';
    const dueAt = step.dueInHours && getTimestampInHours(step.dueInHours);
    const previousColumns = JSON.parse(JSON.stringify(model.columns));

    await app.dispatch(OPERATIONS[name](model, { ...step, task, dueAt }));
    if (step.shouldUndo && ['move', 'delete', 'sort'].includes(name)) {
      await app.dispatch(undoCommit(app.store.getState().toast.undo));
      model.columns = previousColumns;
    }

    await app.waitForIdle();
    await expectToMatchModel(app, model);
  }
}

it('keeps Redux, SQLite and the scheduler equal to a plain model', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 80, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270111, numRuns: 40 });
});
