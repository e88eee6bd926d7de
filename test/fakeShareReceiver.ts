import { createShareQueue } from '@/services/shareQueue';
import type { IncomingShare, ShareReceiver } from '@/services/shareReceiver';

export type ShareInput = Partial<Omit<IncomingShare, 'id'>>;

export interface FakeShareReceiver extends ShareReceiver {
  /** Shares into the app. With no subscriber the share waits, as on a cold start. */
  emitShare(share: ShareInput): IncomingShare;
  /** The shares that the app has not acknowledged. */
  getPendingShares(): IncomingShare[];
}

export function createFakeShareReceiver(): FakeShareReceiver {
  const { enqueue, ...queue } = createShareQueue();
  return {
    ...queue,
    emitShare: (share) =>
      enqueue({ text: '', title: null, hasFiles: false, isFromLaunch: false, ...share }),
  };
}
