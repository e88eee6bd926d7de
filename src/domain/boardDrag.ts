/**
 * The geometry of a card drag. Every function is a worklet, because the drag runs on the UI thread.
 * A `Point` is relative to the board's viewport; a `top` is relative to a column's content.
 */
import {
  BOARD_MARGIN,
  type BoardLayout,
  COLUMN_COUNT,
  COLUMN_GAP,
  getColumnLeft,
} from './boardLayout';

/** The height of the drop targets that replace the pager, with the margin under them. */
export const DOCK_HEIGHT = 88;

const HORIZONTAL_EDGE_WIDTH = 40;
const VERTICAL_EDGE_HEIGHT = 64;

export interface Point {
  x: number;
  y: number;
}

/** The measured rows in and around a column's viewport. A row is a card and the gap under it. */
export interface ColumnRows {
  firstIndex: number;
  taskIds: string[];
  /** The top of each row, followed by the bottom of the last. */
  offsets: number[];
  /** The height of the whole scrolling content. */
  contentHeight: number;
}

export const EMPTY_ROWS: ColumnRows = {
  firstIndex: 0,
  taskIds: [],
  offsets: [0],
  contentHeight: 0,
};

export interface BoardGeometry {
  layout: BoardLayout;
  height: number;
  /** The y at which the lists start, under the column headers. */
  listTop: number;
  scrollX: number;
  columns: { rows: ColumnRows; scrollY: number }[];
}

/** A position in a column. `index` counts the cards other than the dragged one. */
export interface CardSlot {
  columnIndex: number;
  index: number;
  top: number;
}

export interface DraggedCard {
  taskId: string;
  source: CardSlot;
  rowHeight: number;
  /** Where the pointer holds the row, from the row's top left corner. */
  grabOffset: Point;
}

function clampColumnIndex(columnIndex: number): number {
  'worklet';
  return Math.min(Math.max(columnIndex, 0), COLUMN_COUNT - 1);
}

/** Returns the index of the column nearest to `x`. */
export function getColumnIndexAt(x: number, { layout, scrollX }: BoardGeometry): number {
  'worklet';
  const contentX = x + scrollX - BOARD_MARGIN + COLUMN_GAP / 2;
  return clampColumnIndex(Math.floor(contentX / (layout.columnWidth + COLUMN_GAP)));
}

/** Returns the top left corner of `slot` at the current scroll offsets. */
export function getSlotPosition(slot: CardSlot, geometry: BoardGeometry): Point {
  'worklet';
  return {
    x: getColumnLeft(slot.columnIndex, geometry.layout.columnWidth) - geometry.scrollX,
    y: geometry.listTop + slot.top - (geometry.columns[slot.columnIndex]?.scrollY ?? 0),
  };
}

export function findCardAt(point: Point, geometry: BoardGeometry): DraggedCard | null {
  'worklet';
  const columnIndex = getColumnIndexAt(point.x, geometry);
  const column = geometry.columns[columnIndex];
  if (!column || point.y < geometry.listTop) return null;

  const { firstIndex, taskIds, offsets } = column.rows;
  const contentY = point.y - geometry.listTop + column.scrollY;
  const rowIndex = offsets.findIndex((offset) => offset > contentY) - 1;
  const taskId = taskIds[rowIndex];
  if (taskId === undefined) return null;

  const source = { columnIndex, index: firstIndex + rowIndex, top: offsets[rowIndex] ?? 0 };
  const corner = getSlotPosition(source, geometry);
  const grabOffset = { x: point.x - corner.x, y: point.y - corner.y };
  return { taskId, source, rowHeight: (offsets[rowIndex + 1] ?? 0) - source.top, grabOffset };
}

/** Returns the slot, in the column under `point`, whose top is nearest to the top of `card`. */
export function findDropSlot(point: Point, card: DraggedCard, geometry: BoardGeometry): CardSlot {
  'worklet';
  const columnIndex = getColumnIndexAt(point.x, geometry);
  const column = geometry.columns[columnIndex];
  if (!column) return card.source;

  const cardTop = point.y - card.grabOffset.y - geometry.listTop + column.scrollY;
  const slots = column.rows.offsets.map((top, rowIndex) => {
    const index = column.rows.firstIndex + rowIndex;
    const isBelowSource = columnIndex === card.source.columnIndex && index > card.source.index;
    return isBelowSource
      ? { columnIndex, index: index - 1, top: top - card.rowHeight }
      : { columnIndex, index, top };
  });
  return slots.reduce((nearest, slot) =>
    Math.abs(slot.top - cardTop) < Math.abs(nearest.top - cardTop) ? slot : nearest,
  );
}

export function isSameSlot(left: CardSlot, right: CardSlot): boolean {
  'worklet';
  return left.columnIndex === right.columnIndex && left.index === right.index;
}

/**
 * Returns how many dragged-row heights the row at `index` moves to make room: -1, 0 or 1.
 * `draggedIndex` and `dropIndex` are -1 when they are in another column. Once the list contains the
 * drop, the two are equal and every shift is 0, so committing a drop moves nothing on screen.
 */
export function getRowShift(index: number, draggedIndex: number, dropIndex: number): number {
  'worklet';
  const closingShift = draggedIndex >= 0 && index > draggedIndex ? -1 : 0;
  const openingShift = dropIndex >= 0 && index + closingShift >= dropIndex ? 1 : 0;
  return closingShift + openingShift;
}

/** Returns the y at which the drop targets start. A board that is not paged has none. */
export function getDockTop({ layout, height }: BoardGeometry): number {
  'worklet';
  return layout.isPaged ? height - DOCK_HEIGHT : height;
}

/** Returns the index of the column whose drop target is under `point`, or -1. */
export function getDockIndexAt(point: Point, geometry: BoardGeometry): number {
  'worklet';
  if (!geometry.layout.isPaged || point.y < getDockTop(geometry)) return -1;
  const targetWidth = (geometry.layout.width - 2 * BOARD_MARGIN) / COLUMN_COUNT;
  return clampColumnIndex(Math.floor((point.x - BOARD_MARGIN) / targetWidth));
}

/** Returns how far `point` is inside each scrolling edge: from -1 (left, top) to 1, or 0. */
export function getEdgeDepth(point: Point, geometry: BoardGeometry): Point {
  'worklet';
  if (getDockIndexAt(point, geometry) >= 0) return { x: 0, y: 0 };
  const getDepth = (value: number, start: number, end: number, size: number): number => {
    if (value < start + size) return Math.max((value - start - size) / size, -1);
    return value > end - size ? Math.min((value - end + size) / size, 1) : 0;
  };
  const { isPaged, width } = geometry.layout;
  return {
    x: isPaged ? getDepth(point.x, 0, width, HORIZONTAL_EDGE_WIDTH) : 0,
    y: getDepth(point.y, geometry.listTop, getDockTop(geometry), VERTICAL_EDGE_HEIGHT),
  };
}

/** Returns the scroll offset of a column after `deltaY`, kept inside its content. */
export function getNextScrollY(
  columnIndex: number,
  deltaY: number,
  geometry: BoardGeometry,
): number {
  'worklet';
  const column = geometry.columns[columnIndex];
  if (!column) return 0;
  const maxScrollY = column.rows.contentHeight - (geometry.height - geometry.listTop);
  return Math.max(Math.min(column.scrollY + deltaY, maxScrollY), 0);
}
