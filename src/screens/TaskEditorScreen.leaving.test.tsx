import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { pressButton } from '../../test/controls';
import { renderApp } from '../../test/renderApp';
import {
  enterText,
  firePan,
  getRouteName,
  mockBackButton,
  openNewTaskEditor,
  pressRadio,
} from '../../test/taskScreens';

const dragDown = (translationY: number, endState?: State) =>
  firePan('dismiss-drag', { translationY }, endState);
let pressBack: () => Promise<void>;
beforeEach(() => {
  pressBack = mockBackButton();
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['the close button', () => pressButton('Close')],
  ["Android's back button", () => pressBack()],
  ['a drag down', () => dragDown(300)],
])('leaving with %s', (_name, leave) => {
  it('closes an unchanged form at once', async () => {
    const app = await openNewTaskEditor();

    await leave();

    expect(getRouteName(app)).toBe('Board');
  });

  it('asks first when the form has changes', async () => {
    const app = await openNewTaskEditor();
    await enterText('Title', 'Book the venue');

    await leave();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Book the venue');

    await leave();
    await pressButton('Discard');
    expect(getRouteName(app)).toBe('Board');
    expect(await app.getStoredTasks()).toEqual([]);
  });
});

it('asks first when the title came from quick add', async () => {
  const app = await renderApp();
  await app.navigate('TaskEditor', { draft: { title: 'Book the venue' } });

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not ask once a change is reverted', async () => {
  const app = await openNewTaskEditor();
  await pressRadio('High');
  await pressRadio('Medium');

  await pressButton('Close');

  expect(getRouteName(app)).toBe('Board');
});

it.each([
  ['a short drag', () => dragDown(60)],
  ['a cancelled drag', () => dragDown(300, State.CANCELLED)],
])('stays open after %s', async (_name, drag) => {
  const app = await openNewTaskEditor();

  await drag();

  expect(getRouteName(app)).toBe('TaskEditor');
});

it('leaves a drag on scrolled content to the scroll view', async () => {
  const app = await openNewTaskEditor();
  await fireEvent.scroll(screen.getByText('Priority'), {
    nativeEvent: { contentOffset: { y: 120 } },
  });

  await firePan('dismiss-drag', { y: 400, translationY: 300 });

  expect(getRouteName(app)).toBe('TaskEditor');
});
