import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Icon, Text } from '@/components/ui';
import { formatFireTime, getReminderStatus, type ReminderBlocker } from '@/domain/reminderStatus';
import type { TaskStatus } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { NO_REMINDER_TEXTS } from './reminderTexts';

interface ReminderHintProps {
  status: TaskStatus;
  dueAt: string | null;
  blocker: ReminderBlocker | null;
}

/** The line under a due date that says which reminders saving will schedule. */
export function ReminderHint({ status, dueAt, blocker }: ReminderHintProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const reminders = getReminderStatus({ status, dueAt }, blocker, now);
  if (reminders.kind === 'undated') return null;

  const isScheduled = reminders.kind === 'scheduled';
  const formatTimes = (fireTimes: string[]): string =>
    fireTimes.map((fireAt) => formatFireTime(fireAt, now, dateFormatter)).join(' and ');

  return (
    <View style={styles.line}>
      <Icon
        name={isScheduled ? 'notifications-outline' : 'notifications-off-outline'}
        size={15}
        color="textSecondary"
      />
      <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.text}>
        {isScheduled
          ? `Reminders: ${formatTimes(reminders.fireTimes)}`
          : `No reminders. ${NO_REMINDER_TEXTS[reminders.kind].reason}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: -spacing.xs },
  text: { flex: 1 },
}));
