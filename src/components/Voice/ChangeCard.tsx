import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Icon, ListGroup, ListRow, PRIORITY_LABELS, StatusIcon, Text } from '@/components/ui';
import { STATUS_LABELS, type Task } from '@/domain/task';
import { getChangedFields } from '@/domain/voiceChange';
import type { ChangeEntry } from '@/domain/voiceConversation';
import { createStyleHook } from '@/theme';

import { DecisionCard } from './DecisionCard';
import { MessageBubble } from './MessageBubble';

interface ChangeCardProps {
  entry: ChangeEntry;
  onChoose: (task: Task) => void;
  onConfirm: () => void;
  onDismiss: () => void;
  onOpen: (taskId: string) => void;
}

/** A spoken change: no match, a choice among several tasks, or the old and new values. */
export function ChangeCard({
  entry,
  onChoose,
  onConfirm,
  onDismiss,
  onOpen,
}: ChangeCardProps): ReactNode {
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const { change, task, candidates, matchCount, resolution } = entry;
  const formatDueAt = (dueAt: string | null): string =>
    dueAt ? formatRelativeDateTime(dueAt, now) : 'No due date';

  if (matchCount === 0) {
    const message = `No task matches “${change.taskQuery}”. Try again with words from its title.`;
    return <MessageBubble speaker="assistant" text={message} />;
  }

  if (!task) {
    if (resolution === 'dismissed')
      return <MessageBubble speaker="assistant" text="Nothing was changed." />;
    const hint = matchCount > candidates.length ? ' Or say more of its title.' : '';
    return (
      <>
        <MessageBubble
          speaker="assistant"
          text={`${matchCount} tasks match “${change.taskQuery}”. Which one?${hint}`}
        />
        <ListGroup>
          {candidates.map((candidate) => (
            <ListRow
              key={candidate.id}
              leading={<StatusIcon status={candidate.status} />}
              title={candidate.title}
              titleLineCount={2}
              subtitle={`${STATUS_LABELS[candidate.status]} · ${formatDueAt(candidate.dueAt)}`}
              onPress={() => onChoose(candidate)}
            />
          ))}
          <ListRow tone="primary" title="None of these" onPress={onDismiss} />
        </ListGroup>
      </>
    );
  }

  const { status, priority, dueAt } = getChangedFields(change, task, now);
  if (!status && !priority && dueAt === undefined) {
    return <MessageBubble speaker="assistant" text={`“${task.title}” is already that way.`} />;
  }

  return (
    <DecisionCard
      title={task.title}
      resolution={resolution}
      confirmLabel="Update task"
      confirmedLabel="Updated"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
      onOpen={() => onOpen(task.id)}
    >
      {status && (
        <FieldChange name="Status" from={STATUS_LABELS[task.status]} to={STATUS_LABELS[status]} />
      )}
      {priority && (
        <FieldChange
          name="Priority"
          from={PRIORITY_LABELS[task.priority]}
          to={PRIORITY_LABELS[priority]}
        />
      )}
      {dueAt !== undefined && (
        <FieldChange name="Due" from={formatDueAt(task.dueAt)} to={formatDueAt(dueAt)} />
      )}
    </DecisionCard>
  );
}

function FieldChange({ name, from, to }: Record<'name' | 'from' | 'to', string>): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${name}: from ${from} to ${to}`} style={styles.fieldChange}>
      <Text variant="label" color="textSecondary">
        {from}
      </Text>
      <Icon name="arrow-forward" size={14} color="textSecondary" />
      <Text variant="label" weight="bold" color="primary">
        {to}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  fieldChange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
