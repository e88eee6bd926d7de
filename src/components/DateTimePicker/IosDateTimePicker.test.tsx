import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/theme';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

const VALUE = new Date(2027, 0, 11, 17);

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const createTree = (isOpen: boolean) => (
    <GestureHandlerRootView>
      <ThemeProvider preference="dark">
        <BottomSheetModalProvider>
          <IosDateTimePicker isOpen={isOpen} value={VALUE} {...handlers} />
        </BottomSheetModalProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
  const { rerender } = await render(createTree(true));
  return { ...handlers, setOpen: (isOpen: boolean) => rerender(createTree(isOpen)) };
}

async function selectDate(date: Date) {
  await fireEvent(await screen.findByTestId('inline-calendar'), 'valueChange', {}, date);
}

it('shows the value in the theme of the app', async () => {
  await renderPicker();
  const { props } = await screen.findByTestId('inline-calendar');
  expect(props).toMatchObject({ value: VALUE, mode: 'datetime', themeVariant: 'dark' });
});

it('reports the selection, in whole minutes, only when it is confirmed', async () => {
  const { onConfirm } = await renderPicker();
  await selectDate(new Date(2027, 1, 3, 9, 30, 45));
  expect(onConfirm).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByRole('button', { name: 'Set date' }));
  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 1, 3, 9, 30)]]);
});

it('forgets an unconfirmed selection when it opens again', async () => {
  const { setOpen } = await renderPicker();
  await selectDate(new Date(2027, 1, 3, 9, 30));
  await setOpen(false);
  await setOpen(true);

  expect((await screen.findByTestId('inline-calendar')).props.value).toEqual(VALUE);
});
