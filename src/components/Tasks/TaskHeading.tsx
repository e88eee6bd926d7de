import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PriorityBadge, TagBadge, Text } from '@/components/ui';
import type { Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { LinkedText } from './LinkedText';

interface TaskHeadingProps {
  task: Task;
  /** The task's own tags. */
  tags: readonly Tag[];
  onOpenUrl: (url: string) => void;
}

/** A task's title, priority, tags and description. */
export function TaskHeading({ task, tags, onOpenUrl }: TaskHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" selectable>
        {task.title}
      </Text>
      <View style={styles.badges}>
        <PriorityBadge priority={task.priority} />
        {tags.map(({ id, name, color }) => (
          <TagBadge key={id} name={name} color={color} />
        ))}
      </View>
      {task.description.trim() !== '' && (
        <LinkedText text={task.description.trim()} onOpenUrl={onOpenUrl} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  heading: { gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
