/** Returns the top offset of each row with `heights`, followed by the total height. */
export function getRowOffsets(heights: readonly number[]): number[] {
  'worklet';
  const offsets = [0];
  for (const height of heights) offsets.push((offsets.at(-1) ?? 0) + height);
  return offsets;
}

/** Returns the index that puts the top edge of row `draggedIndex` nearest to `offset`. */
export function findDropIndex(
  heights: readonly number[],
  draggedIndex: number,
  offset: number,
): number {
  'worklet';
  const slotOffsets = getRowOffsets(heights.filter((_height, index) => index !== draggedIndex));
  const distances = slotOffsets.map((slotOffset) => Math.abs(slotOffset - offset));
  return distances.indexOf(Math.min(...distances));
}
