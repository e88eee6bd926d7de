import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { DateTimeSheet, type DateTimeInputProps } from '@/components/DateTimePicker/DateTimeSheet';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useTheme } from '@/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return <DateTimeSheet {...props} Input={DateTimeInput} />;
}

function DateTimeInput({ value, mode, onChange }: DateTimeInputProps): ReactNode {
  const { colors, fonts, radius, scheme, spacing, typography } = useTheme();
  const isDateOnly = mode === 'date';
  const fixedTime = isDateOnly ? format(value, "'T'HH:mm") : '';
  return (
    <input
      type={isDateOnly ? 'date' : 'datetime-local'}
      aria-label={isDateOnly ? 'Local date' : 'Local date and time'}
      defaultValue={format(value, isDateOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(parseISO(target.value + fixedTime))}
      style={{
        padding: spacing.lg,
        border: 'none',
        borderRadius: radius.card,
        background: colors.control,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.medium,
        fontSize: typography.prompt.fontSize,
      }}
    />
  );
}
