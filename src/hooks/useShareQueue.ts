import { useEffect } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import type { PendingShare } from '@/domain/shareDraft';
import { shareActions, type ShareRejection } from '@/store/slices/shareSlice';
import { receiveShare, restoreShares } from '@/store/thunks/share';

import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

interface ShareQueueModel {
  currentShare: PendingShare | undefined;
  waitingCount: number;
  rejection: ShareRejection | null;
  dismissRejection: () => void;
}

/** Restores the stored queue and adds each incoming share to it. Mount it once. */
export function useShareQueue(): ShareQueueModel {
  const { shareReceiver } = useServices();
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const { queue, rejection } = useAppSelector((state) => state.share);

  useEffect(() => {
    // The database runs operations in order, so a replayed share finds its stored copy queued.
    void runThunk(restoreShares());
    return shareReceiver.subscribe((share) => void runThunk(receiveShare(share)));
  }, [runThunk, shareReceiver]);

  return {
    currentShare: queue[0],
    waitingCount: Math.max(0, queue.length - 1),
    rejection,
    dismissRejection: () => void dispatch(shareActions.setRejection(null)),
  };
}
