import { act, screen } from '@testing-library/react-native';

import type { TaskProposal } from '@/domain/taskProposal';

import { buildTestTag } from '../../test/builders';
import { buildProposedTask, buildTaskProposal } from '../../test/cannedResponses';
import { pressButton } from '../../test/controls';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import {
  enterText,
  failTaskWrites,
  getRouteName,
  mockBackButton,
  pickDate,
  pressRadio,
} from '../../test/taskScreens';

const getDueDate = (day: number) => new Date(2099, 0, day, 17);
const getDueAt = (day: number) => getDueDate(day).toISOString();

const design = buildProposedTask({
  title: 'Design',
  phase: 'Prepare',
  dueAt: getDueAt(14),
  tagNames: ['WORK', 'site'],
  subtaskTitles: ['Sketch', 'Pick fonts'],
});
const build = buildProposedTask({
  title: 'Build',
  phase: 'Ship',
  dueAt: getDueAt(20),
  dependsOn: [0],
});
const launch = buildProposedTask({
  title: 'Launch',
  phase: 'Ship',
  dueAt: getDueAt(25),
  dependsOn: [1],
});
const proposal = buildTaskProposal({
  mode: 'plan',
  title: 'Launch the site',
  phases: [
    { name: 'Prepare', startDate: '2099-01-12', endDate: '2099-01-14' },
    { name: 'Ship', startDate: '2099-01-15', endDate: '2099-01-25' },
  ],
  tasks: [design, build, launch],
});

async function openPlan(plan: TaskProposal = proposal) {
  const app = await renderApp({ tags: [buildTestTag('work')] });
  await app.navigate('PlanReview', { plan });
  return app;
}

async function addAll(app: RenderedApp) {
  await pressButton(/^Add all/);
  await app.waitForIdle();
  return app.getStoredTasks();
}

afterEach(() => jest.restoreAllMocks());

it('shows the timeline, and the tasks by phase with their dependencies', async () => {
  await openPlan();

  expect(screen.getByText('3 tasks · 2 phases · Jan 12 – Jan 25')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Prepare: Jan 12 – Jan 14' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Ship' })).toBeOnTheScreen();
  expect(screen.getByText('After “Design”')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('warns about a cycle and stores the plan without its last edge', async () => {
  const app = await openPlan({ ...proposal, tasks: [{ ...design, dependsOn: [1] }, build] });

  expect(screen.getByText(/“Build” no longer waits on “Design”/)).toBeOnTheScreen();
  const [first, second] = await addAll(app);
  expect([first?.dependsOn, second?.dependsOn]).toEqual([[second?.id], []]);
});

describe('Add all', () => {
  it('stores the plan with source ai, reuses tags and schedules reminders', async () => {
    const app = await openPlan();

    const tasks = await addAll(app);

    expect(tasks).toMatchObject([
      { title: 'Design', source: 'ai', phase: 'Prepare', tagIds: ['work', expect.any(String)] },
      { title: 'Build', source: 'ai', phase: 'Ship', dependsOn: [tasks[0]?.id] },
      { title: 'Launch', source: 'ai', phase: 'Ship', dependsOn: [tasks[1]?.id] },
    ]);
    expect(tasks[0]?.subtasks).toMatchObject([{ title: 'Sketch' }, { title: 'Pick fonts' }]);
    expect(app.services.scheduler.getArmed()).toHaveLength(6);
    expect(getRouteName(app)).toBe('Board');
  });

  it('is undone with its new tags and reminders', async () => {
    const app = await openPlan();
    await addAll(app);

    await pressButton('Undo');
    await app.waitForIdle();

    expect(await app.getStoredTasks()).toEqual([]);
    expect(app.store.getState().labels.tags).toEqual([buildTestTag('work')]);
    expect(app.services.scheduler.getListed()).toEqual([]);
  });

  it('keeps the plan when the write fails', async () => {
    const app = await openPlan();
    const restoreWrites = await failTaskWrites(app);

    expect(await addAll(app)).toEqual([]);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    await restoreWrites();
    expect(await addAll(app)).toHaveLength(3);
  });
});

describe('leaving', () => {
  it('writes nothing on Discard', async () => {
    const app = await openPlan();

    await pressButton('Discard');
    await screen.findByText('Discard these tasks?');
    await pressButton('Discard');

    expect(getRouteName(app)).toBe('Board');
    expect(await app.getStoredTasks()).toEqual([]);
    expect(app.store.getState().labels.tags).toHaveLength(1);
  });

  it("asks on Android's back button", async () => {
    const pressBack = mockBackButton();
    const app = await openPlan();

    await pressBack();
    await pressButton('Keep reviewing');

    expect(getRouteName(app)).toBe('PlanReview');
  });
});

describe('removing a task', () => {
  it('removes the links to it', async () => {
    const app = await openPlan();

    await pressButton('Remove Build');

    expect(await addAll(app)).toMatchObject([
      { title: 'Design' },
      { title: 'Launch', dependsOn: [] },
    ]);
  });

  it('is undone with its links', async () => {
    await openPlan();
    await pressButton('Remove Build');

    await pressButton('Undo');

    expect(screen.getByText('After “Build”')).toBeOnTheScreen();
  });

  it('disables Add all after the last one, and offers to restore the plan', async () => {
    await openPlan(buildTaskProposal());
    await pressButton('Remove Call the dentist');
    expect(screen.getByRole('button', { name: 'Add all (0)' })).toBeDisabled();

    await pressButton('Restore all');

    expect(screen.getByRole('button', { name: 'Add all (1)' })).toBeEnabled();
  });
});

it('shifts every task with the start date', async () => {
  const app = await openPlan();

  await pickDate(app, 'Start date', new Date(2099, 0, 15, 9));

  expect(screen.getByText('3 tasks · 2 phases · Jan 15 – Jan 28')).toBeOnTheScreen();
  expect((await addAll(app)).map(({ dueAt }) => dueAt)).toEqual([17, 23, 28].map(getDueAt));
});

describe('editing a task', () => {
  async function saveChanges() {
    await pressButton('Save changes');
    await act(async () => {});
  }

  it('changes the proposal and not the board', async () => {
    const app = await openPlan();
    await pressButton('Edit Design');
    await enterText('Title', 'Design the home page');
    await pressRadio('High');
    await pressButton('Remove subtask Sketch');

    await saveChanges();

    expect(await app.getStoredTasks()).toEqual([]);
    expect((await addAll(app))[0]).toMatchObject({
      title: 'Design the home page',
      priority: 'high',
      subtasks: [{ title: 'Pick fonts' }],
    });
  });

  it('postpones the tasks that wait on it', async () => {
    const app = await openPlan();
    await pressButton('Edit Design');
    await pickDate(app, /^Due /, getDueDate(22));

    await saveChanges();

    expect(await screen.findByText('1 later task moved too')).toBeOnTheScreen();
    expect((await addAll(app)).map(({ dueAt }) => dueAt)).toEqual([22, 22, 25].map(getDueAt));
  });

  it('refuses a date before its dependency until that link is removed', async () => {
    const app = await openPlan();
    await pressButton('Edit Build');
    await pickDate(app, /^Due /, getDueDate(13));
    await saveChanges();
    expect(await screen.findByText(/It waits on a task due Wed, Jan 14/)).toBeOnTheScreen();

    await pressButton('Stop waiting on Design');
    await saveChanges();

    expect((await addAll(app))[1]).toMatchObject({ dueAt: getDueAt(13), dependsOn: [] });
  });

  it('asks before it discards the edit', async () => {
    const app = await openPlan();
    await pressButton('Edit Design');
    await enterText('Title', 'Something else');

    await pressButton('Close');
    await screen.findByText('Discard your changes?');
    await pressButton('Discard');

    expect((await addAll(app))[0]?.title).toBe('Design');
  });
});
