import { findDropIndex } from './reorderLayout';

it.each([
  [0, 0],
  [59, 0],
  [61, 1],
  [144, 1],
  [146, 2],
  [500, 2],
])('drops the first of rows 50, 120 and 50 tall at offset %i on index %i', (offset, expected) => {
  expect(findDropIndex([50, 120, 50], 0, offset)).toBe(expected);
});
