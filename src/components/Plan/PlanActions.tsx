import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { createStyleHook } from '@/theme';

interface PlanActionsProps {
  taskCount: number;
  isSaving: boolean;
  onDiscard: () => void;
  onAddAll: () => void;
}

/** The footer of Plan Review. The buttons stack when large text does not fit in a row. */
export function PlanActions({
  taskCount,
  isSaving,
  onDiscard,
  onAddAll,
}: PlanActionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <Button
        label="Discard"
        variant="secondary"
        isDisabled={isSaving}
        onPress={onDiscard}
        style={styles.discardButton}
      />
      <Button
        label={`Add all (${taskCount})`}
        isLoading={isSaving}
        isDisabled={taskCount === 0}
        onPress={onAddAll}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  discardButton: { flexGrow: 1 },
  addButton: { flexGrow: 5 },
}));
