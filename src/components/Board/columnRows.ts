import type { FlashListRef } from '@shopify/flash-list';

import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import { type ColumnRows, EMPTY_ROWS } from '@/domain/boardDrag';
import type { Task } from '@/domain/task';

/** Clears the pager, and leaves room for a placeholder under the last card. */
export const LIST_BOTTOM_PADDING = BOTTOM_CONTROLS_HEIGHT + 120;

/** Rows measured on each side of the viewport, for scrolling that the list has not rendered yet. */
const EXTRA_ROW_COUNT = 12;

/** Copies the layouts around the viewport of `list`. The cost does not grow with `tasks`. */
export function measureColumnRows(list: FlashListRef<Task>, tasks: readonly Task[]): ColumnRows {
  if (tasks.length === 0) return EMPTY_ROWS;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstIndex = Math.max(startIndex - EXTRA_ROW_COUNT, 0);
  const taskIds = tasks.slice(firstIndex, endIndex + EXTRA_ROW_COUNT + 1).map((task) => task.id);
  const rowBottoms = taskIds.map((_taskId, rowIndex) => {
    const layout = list.getLayout(firstIndex + rowIndex);
    return layout ? layout.y + layout.height : 0;
  });
  return {
    firstIndex,
    taskIds,
    offsets: [list.getLayout(firstIndex)?.y ?? 0, ...rowBottoms],
    contentHeight: list.getChildContainerDimensions().height + LIST_BOTTOM_PADDING,
  };
}
