import type { AppThunk } from '@/store/store';

import { replaceAllData } from './replaceAllData';
import { createBoard, type BoardChoice, type BoardData } from './sampleData';

export const loadBoard = (board: BoardChoice | BoardData): AppThunk =>
  replaceAllData(typeof board === 'object' ? board : createBoard(board, new Date()));
