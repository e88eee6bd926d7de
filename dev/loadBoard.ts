import type { AppThunk } from '@/store/store';
import { updateSettings } from '@/store/thunks/settings';

import { replaceAllData } from './replaceAllData';
import { createBoard, type BoardChoice, type BoardData } from './sampleData';

/** Replaces all tasks with `board`, as the board of a user who has already seen the drag hint. */
export const loadBoard =
  (board: BoardChoice | BoardData): AppThunk =>
  async (dispatch) => {
    const data = typeof board === 'object' ? board : createBoard(board, new Date());
    await dispatch(updateSettings({ hasSeenDragHint: true }));
    await dispatch(replaceAllData(data));
  };
