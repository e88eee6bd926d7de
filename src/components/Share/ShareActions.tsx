import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

interface ShareActionsProps {
  taskCount: number;
  isShortened: boolean;
  isSaving: boolean;
  error: string | undefined;
  onSave: () => void;
  /** Present when the share duplicates a task. */
  onOpenTask?: () => void;
}

export function ShareActions({
  taskCount,
  isShortened,
  isSaving,
  error,
  onSave,
  onOpenTask,
}: ShareActionsProps): ReactNode {
  const styles = useStyles();
  const singleTaskLabel = isShortened ? 'Save shortened task' : 'Save task';
  const saveLabel = taskCount > 1 ? `Save ${formatCount(taskCount, 'task')}` : singleTaskLabel;

  return (
    <>
      {error !== undefined && <Banner tone="danger" message={error} />}
      {onOpenTask ? (
        <View style={styles.row}>
          <Button
            label="Save anyway"
            variant="secondary"
            isLoading={isSaving}
            onPress={() => onSave()}
            style={styles.button}
          />
          <Button
            label="Open task"
            isDisabled={isSaving}
            onPress={() => onOpenTask()}
            style={styles.button}
          />
        </View>
      ) : (
        <Button label={saveLabel} isLoading={isSaving} onPress={() => onSave()} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
