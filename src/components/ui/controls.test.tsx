import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, Checkbox, Chip, ProgressBar, StatusControl, SwitchRow, TextField } from '.';

it('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isLoading onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reports a new segment and ignores the selected one', async () => {
  const onChange = jest.fn();
  await render(<StatusControl value="todo" onChange={onChange} />);

  await fireEvent.press(screen.getByRole('radio', { name: 'To Do', checked: true }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Blocked', checked: false }));

  expect(onChange.mock.calls).toEqual([['blocked']]);
});

it.each([
  ['checkbox', (onChange: () => void) => <Checkbox label="Item" isChecked onChange={onChange} />],
  ['switch', (onChange: () => void) => <SwitchRow title="Item" isOn onChange={onChange} />],
] as const)('reports the opposite state of a pressed %s', async (role, createControl) => {
  const onChange = jest.fn();
  await render(createControl(onChange));

  await fireEvent.press(screen.getByRole(role, { name: 'Item', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('dismisses a chip without pressing it', async () => {
  const [onPress, onDismiss] = [jest.fn(), jest.fn()];
  await render(<Chip label="Friday" onPress={onPress} onDismiss={onDismiss} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Remove Friday' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  [0.4, 40],
  [3, 100],
  [NaN, 0],
])('presents a progress of %d as %d percent', async (progress, expectedPercent) => {
  await render(<ProgressBar label="Subtasks" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

it('shows the counter of a field only near characterLimit', async () => {
  await render(<TextField label="Name" value="1234567" characterLimit={10} />);
  expect(screen.queryByText('7/10')).toBeNull();

  await screen.rerender(<TextField label="Name" value="12345678" characterLimit={10} />);
  expect(screen.getByText('8/10')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await render(<TextField label="Name" value={'🙂'.repeat(8)} characterLimit={10} />);

  expect(screen.getByText('8/10')).toBeOnTheScreen();
});

it('presents the error of a field as an alert', async () => {
  await render(<TextField label="Name" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});
