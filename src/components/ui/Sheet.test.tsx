import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pressButton } from '../../../test/controls';
import {
  BackdropTarget,
  Button,
  ConfirmProvider,
  OptionSheet,
  Sheet,
  TextField,
  useConfirm,
  type SheetProps,
} from '.';

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <BackdropTarget>{children}</BackdropTarget>
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </GestureHandlerRootView>
  );
}

function SheetOwner({ isGuarded, isDismissible }: Partial<SheetProps>) {
  const [isOpen, setIsOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const confirm = useConfirm();

  async function closeSheet() {
    if (!isGuarded || (await confirm({ title: 'Discard?', confirmLabel: 'Discard' }))) {
      setIsOpen(false);
    }
  }

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Edit" {...{ isOpen, isGuarded, isDismissible }} onClose={closeSheet}>
        <TextField label="Name" />
        <Button label="More" onPress={() => setIsMenuOpen(true)} />
      </Sheet>
      <OptionSheet
        title="Menu"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        options={[{ label: 'Duplicate', onPress: onDuplicate }]}
      />
    </>
  );
}

const onDuplicate = jest.fn();
let backListeners: (() => unknown)[] = [];

const pressAndroidBack = () => act(async () => void backListeners.at(-1)!());
const queryField = () => screen.queryByLabelText('Name', { includeHiddenElements: true });

async function openSheet(props: Partial<SheetProps> = {}) {
  await render(<SheetOwner {...props} />, { wrapper: Providers });
  await pressButton('Open');
  await screen.findByLabelText('Name');
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

it.each([
  ['the close button', () => pressButton('Close')],
  ['the backdrop', () => fireEvent.press(screen.getByTestId('backdrop'))],
  ["Android's back button", pressAndroidBack],
])('closes on %s', async (_name, requestClose) => {
  await openSheet();

  await requestClose();

  expect(queryField()).toBeNull();
});

it('opens again after it closed', async () => {
  await openSheet();
  await pressButton('Close');

  await pressButton('Open');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('hides the screen under it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('is never flattened, which would re-parent its native children when it is covered', async () => {
  await openSheet();

  const sheet = screen.getByLabelText('Edit');
  expect(sheet).toHaveProp('collapsable', false);
});

it('ignores the back button when isDismissible is false', async () => {
  await openSheet({ isDismissible: false });

  await pressAndroidBack();

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('stays open when the confirmation of its guard is cancelled', async () => {
  await openSheet({ isGuarded: true });
  await pressButton('Close');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('closes when the confirmation of its guard is accepted', async () => {
  await openSheet({ isGuarded: true });
  await pressButton('Close');

  await pressButton('Discard');

  expect(queryField()).toBeNull();
});

it('closes only the top sheet on the back button', async () => {
  await openSheet();
  await pressButton('More');
  await screen.findByText('Duplicate');

  await pressAndroidBack();

  expect(screen.queryByText('Duplicate')).toBeNull();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('runs a menu option and closes the menu', async () => {
  await openSheet();
  await pressButton('More');

  await pressButton('Duplicate');

  expect(onDuplicate).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Duplicate')).toBeNull();
});

describe('a controlled input', () => {
  const createSheet = (value: string) => (
    <Sheet title="Edit" isOpen onClose={() => {}}>
      <TextField label="Name" value={value} />
    </Sheet>
  );

  beforeEach(async () => {
    await render(createSheet(''), { wrapper: Providers });
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'a');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'ab');
  });

  it('keeps newer keystrokes when value echoes an earlier one', async () => {
    await screen.rerender(createSheet('a'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ab');
  });

  it('shows a value that was not typed', async () => {
    await screen.rerender(createSheet('replaced'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('replaced');
  });
});
