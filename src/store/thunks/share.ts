import { v4 as createId } from 'uuid';

import {
  deleteShare,
  findPendingShares,
  markShareSaved,
  upsertPendingShare,
} from '@/db/repositories/sharedItems';
import { findTask } from '@/db/repositories/taskQueries';
import {
  buildSharedTasks,
  createShareDraft,
  type PendingShare,
  type ShareDraft,
} from '@/domain/shareDraft';
import { STATUS_LABELS, type TaskChange } from '@/domain/task';
import { formatCount } from '@/domain/text';
import type { IncomingShare } from '@/services/shareReceiver';

import { shareActions } from '../slices/shareSlice';
import type { AppThunk, RootState } from '../store';
import type { TaskWrite } from '../taskWrite';
import { commitTaskChanges, type UndoToast } from './commitTaskChanges';
import { getCreateChanges } from './tasks';

function selectShare(state: RootState, shareId: string): PendingShare | undefined {
  return state.share.queue.find(({ id }) => id === shareId);
}

/** Queues the shares that an earlier process left unanswered. */
export const restoreShares =
  (): AppThunk =>
  (dispatch, _getState, { database }) =>
    database.runExclusive(async (session) => {
      dispatch(shareActions.enqueueShares(await findPendingShares(session)));
    });

/**
 * Stores and queues `incoming`, unless the same content is already waiting. If storing fails, the
 * share is still queued in memory and the thunk rejects.
 */
export const receiveShare =
  (incoming: IncomingShare): AppThunk =>
  async (dispatch, getState, { database, services }) => {
    const { hasFiles, isFromLaunch } = incoming;
    const draft = createShareDraft(incoming);
    if (draft) {
      const contentKey = `${draft.title}\n${draft.notes}`;
      const share = { id: createId(), contentKey, draft, hasFiles, isFromLaunch, isEdited: false };
      await database.runExclusive(async (session) => {
        if (getState().share.queue.some((queued) => queued.contentKey === contentKey)) return;
        dispatch(shareActions.enqueueShares([share]));
        await upsertPendingShare(session, share);
      });
    } else {
      dispatch(shareActions.setRejection(hasFiles ? 'filesOnly' : 'empty'));
    }
    await services.shareReceiver.acknowledge(incoming.id);
  };

/** Applies `fields` at once and stores them, so that they survive process death. */
export const editShare =
  (shareId: string, fields: Partial<ShareDraft>): AppThunk =>
  (dispatch, getState, { database }) => {
    dispatch(shareActions.editDraft({ shareId, fields }));
    const share = selectShare(getState(), shareId);
    return database.runExclusive(async (session) => {
      // A keystroke that was superseded while it waited in the queue is skipped.
      const isLatest = share !== undefined && share === selectShare(getState(), shareId);
      if (isLatest && !(await findTask(session, shareId))) await upsertPendingShare(session, share);
    });
  };

export const discardShare =
  (shareId: string): AppThunk =>
  (dispatch, _getState, { database }) => {
    dispatch(shareActions.removeShare(shareId));
    return database.runExclusive((session) => deleteShare(session, shareId));
  };

async function getShareChanges(write: TaskWrite, share: PendingShare): Promise<TaskChange[]> {
  const sharedTasks = buildSharedTasks(share.draft);
  const changes = await getCreateChanges(
    write,
    sharedTasks.map(({ draft, subtasks }, index) => ({
      id: index === 0 ? share.id : createId(),
      source: 'share',
      draft,
      subtaskTitles: subtasks.map(({ title }) => title),
    })),
  );
  return changes.map(({ before, after }, taskIndex) => ({
    before,
    after: after && {
      ...after,
      subtasks: after.subtasks.map((subtask, index) => ({
        ...subtask,
        done: sharedTasks[taskIndex]?.subtasks[index]?.done ?? false,
      })),
    },
  }));
}

function getSavedToast(changes: TaskChange[]): UndoToast {
  const message =
    changes.length === 1
      ? `Added to ${STATUS_LABELS.todo}`
      : `${formatCount(changes.length, 'task')} added`;
  return { message, tone: 'success', viewTaskId: changes[0]?.after?.id };
}

/** Creates the share's tasks and takes it off the queue in one transaction, at most once. */
export const saveShare =
  (shareId: string): AppThunk =>
  async (dispatch, getState) => {
    const getChanges = async (write: TaskWrite): Promise<TaskChange[]> => {
      const share = selectShare(getState(), shareId);
      if (!share || (await findTask(write.session, shareId))) return [];
      await markShareSaved(write.session, share);
      return getShareChanges(write, share);
    };
    await dispatch(commitTaskChanges(getChanges, { getUndoToast: getSavedToast }));
    dispatch(shareActions.removeShare(shareId));
  };
