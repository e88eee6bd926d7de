import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Badge, PriorityBadge, Text } from '@/components/ui';
import type { NewTaskEntry } from '@/domain/voiceConversation';
import { createStyleHook } from '@/theme';

import { DecisionCard } from './DecisionCard';

interface NewTaskCardProps {
  entry: NewTaskEntry;
  onConfirm: () => void;
  onDismiss: () => void;
  onOpen: () => void;
}

export function NewTaskCard({ entry, ...handlers }: NewTaskCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const { title, description, priority, dueAt, tagNames, subtaskTitles } = entry.task;
  const details = [description, ...subtaskTitles.map((subtaskTitle) => `• ${subtaskTitle}`)]
    .filter(Boolean)
    .join('\n');

  return (
    <DecisionCard
      title={title}
      resolution={entry.resolution}
      confirmLabel="Add task"
      confirmedLabel="Added"
      {...handlers}
    >
      <View style={styles.badges}>
        <PriorityBadge priority={priority} />
        {dueAt && <Badge icon="calendar-outline" label={formatRelativeDateTime(dueAt, now)} />}
        {tagNames.map((tagName) => (
          <Badge key={tagName} icon="pricetag-outline" label={tagName} />
        ))}
      </View>
      {details !== '' && entry.resolution === 'open' && (
        <Text variant="label" weight="regular" color="textSecondary">
          {details}
        </Text>
      )}
    </DecisionCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
}));
