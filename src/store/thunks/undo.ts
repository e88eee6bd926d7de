import { renumberTasks } from '@/db/repositories/columnOrder';
import { restoreLabel } from '@/db/repositories/labelEditing';
import { deleteLabels } from '@/db/repositories/labels';
import { writeTaskChanges } from '@/db/repositories/taskWrites';
import { hasLabels } from '@/domain/labels';
import { invertChanges } from '@/domain/task';

import type { UndoRecord } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { commitAndReload } from './board';
import { commitTaskChanges } from './commitTaskChanges';

export class StaleUndoError extends Error {
  constructor(recordRevision: number, currentRevision: number) {
    super(`Undo record revision=${recordRevision} differs from store revision=${currentRevision}`);
    this.name = 'StaleUndoError';
  }
}

/** Reverses the last commit. Rejects if another commit came after it, which Undo would overwrite. */
export const undoCommit =
  (record: UndoRecord): AppThunk =>
  async (dispatch, getState) => {
    const assertIsCurrent = (): void => {
      const { revision } = getState();
      if (revision !== record.revision) throw new StaleUndoError(record.revision, revision);
    };

    if (record.kind === 'tasks' && !hasLabels(record.createdLabels)) {
      await dispatch(
        commitTaskChanges(async () => {
          assertIsCurrent();
          return invertChanges(record.changes);
        }),
      );
      return;
    }

    await dispatch(
      commitAndReload(async (session) => {
        assertIsCurrent();
        if (record.kind === 'label') return restoreLabel(session, record.label);
        if (record.kind === 'columnOrder') return renumberTasks(session, record.taskIds);
        await writeTaskChanges(session, invertChanges(record.changes));
        await deleteLabels(session, record.createdLabels);
      }),
    );
  };
