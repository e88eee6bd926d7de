import { useState } from 'react';

/** Holds a chart's selected index, which returns to `defaultIndex` when `rangeDays` changes. */
export function useRangeSelection(
  rangeDays: number,
  defaultIndex: number,
): [number, (index: number) => void] {
  const [selection, setSelection] = useState<{ rangeDays: number; index: number } | null>(null);
  if (selection && selection.rangeDays !== rangeDays) setSelection(null);
  return [
    selection?.rangeDays === rangeDays ? selection.index : defaultIndex,
    (index) => setSelection({ rangeDays, index }),
  ];
}
