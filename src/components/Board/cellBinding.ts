/** What a list cell shows, and where React has positioned it. */
export interface CellBinding {
  taskId: string | undefined;
  /** The column's tasks at the time the cell received `taskId`. Only its identity matters. */
  tasks: readonly unknown[];
  top: number;
  /** The React key of the cell's view. */
  mountKey: number;
}

/**
 * Returns the binding of a cell that the list now renders as `next`, or `binding` if it holds.
 *
 * While the column is unchanged, the cell follows the list: scrolling recycles its view and never
 * animates. After a change, the cell keeps its `top` and the UI thread animates the difference, so
 * a React commit never moves a visible card. Such a cell remounts for its next task, which drops
 * that difference in the same commit and lets the previous card play its exit.
 */
export function getNextBinding(
  binding: CellBinding,
  next: Omit<CellBinding, 'mountKey'>,
): CellBinding {
  const hasColumnChanged = next.tasks !== binding.tasks;
  if (next.taskId !== binding.taskId) {
    return { ...next, mountKey: binding.mountKey + (hasColumnChanged ? 1 : 0) };
  }
  return hasColumnChanged || next.top === binding.top ? binding : { ...binding, top: next.top };
}
