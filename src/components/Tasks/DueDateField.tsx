import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/components/App/ServicesContext';
import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Chip, ChipRow } from '@/components/ui';
import { getDefaultDueTime } from '@/domain/dueDate';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
];

interface DueDateFieldProps {
  /** An ISO timestamp, or null for no due date. */
  value: string | null;
  onChange: (dueAt: string | null) => void;
}

/** Chips that set a due date: Today, Tomorrow and the native picker. It draws no heading. */
export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueLabel = value === null ? null : dateFormatter.formatRelativeDateTime(value, now);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    onChange(date.toISOString());
  }

  return (
    <>
      <ChipRow>
        {SHORTCUTS.map(({ label, dayOffset }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChange(getDefaultDueTime(addDays(now, dayOffset), now).toISOString())}
          />
        ))}
        <Chip
          icon={value === null ? 'calendar-outline' : undefined}
          label={valueLabel ?? 'Pick a date'}
          aria-label={valueLabel === null ? 'Pick a date' : `Due ${valueLabel}`}
          isSelected={value !== null}
          onPress={openPicker}
          onDismiss={value === null ? undefined : () => onChange(null)}
          dismissLabel="Remove due date"
        />
      </ChipRow>
      <DateTimePicker
        isOpen={isPickerOpen}
        value={value === null ? getDefaultDueTime(now, now) : new Date(value)}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
