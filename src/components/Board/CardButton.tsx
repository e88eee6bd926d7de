import type { ReactNode } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { PressableScale } from '@/components/ui';

import { type CardContent, getCardDescription, getCardDueDate } from './cardContent';
import { TaskCard } from './TaskCard';

interface CardButtonProps extends CardContent {
  onOpen: (taskId: string) => void;
}

export function CardButton({ onOpen, ...content }: CardButtonProps): ReactNode {
  const { task } = content;
  const dueDate = getCardDueDate(task, useNow(), useDateFormatter());
  return (
    <PressableScale
      testID="task-card"
      aria-label={task.title}
      aria-valuetext={getCardDescription(content, dueDate)}
      onPress={() => onOpen(task.id)}
      style={{ marginHorizontal: 8, marginBottom: 8 }}
    >
      <TaskCard {...content} dueDate={dueDate} />
    </PressableScale>
  );
}
