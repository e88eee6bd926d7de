import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Icon,
  IconButton,
  PressableScale,
  StatusControl,
  StatusIcon,
  Text,
} from '@/components/ui';
import { STATUS_LABELS, type TaskStatus } from '@/domain/task';
import { createStyleHook } from '@/theme';

interface QuickAddActionsProps {
  status: TaskStatus;
  canAdd: boolean;
  onChangeStatus: (status: TaskStatus) => void;
  onOpenEditor: () => void;
  onAdd: () => void;
}

/** The column choice opens in place, because another sheet would dismiss the keyboard. */
export function QuickAddActions({
  status,
  canAdd,
  onChangeStatus,
  onOpenEditor,
  onAdd,
}: QuickAddActionsProps): ReactNode {
  const styles = useStyles();
  const [isStatusOpen, setIsStatusOpen] = useState(false);

  return (
    <>
      {isStatusOpen && (
        <StatusControl
          value={status}
          onChange={(nextStatus) => {
            onChangeStatus(nextStatus);
            setIsStatusOpen(false);
          }}
        />
      )}
      <View style={styles.row}>
        <PressableScale
          aria-label={`Column: ${STATUS_LABELS[status]}`}
          aria-expanded={isStatusOpen}
          onPress={() => setIsStatusOpen(!isStatusOpen)}
          style={styles.status}
        >
          <StatusIcon status={status} size={16} />
          <Text variant="cardTitle">{STATUS_LABELS[status]}</Text>
          <Icon
            name={isStatusOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            color="textSecondary"
          />
        </PressableScale>
        <View style={styles.buttons}>
          <Button
            label="More details"
            variant="plain"
            size="small"
            onPress={() => onOpenEditor()}
          />
          <IconButton
            icon="arrow-up"
            label="Add task"
            variant="primary"
            isDisabled={!canAdd}
            onPress={() => onAdd()}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
}));
