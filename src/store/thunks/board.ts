import { DONE_PAGE_SIZE } from '@/constants/limits';
import type { Session } from '@/db/database';
import { findBoard } from '@/db/repositories/board';
import { getColumnTaskIds, renumberTasks } from '@/db/repositories/columnOrder';
import { findLabels } from '@/db/repositories/labels';
import { countDoneTasks, findDoneTasks } from '@/db/repositories/taskQueries';
import { type Board, hasUnloadedDoneTasks } from '@/domain/board';
import type { BoardFilter } from '@/domain/boardFilter';
import type { Labels } from '@/domain/labels';
import type { TaskStatus } from '@/domain/task';

import { dataCommitted } from '../actions';
import { boardActions } from '../slices/boardSlice';
import { labelsActions } from '../slices/labelsSlice';
import { toastActions } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { reconcileReminders } from './reminders';

interface BoardSnapshot {
  labels: Labels;
  board: Board;
}

/** Reads the labels and the board, with every Done page in `columns`. Deleted tags leave `filter`. */
async function findSnapshot(session: Session, { filter, columns }: Board): Promise<BoardSnapshot> {
  const labels = await findLabels(session);
  const tagIds = filter.tagIds.filter((tagId) => labels.tags.some((tag) => tag.id === tagId));
  const doneLimit = Math.max(columns.done.length, DONE_PAGE_SIZE);
  return { labels, board: await findBoard(session, { ...filter, tagIds }, doneLimit) };
}

const setSnapshot =
  ({ labels, board }: BoardSnapshot): AppThunk<void> =>
  (dispatch) => {
    dispatch(labelsActions.setLabels(labels));
    dispatch(boardActions.setBoard(board));
  };

/** Rereads the labels and the board through `session`. */
export const reloadBoard =
  (session: Session): AppThunk =>
  async (dispatch, getState) =>
    dispatch(setSnapshot(await findSnapshot(session, getState().board)));

/**
 * Commits `write` and rereads the board, for bulk and label changes. Both share one transaction, so
 * a rejection means that nothing was stored.
 */
export const commitAndReload =
  <Result>(write: (session: Session) => Promise<Result>): AppThunk<Promise<Result>> =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (session, transact) => {
      const { result, snapshot } = await transact(async () => ({
        result: await write(session),
        snapshot: await findSnapshot(session, getState().board),
      }));
      dispatch(dataCommitted());
      dispatch(setSnapshot(snapshot));
      void dispatch(reconcileReminders());
      return result;
    });

export const appendDonePage =
  (session: Session): AppThunk =>
  async (dispatch, getState) => {
    const { board } = getState();
    if (!hasUnloadedDoneTasks(board)) return;
    const { columns, filter } = board;
    const page = await findDoneTasks(session, filter, DONE_PAGE_SIZE, columns.done.at(-1));
    const done = columns.done.concat(page);
    dispatch(boardActions.setBoard({ ...board, columns: { ...columns, done } }));
  };

export const loadNextDonePage =
  (): AppThunk =>
  (dispatch, _getState, { database }) =>
    database.runExclusive((session) => dispatch(appendDonePage(session)));

/** Takes a function, so that quick successive taps each build on the previous filter. */
export const updateFilter =
  (getNextFilter: (filter: BoardFilter) => BoardFilter): AppThunk =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (session) => {
      const { board } = getState();
      const filter = getNextFilter(board.filter);
      const done = await findDoneTasks(session, filter, DONE_PAGE_SIZE);
      const doneMatchCount = await countDoneTasks(session, filter);
      const columns = { ...board.columns, done };
      dispatch(boardActions.setBoard({ ...board, columns, filter, doneMatchCount }));
    });

const SORT_MESSAGES = { dueDate: 'Sorted by due date', priority: 'Sorted by priority' };

/** Sorts a whole column once, hidden tasks included. */
export const sortColumn =
  (status: TaskStatus, order: keyof typeof SORT_MESSAGES): AppThunk =>
  async (dispatch, getState) => {
    const undo = await dispatch(
      commitAndReload(async (session) => {
        const taskIds = await getColumnTaskIds(session, status, 'manual');
        await renumberTasks(session, await getColumnTaskIds(session, status, order));
        return { kind: 'columnOrder', taskIds, revision: getState().revision + 1 } as const;
      }),
    );
    dispatch(toastActions.showToast({ message: SORT_MESSAGES[order], tone: 'info', undo }));
  };
