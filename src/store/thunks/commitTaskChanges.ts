import { DONE_PAGE_SIZE } from '@/constants/limits';
import { insertLabels } from '@/db/repositories/labels';
import { writeTaskChanges } from '@/db/repositories/taskWrites';
import { applyTaskChanges } from '@/domain/board';
import { hasLabels } from '@/domain/labels';
import type { TaskChange } from '@/domain/task';

import { dataCommitted } from '../actions';
import { appendFilterNotice } from '../filterNotice';
import { boardActions } from '../slices/boardSlice';
import { labelsActions } from '../slices/labelsSlice';
import { toastActions, type ToastContent } from '../slices/toastSlice';
import type { AppThunk, RootState } from '../store';
import { TaskWrite } from '../taskWrite';
import { appendDonePage, reloadBoard } from './board';
import { reconcileReminders } from './reminders';

export type UndoToast = Omit<ToastContent, 'undo'>;

export interface CommitOptions {
  /** Shows the changes before they are stored, and reverts them if the commit fails. */
  isOptimistic?: boolean;
  /** Describes the committed changes in a toast that offers Undo. Null shows none. */
  getUndoToast?: (changes: TaskChange[], state: RootState) => UndoToast | null;
}

/**
 * The write path of every task edit: computes the changes from the stored tasks, commits them in
 * one transaction, updates Redux and starts reminder reconciliation. Rejects if nothing was stored.
 */
export const commitTaskChanges =
  (
    getChanges: (write: TaskWrite) => Promise<TaskChange[]>,
    { isOptimistic = false, getUndoToast }: CommitOptions = {},
  ): AppThunk<Promise<TaskChange[]>> =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (session, transact) => {
      const { board, labels } = getState();
      const write = new TaskWrite(session, labels);
      const { createdLabels } = write.labels;
      let nextBoard = board;

      const changes = await transact(async () => {
        const computedChanges = await getChanges(write);
        if (write.hasRenumbered) await dispatch(reloadBoard(session));
        nextBoard = applyTaskChanges(getState().board, computedChanges);
        if (isOptimistic) dispatch(boardActions.setBoard(nextBoard));
        await insertLabels(session, createdLabels);
        await writeTaskChanges(session, computedChanges);
        return computedChanges;
      }).catch((error: unknown) => {
        dispatch(boardActions.setBoard(board));
        throw error;
      });
      if (changes.length === 0) return changes;

      if (hasLabels(createdLabels)) {
        const tags = labels.tags.concat(createdLabels.tags);
        const categories = labels.categories.concat(createdLabels.categories);
        dispatch(labelsActions.setLabels({ tags, categories }));
      }
      dispatch(boardActions.setBoard(nextBoard));
      dispatch(dataCommitted());

      const toast = getUndoToast?.(changes, getState());
      if (toast) {
        const { revision } = getState();
        const undo = { kind: 'tasks', changes, createdLabels, revision } as const;
        const message = appendFilterNotice(toast.message, changes, getState());
        dispatch(toastActions.showToast({ ...toast, message, undo }));
      }
      void dispatch(reconcileReminders());
      if (nextBoard.columns.done.length < DONE_PAGE_SIZE / 2) {
        // The changes are stored, so a failed read must not reject. The next commit reads again.
        await dispatch(appendDonePage(session)).catch(() => undefined);
      }
      return changes;
    });
