import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** Android has no combined picker: this opens the date dialog, then the time dialog. */
export function AndroidDateTimePicker({
  isOpen,
  value,
  mode = 'datetime',
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const getInitialValue = useEffectEvent(() => value);
  const reportResult = useEffectEvent((date: Date | null) => (date ? onConfirm(date) : onCancel()));

  useEffect(() => {
    if (!isOpen) return;
    let openStep: 'date' | 'time' | null = null;

    function finish(date: Date | null): void {
      if (!openStep) return;
      openStep = null;
      reportResult(date);
    }

    function openDialog(step: 'date' | 'time', date: Date, onPick: (date: Date) => void): void {
      openStep = step;
      DateTimePickerAndroid.open({
        mode: step,
        value: date,
        onValueChange: (_event, pickedDate) => openStep && onPick(pickedDate),
        onDismiss: () => finish(null),
        onError: () => finish(null),
      });
    }

    function openTimeDialog(day: Date): void {
      openDialog('time', day, (time) => {
        const clockTime = { hours: time.getHours(), minutes: time.getMinutes() };
        finish(set(day, { ...clockTime, seconds: 0, milliseconds: 0 }));
      });
    }

    openDialog('date', getInitialValue(), mode === 'date' ? finish : openTimeDialog);

    return () => {
      const step = openStep;
      openStep = null;
      if (step) void DateTimePickerAndroid.dismiss(step);
    };
  }, [isOpen, mode]);

  return null;
}
