import { type ReactNode, useState } from 'react';

import { ListRow, OptionSheet } from '@/components/ui';
import { REPEAT_FREQUENCIES, type RepeatFrequency } from '@/domain/task';

export const REPEAT_LABELS: Record<RepeatFrequency, string> = {
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

interface RepeatFieldProps {
  /** A series counts from the due date, so the row is not pressable without one. */
  hasDueDate: boolean;
  value: RepeatFrequency | null;
  onChange: (frequency: RepeatFrequency | null) => void;
}

function getRepeatLabel(frequency: RepeatFrequency | null): string {
  return frequency === null ? 'Never' : REPEAT_LABELS[frequency];
}

/** A `ListGroup` row that opens the choice of repeat frequencies. */
export function RepeatField({ hasDueDate, value, onChange }: RepeatFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!hasDueDate) return <ListRow icon="repeat" title="Repeat" value="Needs a due date" />;

  return (
    <>
      <ListRow
        icon="repeat"
        title="Repeat"
        value={getRepeatLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Repeat"
        subtitle="Finishing the task adds the next one."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[null, ...REPEAT_FREQUENCIES].map((frequency) => ({
          label: getRepeatLabel(frequency),
          value: frequency === 'weekdays' ? 'Monday to Friday' : undefined,
          isSelected: frequency === value,
          onPress: () => onChange(frequency),
        }))}
      />
    </>
  );
}
