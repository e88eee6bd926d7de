import { useEffect } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

export interface FakeDateTimePicker {
  (props: DateTimePickerProps): null;
  /** The `value` of the open picker, or null when none is open. */
  getOpenValue(): Date | null;
  /** Chooses `date` in the open picker. Call it inside `act`. */
  confirm(date: Date): void;
  /** Dismisses the open picker. Call it inside `act`. */
  cancel(): void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const openPickers = new Set<DateTimePickerProps>();

  function getOpenPicker(): DateTimePickerProps {
    const [props] = openPickers;
    if (!props) throw new Error('No DateTimePicker has isOpen=true');
    return props;
  }

  function DateTimePicker(props: DateTimePickerProps): null {
    useEffect(() => {
      if (props.isOpen) openPickers.add(props);
      return () => void openPickers.delete(props);
    }, [props]);
    return null;
  }

  return Object.assign(DateTimePicker, {
    getOpenValue: () => (openPickers.size > 0 ? getOpenPicker().value : null),
    confirm: (date: Date) => getOpenPicker().onConfirm(date),
    cancel: () => getOpenPicker().onCancel(),
  });
}
