import { PRIORITY_LABELS } from '@/components/ui';
import { createDueClassifier, type DueFilter } from '@/domain/boardFilter';
import type { DateFormatter } from '@/domain/dateFormat';
import type { Tag } from '@/domain/tag';
import { countDoneSubtasks, type Task } from '@/domain/task';

const MAX_TAG_COUNT = 3;
/** About one row of tags. */
const MAX_TAG_TEXT_LENGTH = 26;

/** Everything that a card shows. */
export interface CardContent {
  task: Task;
  tags: Tag[];
  openDependencyCount: number;
}

interface CardDueDate {
  text: string;
  state: DueFilter | null;
}

export interface CardDates {
  dueDate: CardDueDate | null;
  /** "Completed today" or "Completed Fri, Jan 8". */
  completionText: string | null;
}

function getCardDueDate(task: Task, now: Date, dateFormatter: DateFormatter): CardDueDate | null {
  if (task.dueAt === null) return null;
  return {
    text: dateFormatter.formatDueDate(task.dueAt, now),
    state: createDueClassifier(now)(task),
  };
}

function formatCompletionDay(completedAt: string, now: Date, dateFormatter: DateFormatter): string {
  const dayText = dateFormatter.formatRelativeDate(completedAt, now);
  return Math.abs(dateFormatter.getDayOffset(completedAt, now)) <= 1
    ? dayText.toLowerCase()
    : dayText;
}

export function getCardDates(task: Task, now: Date, dateFormatter: DateFormatter): CardDates {
  const { completedAt } = task;
  return {
    dueDate: getCardDueDate(task, now, dateFormatter),
    completionText:
      completedAt && `Completed ${formatCompletionDay(completedAt, now, dateFormatter)}`,
  };
}

/** Returns the leading tags that fit on a card: at least one, and fewer when their names are long. */
export function getDisplayedTags(tags: readonly Tag[]): Tag[] {
  let textLength = 0;
  return tags.slice(0, MAX_TAG_COUNT).filter((tag, index) => {
    textLength += tag.name.length;
    return index === 0 || textLength <= MAX_TAG_TEXT_LENGTH;
  });
}

/** Returns what a screen reader says after a card's title. */
export function getCardDescription(
  { task, tags, openDependencyCount }: CardContent,
  { dueDate, completionText }: CardDates,
): string {
  return [
    `${PRIORITY_LABELS[task.priority]} priority`,
    completionText,
    dueDate && `${dueDate.state === 'overdue' ? 'Overdue' : 'Due'}: ${dueDate.text}`,
    task.repeatFrequency && `Repeats ${task.repeatFrequency}`,
    openDependencyCount > 0 && `Waits on ${openDependencyCount}`,
    task.subtasks.length > 0 &&
      `${countDoneSubtasks(task)} of ${task.subtasks.length} subtasks done`,
    tags.length > 0 && `Tags: ${tags.map((tag) => tag.name).join(', ')}`,
  ]
    .filter(Boolean)
    .join('. ');
}
