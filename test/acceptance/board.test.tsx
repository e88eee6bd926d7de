import { screen } from '@testing-library/react-native';

import { buildTestTask } from '../builders';
import { renderApp } from '../renderApp';

it('acceptance 1: a fresh install shows four empty columns and the hint', async () => {
  await renderApp();

  expect(screen.getAllByTestId(/^column-/)).toHaveLength(4);
  expect(screen.getByText('No tasks yet — tap + to add one.')).toBeOnTheScreen();
});

it('shows a card', async () => {
  await renderApp({ tasks: [buildTestTask({ title: 'A' })] });

  expect(screen.getByRole('button', { name: 'A' })).toBeOnTheScreen();
});
