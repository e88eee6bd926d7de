import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, PriorityBadge, TagBadge, Text } from '@/components/ui';
import type { Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { LinkedText } from './LinkedText';

const COLLAPSED_LINE_COUNT = 5;
/** A description over this length needs more than `COLLAPSED_LINE_COUNT` lines on a phone. */
const COLLAPSIBLE_LENGTH = 320;

interface TaskHeadingProps {
  task: Task;
  /** The task's own tags. */
  tags: readonly Tag[];
  onOpenUrl: (url: string) => void;
}

/** A task's title, priority, tags and description. */
export function TaskHeading({ task, tags, onOpenUrl }: TaskHeadingProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const description = task.description.trim();
  const isCollapsible =
    description.length > COLLAPSIBLE_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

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
      {description !== '' && (
        <LinkedText
          text={description}
          maxLineCount={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          onOpenUrl={onOpenUrl}
        />
      )}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show less' : 'Show more'}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  expandButton: { alignSelf: 'flex-start', marginVertical: -spacing.md, marginLeft: -spacing.sm },
  heading: { gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
