import { TASK_STATUSES } from './task';

export const COLUMN_COUNT = TASK_STATUSES.length;
export const BOARD_MARGIN = 16;
export const COLUMN_GAP = 10;
/** The space between a column's edge and its cards. */
export const COLUMN_PADDING = 8;
export const CARD_GAP = 8;

const COLUMN_WIDTH_RATIO = 0.8;
const MAX_COLUMN_WIDTH = 360;

export interface BoardLayout {
  width: number;
  columnWidth: number;
  /** False when all four columns are visible at once. */
  isPaged: boolean;
  maxScrollX: number;
  /** For each column, the scroll offset that centres it as far as the content allows. */
  snapOffsets: number[];
}

/** Returns the x of a column's left edge within the scrolling content. */
export function getColumnLeft(columnIndex: number, columnWidth: number): number {
  'worklet';
  return BOARD_MARGIN + columnIndex * (columnWidth + COLUMN_GAP);
}

export function getBoardLayout(width: number, isPaged: boolean): BoardLayout {
  const spacingWidth = 2 * BOARD_MARGIN + (COLUMN_COUNT - 1) * COLUMN_GAP;
  const columnWidth = isPaged
    ? Math.min(Math.round(width * COLUMN_WIDTH_RATIO), MAX_COLUMN_WIDTH)
    : (width - spacingWidth) / COLUMN_COUNT;
  const maxScrollX = isPaged ? COLUMN_COUNT * columnWidth + spacingWidth - width : 0;
  const snapOffsets = TASK_STATUSES.map((_status, columnIndex) => {
    const centeredOffset = getColumnLeft(columnIndex, columnWidth) - (width - columnWidth) / 2;
    return Math.min(Math.max(Math.round(centeredOffset), 0), maxScrollX);
  });
  return { width, columnWidth, isPaged, maxScrollX, snapOffsets };
}

/** Returns the fractional index of the column that `scrollX` shows, from 0 to 3. */
export function getPagePosition(scrollX: number, snapOffsets: number[]): number {
  'worklet';
  for (let index = 0; index < snapOffsets.length - 1; index += 1) {
    const start = snapOffsets[index] ?? 0;
    const end = snapOffsets[index + 1] ?? 0;
    if (scrollX <= start) return index;
    if (scrollX < end) return index + (scrollX - start) / (end - start);
  }
  return snapOffsets.length - 1;
}
