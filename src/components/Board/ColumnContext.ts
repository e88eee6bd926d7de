import { createContext, use } from 'react';

import type { Task } from '@/domain/task';

import type { DragState } from './drag/dragState';

export interface ColumnContextValue {
  columnIndex: number;
  tasks: Task[];
  /** The tasks that the latest change added, until the list has laid them out. */
  enteringTaskIds: ReadonlySet<string>;
  drag: DragState;
  isDragging: boolean;
  /** The index of the dragged task in `tasks`, or -1. */
  draggedIndex: number;
}

/** Reaches the cells and the header, which FlashList renders without props of ours. */
export const ColumnContext = createContext<ColumnContextValue | null>(null);

export function useColumn(): ColumnContextValue {
  const column = use(ColumnContext);
  if (!column) throw new Error('useColumn requires a ColumnContext provider');
  return column;
}
