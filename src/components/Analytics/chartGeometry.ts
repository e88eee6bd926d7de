export interface Point {
  x: number;
  y: number;
}

/** Returns an axis maximum of at least `maxCount` whose half is a round integer. */
export function getAxisMax(maxCount: number): number {
  const half = Math.max(1, Math.ceil(maxCount / 2));
  const step = Math.max(1, 10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * Math.ceil(half / step) * step;
}

/** The harmonic mean of the adjacent rises, or 0 at an extremum: the curve never overshoots. */
function getTangent(points: readonly Point[], index: number): number {
  'worklet';
  const y = points[index]?.y ?? 0;
  const riseBefore = y - (points[index - 1]?.y ?? y);
  const riseAfter = (points[index + 1]?.y ?? y) - y;
  return riseBefore * riseAfter > 0 ? (2 * riseBefore * riseAfter) / (riseBefore + riseAfter) : 0;
}

/** Returns the SVG path of a monotone cubic curve through evenly spaced `points`. */
export function buildCurvePath(points: readonly Point[]): string {
  'worklet';
  const segments = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x.toFixed(1)} ${y.toFixed(1)}`;
    const handleWidth = (x - previous.x) / 3;
    const startHandle = [previous.x + handleWidth, previous.y + getTangent(points, index - 1) / 3];
    const endHandle = [x - handleWidth, y - getTangent(points, index) / 3];
    return `C${[...startHandle, ...endHandle, x, y].map((value) => value.toFixed(1)).join(' ')}`;
  });
  return segments.join('');
}
