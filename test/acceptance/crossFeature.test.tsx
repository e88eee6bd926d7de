import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteTask, updateTask } from '@/store/thunks/tasks';
import { deleteAllData } from '@/store/thunks/userData';

import { getCard } from '../boardDriver';
import { buildTestTag, buildTestTask } from '../builders';
import { buildProposedTask, buildTaskProposal } from '../cannedResponses';
import { pressControl } from '../controls';
import { renderApp } from '../renderApp';

function renderTaggedBoard() {
  const tasks = [
    buildTestTask({ title: 'Revise', tagIds: ['school'] }),
    buildTestTask({ title: 'Shop' }),
  ];
  return renderApp({ tasks, tags: [buildTestTag('school')] });
}

async function typeInComposer(app, text) {
  await pressControl(app, 'button', 'Quick add');
  await fireEvent.changeText(await screen.findByLabelText('New task'), text);
}

describe('a new task under a filter', () => {
  it.each([
    ['Print notes', 'Added to To Do, hidden by filters: Print notes'],
    ['Print notes #school', 'Added to To Do: Print notes'],
  ])('is confirmed by quick add for %j', async (text, expectedMessage) => {
    const app = await renderTaggedBoard();
    await pressControl(app, 'checkbox', 'school');
    await typeInComposer(app, text);

    await pressControl(app, 'button', 'Add task');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is reported as hidden by the editor', async () => {
    const app = await renderTaggedBoard();
    await pressControl(app, 'checkbox', 'school');
    await app.navigate('TaskEditor', { draft: { title: 'Print notes' } });

    await pressControl(app, 'button', 'Save task');

    expect(await screen.findByText('Added to To Do, hidden by filters')).toBeOnTheScreen();
  });
});

describe('an Undo toast', () => {
  it('closes when another screen opens', async () => {
    const app = await renderTaggedBoard();
    await act(() => app.store.dispatch(deleteTask('Shop')));
    expect(screen.getByText('Task deleted')).toBeOnTheScreen();

    await app.navigate('TaskDetail', { taskId: 'Revise' });

    expect(screen.queryByText('Task deleted')).toBeNull();
  });

  it('closes when a share arrives', async () => {
    const app = await renderTaggedBoard();
    await act(() => app.store.dispatch(deleteTask('Shop')));

    await act(async () => app.services.shareReceiver.emitShare({ text: 'Call Sam' }));
    await app.waitForIdle();

    expect(app.store.getState().toast).toBeNull();
  });

  it('gives way to the toast of Plan Review', async () => {
    const app = await renderTaggedBoard();
    const tasks = [buildProposedTask({ title: 'Design' }), buildProposedTask({ title: 'Build' })];
    await app.navigate('PlanReview', { plan: buildTaskProposal({ tasks }) });
    await act(() => app.store.dispatch(deleteTask('Shop')));

    await pressControl(app, 'button', 'Remove Design');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Task removed/);
  });

  it('stays when the user goes back', async () => {
    const app = await renderTaggedBoard();
    await app.navigate('TaskDetail', { taskId: 'Revise' });
    await act(() => app.store.dispatch(updateTask('Revise', { status: 'blocked' })));

    await pressControl(app, 'button', 'Back');

    expect(screen.getByText('Moved to Blocked')).toBeOnTheScreen();
  });
});

it('shows on a done card when it was completed', async () => {
  const app = await renderTaggedBoard();

  await act(() => app.store.dispatch(updateTask('Shop', { status: 'done' })));

  expect(getCard('Shop')).toHaveTextContent(/Completed today/);
  expect(getCard('Shop')).toHaveAccessibilityValue({ text: /Completed today/ });
});

it('deletes unfinished quick add text with all data', async () => {
  const app = await renderTaggedBoard();
  await typeInComposer(app, 'Private thought');
  await pressControl(app, 'button', 'Close');

  await act(() => app.store.dispatch(deleteAllData()));
  await pressControl(app, 'button', 'Quick add');

  expect(await screen.findByLabelText('New task')).toHaveDisplayValue('');
});

it('closes quick add for a tapped reminder, and keeps its text', async () => {
  const app = await renderTaggedBoard();
  await typeInComposer(app, 'Half a thought');

  await act(async () => app.services.scheduler.emitResponse({ taskId: 'Shop', action: 'open' }));
  await app.waitForIdle();
  await waitFor(() => expect(screen.queryByLabelText('New task')).toBeNull());
  await pressControl(app, 'button', 'Back');
  await pressControl(app, 'button', 'Quick add');

  expect(await screen.findByLabelText('New task')).toHaveDisplayValue('Half a thought');
});

describe('Task Detail', () => {
  it.each([
    ['Search', undefined, 'Board'],
    ['TaskEditor', { draft: { title: 'Unsaved' } }, 'TaskEditor'],
  ])('deletes a task that was opened over %s', async (routeName, params, expectedRouteName) => {
    const app = await renderTaggedBoard();
    await app.navigate(routeName, params);
    await app.navigate('TaskDetail', { taskId: 'Shop' });

    await pressControl(app, 'button', 'Delete task');
    await pressControl(app, 'button', 'Delete');

    expect(app.navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it.each(['Due', 'Category'])('opens the editor from the %s row', async (rowTitle) => {
    const app = await renderTaggedBoard();
    await app.navigate('TaskDetail', { taskId: 'Shop' });

    await pressControl(app, 'button', rowTitle);

    expect(app.navigation.getCurrentRoute()?.name).toBe('TaskEditor');
  });
});
