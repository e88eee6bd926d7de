import SystemPicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useTheme } from '@/theme';

import { DateTimeSheet, type DateTimeInputProps } from './DateTimeSheet';

/** The system's inline calendar and time wheel, in a sheet. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  return <DateTimeSheet {...props} Input={InlineCalendar} />;
}

function InlineCalendar({ value, mode, onChange }: DateTimeInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <SystemPicker
      testID="inline-calendar"
      mode={mode}
      display="inline"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      accentColor={colors.primary}
      themeVariant={scheme}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
