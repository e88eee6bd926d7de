import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createExpoNetwork } from './expoNetwork';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
  [{ isConnected: false }, false],
])('maps the state %j to isOnline=%s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await createExpoNetwork().isOnline()).toBe(expected);
});

it('reports each change until the listener is removed', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });

  const removeListener = createExpoNetwork().addConnectivityListener(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitState({ isConnected: false });
  emitState({ isConnected: true });
  removeListener();

  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(remove).toHaveBeenCalledTimes(1);
});
