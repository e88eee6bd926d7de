import { memo, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { PressableScale } from '@/components/ui';
import { MOTION } from '@/constants/theme';
import { STATUS_LABELS, TASK_STATUSES } from '@/domain/task';

import type { CardActions } from './cardActions';
import { type CardContent, getCardDates, getCardDescription } from './cardContent';
import { TaskCard } from './TaskCard';

/** Keeps a card from dimming under a finger that is starting to scroll. */
const PRESS_DELAY_MS = 70;

interface CardButtonProps extends CardContent {
  actions: CardActions;
}

function CardButtonBase({ actions, ...content }: CardButtonProps): ReactNode {
  const { id, title, status } = content.task;
  const dates = getCardDates(content.task, useNow(), useDateFormatter());

  const commands = [
    { name: 'moveUp', label: 'Move up', run: () => actions.stepCard(id, -1) },
    { name: 'moveDown', label: 'Move down', run: () => actions.stepCard(id, 1) },
    ...TASK_STATUSES.filter((otherStatus) => otherStatus !== status).map((otherStatus) => ({
      name: otherStatus,
      label: `Move to ${STATUS_LABELS[otherStatus]}`,
      run: () => void actions.moveCard(id, otherStatus, 0),
    })),
    { name: 'openMenu', label: 'More actions', run: () => actions.openCardMenu(id) },
  ];
  const runCommand = ({ nativeEvent }: AccessibilityActionEvent): void =>
    commands.find(({ name }) => name === nativeEvent.actionName)?.run();

  return (
    <PressableScale
      testID="task-card"
      aria-label={title}
      aria-valuetext={getCardDescription(content, dates)}
      accessibilityActions={commands.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runCommand}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => actions.openTask(id)}
      // The board's gesture handles a long press. Declaring one here suppresses `onPress` for it.
      delayLongPress={MOTION.longPressMs - PRESS_DELAY_MS}
      onLongPress={() => undefined}
    >
      <TaskCard {...content} {...dates} />
    </PressableScale>
  );
}

/** A card in a column. `tags` is compared by its items, so editing one task renders one card. */
export const CardButton = memo(
  CardButtonBase,
  ({ tags: previousTags, ...previous }, { tags, ...next }) =>
    shallowEqual(previous, next) && shallowEqual(previousTags, tags),
);
