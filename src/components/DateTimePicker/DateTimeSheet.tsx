import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ComponentType, type ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

export interface DateTimeInputProps {
  value: Date;
  mode: 'date' | 'datetime';
  onChange(date: Date): void;
}

interface DateTimeSheetProps extends DateTimePickerProps {
  Input: ComponentType<DateTimeInputProps>;
}

/** Holds the selection of an inline `Input` until the user confirms it. */
export function DateTimeSheet({
  isOpen,
  value,
  mode = 'datetime',
  title = mode === 'date' ? 'Date' : 'Date and time',
  onConfirm,
  onCancel,
  Input,
}: DateTimeSheetProps): ReactNode {
  const [selection, setSelection] = useState({ isOpen, date: value });
  if (selection.isOpen !== isOpen) setSelection({ isOpen, date: isOpen ? value : selection.date });

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onCancel}
      footer={<Button label="Set date" onPress={() => onConfirm(startOfMinute(selection.date))} />}
    >
      <Input
        mode={mode}
        value={selection.date}
        onChange={(date) => setSelection({ isOpen, date })}
      />
    </Sheet>
  );
}
