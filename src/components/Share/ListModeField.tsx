import type { ReactNode } from 'react';

import { Section, type Segment, SegmentedControl } from '@/components/ui';
import type { ListMode } from '@/domain/shareDraft';

const OPTIONS: Segment<ListMode>[] = [
  { value: 'notes', label: 'Notes' },
  { value: 'subtasks', label: 'Subtasks' },
  { value: 'tasks', label: 'Separate tasks' },
];

interface ListModeFieldProps {
  itemCount: number;
  value: ListMode;
  onChange: (listMode: ListMode) => void;
}

export function ListModeField({ itemCount, value, onChange }: ListModeFieldProps): ReactNode {
  const label = `Save the ${itemCount.toLocaleString()} list items as`;
  return (
    <Section title={label} variant="label">
      <SegmentedControl label={label} options={OPTIONS} value={value} onChange={onChange} />
    </Section>
  );
}
