import * as fc from 'fast-check';

import { buildCurvePath, getAxisMax } from './chartGeometry';

it.each([
  [0, 2],
  [5, 6],
  [21, 30],
  [230, 300],
])('gives a maximum count of %d an axis up to %d', (maxCount, expected) => {
  expect(getAxisMax(maxCount)).toBe(expected);
});

it('keeps the curve between its lowest and highest points', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 2 }), (values) => {
      const path = buildCurvePath(values.map((y, index) => ({ x: 10 * index, y })));
      const ys = path.match(/-?[\d.]+/g)!.flatMap((text, index) => (index % 2 ? Number(text) : []));

      expect(Math.min(...ys)).toBe(Math.min(...values));
      expect(Math.max(...ys)).toBe(Math.max(...values));
    }),
    { seed: 1 },
  );
});
