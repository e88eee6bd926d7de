import { fireEvent, screen } from '@testing-library/react-native';

import { buildTestTasks, getCard, getRowPoint, holdAt, renderBoard } from '../../test/boardDriver';
import { pressControl } from '../../test/controls';
import type { RenderedApp } from '../../test/renderApp';

let app: RenderedApp;

const getStoredTask = async (title: string) =>
  (await app.getStoredTasks()).find((task) => task.title === title);

beforeEach(async () => {
  app = await renderBoard({ tasks: buildTestTasks(['A', 'B', 'C']) });
});

describe('a long press released in place', () => {
  beforeEach(async () => {
    const start = getRowPoint('todo', 1);
    const finger = await holdAt(start);
    await finger.moveTo({ x: start.x + 3, y: start.y + 3 });
    await finger.release();
  });

  it('moves the card', async () => {
    await pressControl(app, 'radio', 'Blocked');

    expect(app.getColumnTitles('blocked')).toEqual(['B']);
  });

  it('changes the priority', async () => {
    await pressControl(app, 'radio', 'High');

    expect(await getStoredTask('B')).toMatchObject({ priority: 'high' });
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  });

  it('sets the due date', async () => {
    await pressControl(app, 'button', 'Tomorrow');

    expect(screen.getByRole('button', { name: /^Due Tomorrow/ })).toBeOnTheScreen();
    expect((await getStoredTask('B'))?.dueAt).not.toBeNull();
  });

  it('duplicates the card', async () => {
    await pressControl(app, 'button', 'Duplicate');

    expect(app.getColumnTitles('todo')).toEqual(['A', 'B', 'B', 'C']);
  });

  it('deletes the card, with Undo', async () => {
    await pressControl(app, 'button', 'Delete');
    expect(app.getColumnTitles('todo')).toEqual(['A', 'C']);

    await pressControl(app, 'button', 'Undo');
    expect(app.getColumnTitles('todo')).toEqual(['A', 'B', 'C']);
  });
});

describe('accessibility actions', () => {
  async function runAction(title: string, label: string) {
    const card = getCard(title);
    const actions: { name: string; label: string }[] = card.props.accessibilityActions;
    const actionName = actions.find((action) => action.label === label)?.name;
    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await app.waitForIdle();
  }

  it.each([
    ['B', 'Move up', ['B', 'A', 'C']],
    ['B', 'Move down', ['A', 'C', 'B']],
    ['A', 'Move up', ['A', 'B', 'C']],
    ['C', 'Move down', ['A', 'B', 'C']],
  ])('%s: %s', async (title, label, expectedTitles) => {
    await runAction(title, label);

    expect(app.getColumnTitles('todo')).toEqual(expectedTitles);
  });

  it.each([
    ['Move to In Progress', 'in_progress'],
    ['Move to Blocked', 'blocked'],
    ['Move to Done', 'done'],
  ])('%s', async (label, expectedStatus) => {
    await runAction('B', label);

    expect(await getStoredTask('B')).toMatchObject({ status: expectedStatus });
  });

  it('opens the card menu', async () => {
    await runAction('B', 'More actions');

    expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });
});
