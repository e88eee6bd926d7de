import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { EmptyState, Icon, PressableScale, StatusIcon, Text } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import { STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { createStyleHook } from '@/theme';

/** Below this window height, divided by the text scale, the hint needs the illustration's space. */
const MIN_ILLUSTRATED_HEIGHT = 640;

/** "In Progress" fills a quarter of the narrowest phone at this scale. */
const MAX_LABEL_SCALE = 1.05;

/** The first launch: all four columns at a glance, each with its add button. */
export function EmptyBoard({ onAddTask }: { onAddTask: (status: TaskStatus) => void }): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isSpacious = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.columns}>
        {TASK_STATUSES.map((status) => (
          <PressableScale
            key={status}
            testID={`column-${status}`}
            aria-label={`Add task to ${STATUS_LABELS[status]}`}
            onPress={() => onAddTask(status)}
            style={[styles.column, isSpacious && styles.tallColumn]}
          >
            <StatusIcon status={status} size={20} />
            <Text
              variant="micro"
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {STATUS_LABELS[status]}
            </Text>
            <View style={styles.slot}>
              <Icon name="add" size={22} color="primary" />
            </View>
          </PressableScale>
        ))}
      </View>
      <EmptyState
        illustration={isSpacious ? 'tasks' : undefined}
        title="No tasks yet — tap + to add one."
        message="No account needed. Works offline."
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: BOTTOM_CONTROLS_HEIGHT },
  columns: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.lg,
    paddingBottom: 6,
    borderRadius: radius.panel,
    backgroundColor: colors.column,
  },
  tallColumn: { paddingBottom: 64 },
  slot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    marginTop: spacing.xs,
    marginHorizontal: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
}));
