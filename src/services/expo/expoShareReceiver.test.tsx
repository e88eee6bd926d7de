import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Linking, Platform } from 'react-native';

import type { IncomingShare } from '../shareReceiver';
import { createExpoShareReceiver } from './expoShareReceiver';

jest.mock('expo-share-intent', () => ({
  getScheme: () => 'lanewise',
  getShareExtensionKey: () => 'lanewiseShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    hasShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

const native = ShareIntentModule as unknown as Record<string, jest.Mock>;

function emitEvent(addListener: unknown, eventName: string, payload: unknown) {
  const { calls } = (addListener as jest.Mock).mock;
  calls.findLast(([name]) => name === eventName)[1](payload);
}

function emitShare(text: string) {
  const value = Platform.OS === 'ios' ? JSON.stringify({ text }) : { text };
  emitEvent(native.addListener, 'onChange', { value });
}

function collectShares(receiver = createExpoShareReceiver()) {
  const shares: IncomingShare[] = [];
  receiver.subscribe((share) => shares.push(share));
  return shares;
}

beforeEach(() => {
  Object.values(native).forEach((method) => method.mockReset());
});

it('keeps a share that arrives before the subscription until it is acknowledged', async () => {
  const receiver = createExpoShareReceiver();
  emitShare('Buy milk');

  const shares = collectShares(receiver);
  expect(shares).toMatchObject([{ text: 'Buy milk' }]);
  expect(collectShares(receiver)).toEqual(shares);
  await receiver.acknowledge(shares[0]!.id);
  expect(collectShares(receiver)).toEqual([]);
});

it('reports a share that the native module rejects as empty', () => {
  const shares = collectShares();
  emitEvent(native.addListener, 'onError', { value: 'No content found for sharing' });
  expect(shares).toMatchObject([{ text: '', title: null }]);
});

if (Platform.OS === 'android') {
  it('flags only the share of the launch intent', () => {
    native.hasShareIntent!.mockReturnValueOnce(true);
    native.getShareIntent!.mockImplementation(() => emitShare('First'));
    const shares = collectShares();
    emitShare('Second');

    expect(shares).toMatchObject([
      { text: 'First', isFromLaunch: true },
      { text: 'Second', isFromLaunch: false },
    ]);
  });

  it('reads the intent of an activity that is created in a running process', () => {
    createExpoShareReceiver();
    expect(native.getShareIntent).not.toHaveBeenCalled();
    native.hasShareIntent!.mockReturnValue(true);
    emitEvent(AppState.addEventListener, 'change', 'active');
    expect(native.getShareIntent).toHaveBeenCalledTimes(1);
  });
} else {
  const SHARE_URL = 'lanewise://dataUrl=lanewiseShareKey?nonce=1#weburl';

  it('reports the stored share once when launch and URL both read it', () => {
    native.getShareIntent!.mockImplementation(() => emitShare('Buy milk'));
    const shares = collectShares();
    emitEvent(Linking.addEventListener, 'url', { url: SHARE_URL });

    expect(native.getShareIntent).toHaveBeenCalledTimes(2);
    expect(shares).toHaveLength(1);
  });

  it('ignores other URLs', () => {
    createExpoShareReceiver();
    native.getShareIntent!.mockClear();
    emitEvent(Linking.addEventListener, 'url', { url: 'lanewise://dataUrl=other#anything' });
    expect(native.getShareIntent).not.toHaveBeenCalled();
  });

  it('clears the app group only when its share is acknowledged', async () => {
    const receiver = createExpoShareReceiver();
    const shares = collectShares(receiver);
    emitShare('First');
    emitShare('Second');

    await receiver.acknowledge(shares[0]!.id);
    expect(native.clearShareIntent).not.toHaveBeenCalled();
    await receiver.acknowledge(shares[1]!.id);
    expect(native.clearShareIntent).toHaveBeenCalledWith('lanewiseShareKey');
  });
}
