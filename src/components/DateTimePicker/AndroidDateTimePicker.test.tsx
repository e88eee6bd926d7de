import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const getOpenDialog = () => openDialog.mock.lastCall[0];

async function renderPicker(mode?: 'date') {
  jest.clearAllMocks();
  const props = { value: new Date(2027, 0, 11, 17), onConfirm: jest.fn(), onCancel: jest.fn() };
  return { ...props, ...(await render(<AndroidDateTimePicker isOpen mode={mode} {...props} />)) };
}

it('combines the day of the first dialog with the time of the second', async () => {
  const { onConfirm } = await renderPicker();
  getOpenDialog().onValueChange({}, new Date(2027, 1, 3, 17));
  getOpenDialog().onValueChange({}, new Date(2027, 0, 11, 9, 30, 45));

  expect(openDialog.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 1, 3, 9, 30)]]);
});

it('skips the time dialog in date mode', async () => {
  const { onConfirm } = await renderPicker('date');
  getOpenDialog().onValueChange({}, new Date(2027, 1, 3, 17));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 1, 3, 17)]]);
});

it('cancels when the time dialog is dismissed', async () => {
  const { onConfirm, onCancel } = await renderPicker();
  getOpenDialog().onValueChange({}, new Date(2027, 1, 3, 17));
  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('does not reopen the dialog when the parent renders again', async () => {
  const { rerender } = await renderPicker();
  const props = { value: new Date(), onConfirm: jest.fn(), onCancel: jest.fn() };
  await rerender(<AndroidDateTimePicker isOpen {...props} />);
  getOpenDialog().onDismiss();

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount and reports nothing', async () => {
  const { unmount, onCancel } = await renderPicker();
  await unmount();
  getOpenDialog().onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
