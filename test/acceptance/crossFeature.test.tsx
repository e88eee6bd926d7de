import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteTask, updateTask } from '@/store/thunks/tasks';
import { deleteAllData } from '@/store/thunks/userData';

import { getCard, pressControl } from '../boardDriver';
import { buildTestTag, buildTestTask } from '../builders';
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
