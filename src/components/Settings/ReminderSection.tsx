import type { ReactNode } from 'react';

import { ListGroup, ListRow, SwitchRow, type ListRowProps } from '@/components/ui';
import type { PermissionStatus } from '@/services/permission';
import type { NotificationPermission } from '@/services/scheduler';

type RowState = Omit<ListRowProps, 'title'>;

const PERMISSION_ROWS: Record<PermissionStatus, RowState> = {
  granted: { icon: 'checkmark-circle-outline', value: 'Allowed' },
  undetermined: { icon: 'help-circle-outline', value: 'Allow', valueColor: 'primary' },
  denied: {
    icon: 'warning',
    iconColor: 'warning',
    value: 'Off',
    valueColor: 'warning',
    subtitle: 'Reminders can’t reach you. Turn them on in your phone’s settings.',
  },
};

const INEXACT_ROW: RowState = {
  value: 'Off',
  valueColor: 'warning',
  subtitle: 'Reminders may arrive late until you allow alarms and reminders.',
};

interface ReminderSectionProps {
  isEnabled: boolean;
  permission: NotificationPermission | null;
  hasExactAlarmSetting: boolean;
  onToggle: (isEnabled: boolean) => void;
  onPermissionPress: () => void;
  onExactAlarmsPress: () => void;
}

/** The reminder switch and offsets, and while it is on, the permissions that reminders need. */
export function ReminderSection({
  isEnabled,
  permission,
  hasExactAlarmSetting,
  onToggle,
  onPermissionPress,
  onExactAlarmsPress,
}: ReminderSectionProps): ReactNode {
  return (
    <ListGroup>
      <SwitchRow
        icon="notifications-outline"
        title="Reminders"
        isOn={isEnabled}
        onChange={onToggle}
      />
      <ListRow icon="time-outline" title="When" value="1 day and 1 hour before" />
      {isEnabled && permission && (
        <ListRow
          title="Notifications"
          {...PERMISSION_ROWS[permission.status]}
          onPress={onPermissionPress}
        />
      )}
      {isEnabled && permission?.status === 'granted' && hasExactAlarmSetting && (
        <ListRow
          icon="alarm-outline"
          title="Exact timing"
          {...(permission.canScheduleExact ? { value: 'Allowed' } : INEXACT_ROW)}
          onPress={onExactAlarmsPress}
        />
      )}
    </ListGroup>
  );
}
