import { act, render, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Text, useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';

import { createStyleHook, ThemeProvider, type ThemePreference } from '.';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const useStyles = createStyleHook(({ colors }) => ({ text: { color: colors.text } }));

function Sample() {
  return <Text style={useStyles().text}>Sample</Text>;
}

function createTree(preference: ThemePreference) {
  return (
    <ThemeProvider preference={preference}>
      <Sample />
    </ThemeProvider>
  );
}

const queryFade = () => screen.queryByTestId('theme-fade', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useColorScheme).mockReturnValue('light');
});

afterEach(() => jest.useRealTimers());

it('renders the stored preference in the first frame, with no fade', async () => {
  await render(createTree('dark'));

  expect(screen.getByText('Sample')).toHaveStyle({ color: THEMES.dark.colors.text });
  expect(queryFade()).toBeNull();
});

it('follows a change of the system scheme', async () => {
  await render(createTree('system'));

  jest.mocked(useColorScheme).mockReturnValue('dark');
  await screen.rerender(createTree('system'));

  expect(screen.getByText('Sample')).toHaveStyle({ color: THEMES.dark.colors.text });
});

it('fades out the previous background after a manual switch', async () => {
  await render(createTree('light'));

  await screen.rerender(createTree('dark'));
  expect(queryFade()).toHaveStyle({ backgroundColor: THEMES.light.colors.background });
  expect(queryFade()).toHaveAnimatedStyle({ opacity: 1 });

  await act(() => jest.advanceTimersByTime(500));
  expect(queryFade()).toHaveAnimatedStyle({ opacity: 0 });
});

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('sets the native override for %s to %s', async (preference, expectedOverride) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await render(createTree(preference));

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedOverride);
});

it('colours the native root view', async () => {
  await render(createTree('dark'));

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.dark.colors.background);
});
