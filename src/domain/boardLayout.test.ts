import { BOARD_MARGIN, getBoardLayout, getColumnLeft, getPagePosition } from './boardLayout';

it.each([320, 390, 430, 767])('shows a whole column at each snap offset of width=%d', (width) => {
  const { columnWidth, snapOffsets } = getBoardLayout(width, true);

  snapOffsets.forEach((offset, columnIndex) => {
    const left = getColumnLeft(columnIndex, columnWidth) - offset;
    expect(left).toBeGreaterThanOrEqual(BOARD_MARGIN);
    expect(left + columnWidth).toBeLessThanOrEqual(width - BOARD_MARGIN);
    expect(getPagePosition(offset, snapOffsets)).toBe(columnIndex);
  });
});

it('fits the four columns side by side when the board is not paged', () => {
  const { columnWidth } = getBoardLayout(768, false);

  expect(getColumnLeft(3, columnWidth) + columnWidth).toBe(768 - BOARD_MARGIN);
});

it('interpolates the page position between snap offsets and clamps an overscroll', () => {
  const positions = [-40, 150, 450, 990].map((x) => getPagePosition(x, [0, 300, 600, 900]));

  expect(positions).toEqual([0, 0.5, 1.5, 3]);
});
