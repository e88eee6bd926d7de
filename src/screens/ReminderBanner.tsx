import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { type ReminderProblem, useReminderNotice } from '@/hooks/useReminderNotice';

const PROBLEM_TEXTS: Record<ReminderProblem, { message: string; actionLabel: string }> = {
  denied: {
    message: 'Notifications are off, so you won’t get reminders. Your tasks are saved.',
    actionLabel: 'Open settings',
  },
  undetermined: {
    message: 'Allow notifications to get a reminder before each task is due.',
    actionLabel: 'Allow notifications',
  },
  inexact: {
    message: 'Reminders may arrive late until you allow alarms and reminders.',
    actionLabel: 'Allow exact timing',
  },
  failed: {
    message: 'Some reminders couldn’t be set. Your tasks are saved.',
    actionLabel: 'Try again',
  },
};

export function ReminderBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const notice = useReminderNotice();
  if (!notice) return null;

  const { message, actionLabel } = PROBLEM_TEXTS[notice.problem];
  return (
    <Banner
      icon="notifications-off"
      message={message}
      action={{ label: actionLabel, onPress: notice.resolve }}
      onDismiss={notice.dismiss}
      style={style}
    />
  );
}
