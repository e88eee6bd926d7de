import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox, PressableScale, SwipeToDelete, Text } from '@/components/ui';
import type { Subtask } from '@/domain/task';

import { useSubtaskRowStyles } from './SubtaskRow.styles';

interface SubtaskRowProps {
  subtask: Subtask;
  onToggle: () => void;
  onStartRename: () => void;
  onDelete: () => void;
  /** Absent on the first row. */
  onMoveUp?: () => void;
  /** Absent on the last row. */
  onMoveDown?: () => void;
}

/** A check box and a title that a tap renames. Each gesture is an accessibility action too. */
export function SubtaskRow({
  subtask: { id, title, done },
  onToggle,
  onStartRename,
  onDelete,
  onMoveUp,
  onMoveDown,
}: SubtaskRowProps): ReactNode {
  const styles = useSubtaskRowStyles();
  const actions = [
    { name: 'moveUp', label: 'Move up', handler: onMoveUp },
    { name: 'moveDown', label: 'Move down', handler: onMoveDown },
    { name: 'delete', label: 'Delete', handler: onDelete },
  ].filter(({ handler }) => handler !== undefined);

  return (
    <SwipeToDelete testID={`swipe-${id}`} label={`Delete ${title}`} onDelete={onDelete}>
      <View style={styles.row}>
        <Checkbox label={title} isChecked={done} onChange={onToggle} />
        <PressableScale
          aria-label={`Rename ${title}`}
          pressedScale={1}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.handler?.()
          }
          onPress={onStartRename}
          style={[styles.body, styles.title]}
        >
          <Text color={done ? 'textSecondary' : 'text'} style={done && styles.doneTitle}>
            {title}
          </Text>
        </PressableScale>
      </View>
    </SwipeToDelete>
  );
}
