import * as fc from 'fast-check';

import {
  type BoardGeometry,
  type ColumnRows,
  DOCK_HEIGHT,
  EMPTY_ROWS,
  findCardAt,
  findDropSlot,
  getDockIndexAt,
  getEdgeDepth,
  getNextScrollY,
  getRowShift,
} from './boardDrag';
import { getBoardLayout } from './boardLayout';

const LIST_TOP = 50;
const HEIGHT = 650;

function buildRows(heights: number[]): ColumnRows {
  const offsets = heights.reduce((sums, height) => [...sums, sums.at(-1)! + height], [0]);
  const taskIds = heights.map((_height, index) => `task ${index}`);
  return { firstIndex: 0, taskIds, offsets, contentHeight: offsets.at(-1)! };
}

function buildGeometry(
  rows: ColumnRows,
  { scrollX = 0, scrollY = 0, isPaged = true } = {},
): BoardGeometry {
  const emptyColumn = { rows: EMPTY_ROWS, scrollY: 0 };
  return {
    layout: getBoardLayout(isPaged ? 390 : 1024, isPaged),
    height: HEIGHT,
    listTop: LIST_TOP,
    scrollX,
    columns: [{ rows, scrollY }, emptyColumn, emptyColumn, emptyColumn],
  };
}

const ROWS = buildRows([80, 200, 120]);
const GEOMETRY = buildGeometry(ROWS);
const getPoint = (contentY: number, x = 100) => ({ x, y: LIST_TOP + contentY });

describe('findCardAt', () => {
  it('finds a card among cards of different heights', () => {
    expect(findCardAt(getPoint(270), GEOMETRY)).toEqual({
      taskId: 'task 1',
      source: { columnIndex: 0, index: 1, top: 80 },
      rowHeight: 200,
      grabOffset: { x: 84, y: 190 },
    });
  });

  it('counts from the first measured row of a scrolled column', () => {
    const rows = {
      firstIndex: 40,
      taskIds: ['a', 'b'],
      offsets: [4000, 4100, 4200],
      contentHeight: 9000,
    };
    expect(findCardAt(getPoint(60), buildGeometry(rows, { scrollY: 4050 }))?.source.index).toBe(41);
  });

  it('finds no card behind the column header', () => {
    expect(findCardAt(getPoint(-10), buildGeometry(ROWS, { scrollY: 100 }))).toBeNull();
  });

  it('finds no card under the last one', () => {
    expect(findCardAt(getPoint(401), GEOMETRY)).toBeNull();
  });
});

describe('findDropSlot', () => {
  const firstCard = findCardAt(getPoint(40), GEOMETRY)!;

  it('passes a tall neighbour only after half its height', () => {
    expect(findDropSlot(getPoint(40 + 99), firstCard, GEOMETRY).index).toBe(0);
    expect(findDropSlot(getPoint(40 + 101), firstCard, GEOMETRY)).toEqual({
      columnIndex: 0,
      index: 1,
      top: 200,
    });
  });

  it('stops at the end of the column', () => {
    expect(findDropSlot(getPoint(900), firstCard, GEOMETRY).index).toBe(2);
  });

  it('uses the horizontal scroll offset, and the top of an empty column', () => {
    const geometry = buildGeometry(ROWS, { scrollX: GEOMETRY.layout.snapOffsets[2] });
    expect(findDropSlot(getPoint(300), firstCard, geometry)).toEqual({
      columnIndex: 2,
      index: 0,
      top: 0,
    });
  });

  it('keeps a card that has not moved in its slot, whatever the heights', () => {
    const heights = fc.array(fc.integer({ min: 60, max: 400 }), { minLength: 1 });
    fc.assert(
      fc.property(heights, fc.nat(), (rowHeights, offset) => {
        const rows = buildRows(rowHeights);
        const point = getPoint(offset % rows.contentHeight);
        const card = findCardAt(point, buildGeometry(rows))!;
        expect(findDropSlot(point, card, buildGeometry(rows))).toEqual(card.source);
      }),
    );
  });
});

describe('getRowShift', () => {
  it.each([
    ['moving down', 0, 2, { 1: -1, 2: -1, 3: 0 }],
    ['moving up', 3, 1, { 0: 0, 1: 1, 2: 1 }],
    ['leaving the column', 1, -1, { 0: 0, 2: -1, 3: -1 }],
    ['entering the column', -1, 1, { 0: 0, 1: 1, 2: 1 }],
    ['that is already committed', 2, 2, { 0: 0, 1: 0, 3: 0 }],
  ])('makes room for a card %s', (_name, draggedIndex, dropIndex, expectedShifts) => {
    for (const [index, expectedShift] of Object.entries(expectedShifts)) {
      expect(getRowShift(Number(index), draggedIndex, dropIndex)).toBe(expectedShift);
    }
  });
});

describe('getDockIndexAt', () => {
  it('divides the dock into four targets that reach the edges of the screen', () => {
    const indexes = [0, 150, 240, 390].map((x) => getDockIndexAt({ x, y: HEIGHT - 10 }, GEOMETRY));
    expect(indexes).toEqual([0, 1, 2, 3]);
  });

  it('finds no dock when all columns are visible', () => {
    expect(getDockIndexAt({ x: 100, y: HEIGHT }, buildGeometry(ROWS, { isPaged: false }))).toBe(-1);
  });
});

describe('getEdgeDepth', () => {
  it.each([
    ['the middle', { x: 195, y: 300 }, { x: 0, y: 0 }],
    ['the left edge', { x: 20, y: 300 }, { x: -0.5, y: 0 }],
    ['the right edge', { x: 390, y: 300 }, { x: 1, y: 0 }],
    ['the header', { x: 195, y: 0 }, { x: 0, y: -1 }],
    ['the bottom edge', { x: 195, y: HEIGHT - DOCK_HEIGHT - 32 }, { x: 0, y: 0.5 }],
    ['the corner of the dock', { x: 385, y: HEIGHT - 10 }, { x: 0, y: 0 }],
  ])('measures %s', (_name, point, expectedDepth) => {
    expect(getEdgeDepth(point, GEOMETRY)).toEqual(expectedDepth);
  });
});

describe('getNextScrollY', () => {
  it('stops at both ends of the content', () => {
    const geometry = buildGeometry(buildRows([500, 500]), { scrollY: 200 });
    expect([-900, 50, 900].map((deltaY) => getNextScrollY(0, deltaY, geometry))).toEqual([
      0, 250, 400,
    ]);
  });

  it('does not scroll content that fits', () => {
    expect(getNextScrollY(0, 50, GEOMETRY)).toBe(0);
  });
});
