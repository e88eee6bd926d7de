import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useOverlay } from './overlayStack';
import { Toast, TOAST_TIMEOUT_MS, type ToastData } from './Toast';

const onDismiss = jest.fn();
const onUndo = jest.fn();
const UNDO_ACTIONS = [{ label: 'Undo', onPress: onUndo }];

function createToast(overrides: Partial<ToastData> = {}) {
  const toast: ToastData = { id: 1, message: 'Saved', tone: 'success', actions: [], ...overrides };
  return (
    <GestureHandlerRootView>
      <Toast toast={toast} bottomOffset={0} onDismiss={onDismiss} />
    </GestureHandlerRootView>
  );
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function swipeToast(translation: object, endState: State = State.END) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('toast-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: endState, velocityX: 0, velocityY: 0, translationX: 0, ...translation },
    ]),
  );
  await advanceTime(50);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false);
});

afterEach(() => jest.useRealTimers());

it('announces its message', async () => {
  await render(createToast());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it.each([
  ['no action', [], TOAST_TIMEOUT_MS.brief],
  ['an action', UNDO_ACTIONS, TOAST_TIMEOUT_MS.extended],
])('times out with %s', async (_name, actions, timeoutMs) => {
  await render(createToast({ actions }));

  await advanceTime(timeoutMs - 1);
  expect(onDismiss).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onDismiss).toHaveBeenCalledWith(1);
});

it('extends the timeout for a screen reader', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  await render(createToast());

  await advanceTime(TOAST_TIMEOUT_MS.screenReaderExtension);
  expect(onDismiss).not.toHaveBeenCalled();
  await advanceTime(TOAST_TIMEOUT_MS.brief);
  expect(onDismiss).toHaveBeenCalledWith(1);
});

it('restarts the timeout for a new id', async () => {
  await render(createToast());
  await advanceTime(TOAST_TIMEOUT_MS.brief - 1);

  await screen.rerender(createToast({ id: 2 }));
  await advanceTime(TOAST_TIMEOUT_MS.brief - 1);

  expect(onDismiss).not.toHaveBeenCalled();
});

it('runs an action and dismisses', async () => {
  await render(createToast({ actions: UNDO_ACTIONS }));

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(onDismiss).toHaveBeenCalledWith(1);
});

it.each([{ translationX: 120 }, { translationX: -120 }, { translationY: 50 }])(
  'dismisses on a swipe of %j',
  async (translation) => {
    await render(createToast());

    await swipeToast(translation);

    expect(onDismiss).toHaveBeenCalledWith(1);
  },
);

it('stays after a short swipe', async () => {
  await render(createToast());

  await swipeToast({ translationX: 30 });

  expect(onDismiss).not.toHaveBeenCalled();
});

it('stays after a cancelled swipe', async () => {
  await render(createToast());

  await swipeToast({ translationX: 120 }, State.CANCELLED);

  expect(onDismiss).not.toHaveBeenCalled();
});

describe('with a sheet', () => {
  const openOverlay = () => renderHook(() => useOverlay(true, () => {}));

  it('is dismissed when one opens', async () => {
    await render(createToast());

    await openOverlay();

    expect(onDismiss).toHaveBeenCalledWith(1);
  });

  it('keeps an error when one opens', async () => {
    await render(createToast({ tone: 'error' }));

    await openOverlay();

    expect(onDismiss).not.toHaveBeenCalled();
  });

  it('stays when it appears over an open one', async () => {
    await openOverlay();

    await render(createToast());

    expect(onDismiss).not.toHaveBeenCalled();
  });
});
