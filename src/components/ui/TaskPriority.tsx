import type { ReactNode } from 'react';

import { PRIORITIES, type Priority } from '@/domain/task';

import { Badge } from './Badge';
import { SegmentedControl } from './SegmentedControl';

export const PRIORITY_LABELS: Record<Priority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

/** Each value is both a `Tone` and a colour name. */
export const PRIORITY_COLORS = {
  high: 'danger',
  medium: 'warning',
  low: 'primary',
} as const satisfies Record<Priority, string>;

export const PRIORITY_BAR_COLORS = {
  high: 'dangerGraphic',
  medium: 'warningGraphic',
  low: 'accent',
} as const satisfies Record<Priority, string>;

const PRIORITY_OPTIONS = PRIORITIES.map((priority) => ({
  value: priority,
  label: PRIORITY_LABELS[priority],
  icon: 'flag' as const,
  iconColor: PRIORITY_COLORS[priority],
}));

/** A flag with the name of `priority`. */
export function PriorityBadge({ priority }: { priority: Priority }): ReactNode {
  return <Badge icon="flag" label={PRIORITY_LABELS[priority]} tone={PRIORITY_COLORS[priority]} />;
}

interface PriorityControlProps {
  value: Priority;
  onChange: (priority: Priority) => void;
}

/** A segmented choice of the three priorities, labelled "Priority". */
export function PriorityControl(props: PriorityControlProps): ReactNode {
  return <SegmentedControl label="Priority" options={PRIORITY_OPTIONS} {...props} />;
}
