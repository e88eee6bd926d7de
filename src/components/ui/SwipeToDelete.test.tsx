import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ListRow, SwipeToDelete } from '.';

const onDelete = jest.fn();

async function swipeRow(translationX: number, { velocityX = 0, state = State.END as State } = {}) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('row-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state, translationX, velocityX },
    ]);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  onDelete.mockClear();
  await render(
    <GestureHandlerRootView>
      <SwipeToDelete testID="row-swipe" label="Delete work" onDelete={onDelete}>
        <ListRow title="work" />
      </SwipeToDelete>
    </GestureHandlerRootView>,
  );
});

afterEach(() => jest.useRealTimers());

it('deletes on a full swipe', async () => {
  await swipeRow(-400);

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('does not delete on a short swipe, however fast', async () => {
  await swipeRow(-80, { velocityX: -5000 });

  expect(onDelete).not.toHaveBeenCalled();
});

it('does not delete when the system cancels a full swipe', async () => {
  await swipeRow(-400, { state: State.CANCELLED });

  expect(onDelete).not.toHaveBeenCalled();
});

it('deletes through the accessibility action, with no swipe', async () => {
  await fireEvent(screen.getByRole('button', { name: 'Delete work' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('deletes on VoiceOver’s double tap', async () => {
  await fireEvent(screen.getByRole('button', { name: 'Delete work' }), 'accessibilityTap');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
