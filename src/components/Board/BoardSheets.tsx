import type { ReactNode } from 'react';

import { OptionSheet, PRIORITY_COLORS, PRIORITY_LABELS } from '@/components/ui';
import { PRIORITIES, type Priority, STATUS_LABELS, type TaskStatus } from '@/domain/task';
import type { ColumnOrder } from '@/domain/taskOrder';

interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface PriorityFilterSheetProps extends SheetState {
  priorities: readonly Priority[];
  onToggle: (priority: Priority) => void;
}

export function PriorityFilterSheet({
  priorities,
  onToggle,
  ...sheet
}: PriorityFilterSheetProps): ReactNode {
  return (
    <OptionSheet
      {...sheet}
      title="Filter by priority"
      isMultiple
      options={PRIORITIES.map((priority) => ({
        label: PRIORITY_LABELS[priority],
        icon: 'flag',
        iconColor: PRIORITY_COLORS[priority],
        isSelected: priorities.includes(priority),
        onPress: () => onToggle(priority),
      }))}
    />
  );
}

export type SortOrder = Exclude<ColumnOrder, 'manual'>;

interface SortSheetProps extends SheetState {
  status: TaskStatus;
  onSort: (status: TaskStatus, order: SortOrder) => void;
}

export function SortSheet({ status, onSort, ...sheet }: SortSheetProps): ReactNode {
  return (
    <OptionSheet
      {...sheet}
      title={`Sort ${STATUS_LABELS[status]}`}
      subtitle="Sorts once. You can still drag cards afterwards."
      options={[
        {
          label: 'By due date',
          subtitle: 'Soonest first',
          icon: 'calendar-clear-outline',
          onPress: () => onSort(status, 'dueDate'),
        },
        {
          label: 'By priority',
          subtitle: 'High first',
          icon: 'flag-outline',
          onPress: () => onSort(status, 'priority'),
        },
      ]}
    />
  );
}
