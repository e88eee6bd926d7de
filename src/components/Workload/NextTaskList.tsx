import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ListGroup, Section, Text } from '@/components/ui';
import type { NextTask } from '@/domain/workloadReview';
import { describeNextTask } from '@/domain/workloadText';
import { createStyleHook } from '@/theme';

import { ReportRow } from './ReportRow';

interface NextTaskListProps {
  nextTasks: readonly NextTask[];
  onOpenTask: (taskId: string) => void;
}

export function NextTaskList({ nextTasks, onOpenTask }: NextTaskListProps): ReactNode {
  if (nextTasks.length === 0) return null;
  return (
    <Section title="Do next">
      <ListGroup>
        {nextTasks.map((nextTask, index) => {
          const { task, state } = nextTask;
          return (
            <ReportRow
              key={task.id}
              leading={<RankMark rank={index + 1} state={state} />}
              title={task.title}
              detail={describeNextTask(nextTask)}
              isMuted={state === 'done' || state === 'deleted'}
              onPress={state === 'deleted' ? undefined : () => onOpenTask(task.id)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

function RankMark({ rank, state }: { rank: number; state: NextTask['state'] }): ReactNode {
  const styles = useStyles();
  if (state === 'done' || state === 'deleted') {
    return (
      <View style={[styles.mark, styles.closedMark]}>
        {state === 'done' ? (
          <Icon name="checkmark" size={16} color="success" />
        ) : (
          <Icon name="trash-outline" size={14} color="textSecondary" />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.mark, rank === 1 && styles.firstMark]}>
      <Text
        variant="label"
        weight="bold"
        color={rank === 1 ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  firstMark: { backgroundColor: colors.primary },
  closedMark: { backgroundColor: colors.control },
}));
