import { getScheme, getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, Linking, Platform } from 'react-native';

import { createShareQueue } from '../shareQueue';
import type { ShareReceiver } from '../shareReceiver';
import { EMPTY_SHARE, parseSharePayload, type ShareContent } from './sharePayload';

function addShareListener(listener: (content: ShareContent) => void): void {
  ShareIntentModule?.addListener('onChange', ({ value }) => listener(parseSharePayload(value)));
  ShareIntentModule?.addListener('onError', () => listener(EMPTY_SHARE));
}

/** A share to a running activity is an event. One that creates the activity must be requested. */
function createAndroidShareReceiver(): ShareReceiver {
  const queue = createShareQueue();
  let isReadingLaunchIntent = false;

  function readLaunchIntent(): void {
    if (!ShareIntentModule?.hasShareIntent(getShareExtensionKey())) return;
    isReadingLaunchIntent = true;
    ShareIntentModule.getShareIntent('');
  }

  addShareListener((content) => {
    const isFromLaunch = isReadingLaunchIntent;
    isReadingLaunchIntent = false;
    queue.enqueue({ ...content, isFromLaunch });
  });
  // Android can create a new activity while this JavaScript runtime stays alive.
  AppState.addEventListener('change', (state) => state === 'active' && readLaunchIntent());
  readLaunchIntent();
  return queue;
}

/**
 * The share extension stores one share in the app group, then opens the app with a URL. The share
 * stays there until it is acknowledged, so a launch also recovers one that a crash interrupted.
 */
function createIosShareReceiver(): ShareReceiver {
  const queue = createShareQueue();
  const shareUrlPrefix = `${getScheme()}://dataUrl=${getShareExtensionKey()}`;

  function readStoredShare(): void {
    ShareIntentModule?.getShareIntent(`${shareUrlPrefix}#text`);
  }

  addShareListener((content) => {
    const isPending = queue
      .getPendingShares()
      .some(({ text, title }) => text === content.text && title === content.title);
    if (!isPending) queue.enqueue({ ...content, isFromLaunch: false });
  });
  Linking.addEventListener('url', ({ url }) => url.startsWith(shareUrlPrefix) && readStoredShare());
  readStoredShare();

  return {
    subscribe: queue.subscribe,
    async acknowledge(shareId) {
      const isStoredShare = queue.getPendingShares().at(-1)?.id === shareId;
      await queue.acknowledge(shareId);
      if (isStoredShare) await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    },
  };
}

/** Starts listening at once, so that a share that arrives before the database is open is kept. */
export function createExpoShareReceiver(): ShareReceiver {
  return Platform.OS === 'ios' ? createIosShareReceiver() : createAndroidShareReceiver();
}
