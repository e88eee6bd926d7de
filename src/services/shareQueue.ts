import { v4 as createUuid } from 'uuid';

import type { IncomingShare, ShareReceiver } from './shareReceiver';

export interface ShareQueue extends ShareReceiver {
  enqueue(share: Omit<IncomingShare, 'id'>): IncomingShare;
  getPendingShares(): IncomingShare[];
}

/** Keeps each share in memory until it is acknowledged. */
export function createShareQueue(): ShareQueue {
  const sharesById = new Map<string, IncomingShare>();
  const listeners = new Set<(share: IncomingShare) => void>();
  const getPendingShares = (): IncomingShare[] => [...sharesById.values()];

  return {
    getPendingShares,
    enqueue(content) {
      const share = { ...content, id: createUuid() };
      sharesById.set(share.id, share);
      listeners.forEach((listener) => listener(share));
      return share;
    },
    subscribe(listener) {
      listeners.add(listener);
      getPendingShares().forEach((share) => listener(share));
      return () => void listeners.delete(listener);
    },
    async acknowledge(shareId) {
      sharesById.delete(shareId);
    },
  };
}
