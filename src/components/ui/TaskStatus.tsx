import type { ReactNode } from 'react';

import { STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '@/domain/task';

import { Icon, type IconName } from './Icon';
import { SegmentedControl } from './SegmentedControl';
import type { TextColor } from './Text';

const STATUS_COLORS: Record<TaskStatus, TextColor> = {
  todo: 'textSecondary',
  in_progress: 'primary',
  blocked: 'danger',
  done: 'success',
};

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  todo: 'ellipse-outline',
  in_progress: 'contrast',
  blocked: 'remove-circle',
  done: 'checkmark-circle',
};

/** The decorative symbol of `status`. Each differs in shape as well as colour. */
export function StatusIcon({
  status,
  size = 18,
}: {
  status: TaskStatus;
  size?: number;
}): ReactNode {
  return <Icon name={STATUS_ICONS[status]} size={size} color={STATUS_COLORS[status]} />;
}

interface StatusControlProps {
  value: TaskStatus;
  onChange: (status: TaskStatus) => void;
}

/** A segmented choice of the four statuses, labelled "Status". */
export function StatusControl(props: StatusControlProps): ReactNode {
  const options = TASK_STATUSES.map((status) => ({
    value: status,
    label: STATUS_LABELS[status],
    leading: status === props.value && <StatusIcon status={status} size={14} />,
  }));
  return <SegmentedControl label="Status" options={options} {...props} />;
}
