import { screen, waitFor } from '@testing-library/react-native';

import { buildTestTasks, dragCard, getRowPoint, renderBoard } from '../boardDriver';
import { pressControl } from '../controls';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: () => true,
}));

it('moves a dragged card', async () => {
  const app = await renderBoard({ tasks: buildTestTasks(['First', 'Second']) });

  await dragCard(getRowPoint('todo', 0), getRowPoint('todo', 1));
  await app.waitForIdle();

  expect(app.getColumnTitles('todo')).toEqual(['Second', 'First']);
});

it('opens and closes a sheet', async () => {
  const app = await renderBoard({ tasks: buildTestTasks(['First']) });

  await pressControl(app, 'button', 'Quick add');
  expect(await screen.findByLabelText('New task')).toBeOnTheScreen();

  await pressControl(app, 'button', 'Close');
  await waitFor(() =>
    expect(screen.queryByLabelText('New task', { includeHiddenElements: true })).toBeNull(),
  );
});
