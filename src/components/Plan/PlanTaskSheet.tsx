import { type ReactNode, useState } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { TaskForm } from '@/components/Tasks/TaskForm';
import { DISCARD_CHANGES_QUESTION, useTaskForm } from '@/components/Tasks/useTaskForm';
import {
  Banner,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  playErrorHaptic,
  Section,
  Sheet,
  useConfirm,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Labels } from '@/domain/labels';
import { findRequiredDueAt, getPlanDependencies, type Plan, type PlanTask } from '@/domain/plan';
import type { ReminderBlocker } from '@/domain/reminderStatus';

interface PlanTaskSheetProps {
  isOpen: boolean;
  plan: Plan;
  /** Read on mount only, so give each opening its own `key`. */
  task: PlanTask;
  labels: Labels;
  reminderBlocker: ReminderBlocker | null;
  onSave: (task: PlanTask) => void;
  onClose: () => void;
}

/** Edits a proposed task with the editor's form, and removes its subtasks or dependencies. */
export function PlanTaskSheet({
  isOpen,
  plan,
  task,
  labels,
  reminderBlocker,
  onSave,
  onClose,
}: PlanTaskSheetProps): ReactNode {
  const confirm = useConfirm();
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const { form, hasChanges } = useTaskForm(task);
  const [subtaskTitles, setSubtaskTitles] = useState(task.subtaskTitles);
  const [dependsOn, setDependsOn] = useState(task.dependsOn);
  const { dueAt } = form.values;
  const requiredDueAt = findRequiredDueAt(plan, { ...task, dueAt, dependsOn });
  const isGuarded =
    hasChanges || subtaskTitles !== task.subtaskTitles || dependsOn !== task.dependsOn;

  async function requestClose(): Promise<void> {
    if (!isGuarded || (await confirm(DISCARD_CHANGES_QUESTION))) onClose();
  }

  function submitDraft(): void {
    const draft = form.validateValues();
    if (!draft) return;
    if (requiredDueAt === null) onSave({ ...task, ...draft, subtaskTitles, dependsOn });
    else playErrorHaptic();
  }

  return (
    <Sheet
      title="Edit task"
      subtitle={task.phase ?? undefined}
      isOpen={isOpen}
      isGuarded={isGuarded}
      onClose={() => void requestClose()}
      footer={
        <>
          {requiredDueAt !== null && (
            <Banner
              tone="danger"
              message={`It waits on a task due ${dateFormatter.formatDateTime(requiredDueAt, now)}. Pick a later date, or remove the link under Waits on.`}
            />
          )}
          <Button label="Save changes" onPress={submitDraft} />
        </>
      }
    >
      <TaskForm form={form} labels={labels} reminderBlocker={reminderBlocker} />
      <RemovableItems
        title="Subtasks"
        removeLabel="Remove subtask"
        items={subtaskTitles.map((title, index) => ({
          title,
          onRemove: () => setSubtaskTitles(subtaskTitles.filter((_, other) => other !== index)),
        }))}
      />
      <RemovableItems
        title="Waits on"
        removeLabel="Stop waiting on"
        items={getPlanDependencies(plan, { dependsOn }).map(({ id, title }) => ({
          title,
          onRemove: () => setDependsOn(dependsOn.filter((otherId) => otherId !== id)),
        }))}
      />
    </Sheet>
  );
}

interface RemovableItemsProps {
  title: string;
  /** Precedes an item's title in the label of its button. */
  removeLabel: string;
  items: { title: string; onRemove: () => void }[];
}

function RemovableItems({ title, removeLabel, items }: RemovableItemsProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section variant="label" title={title}>
      <ListGroup>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.title}
            trailing={
              <IconButton
                icon="close"
                label={`${removeLabel} ${item.title}`}
                variant="plain"
                color="textSecondary"
                onPress={item.onRemove}
                style={{ margin: -SPACING.sm }}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
