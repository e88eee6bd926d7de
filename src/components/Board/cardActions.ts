import type { TaskStatus } from '@/domain/task';

/** What the user can do to a card. The object keeps its identity, so it re-renders no card. */
export interface CardActions {
  openTask: (taskId: string) => void;
  openCardMenu: (taskId: string) => void;
  /** Moves a card to `index` among the visible cards of `status`. Resolves to false on failure. */
  moveCard: (taskId: string, status: TaskStatus, index: number) => Promise<boolean>;
  /** Swaps a card with the visible card above (-1) or below (1). */
  stepCard: (taskId: string, step: -1 | 1) => void;
  dismissDragHint: () => void;
}
