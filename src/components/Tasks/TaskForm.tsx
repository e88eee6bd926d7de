import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { ListGroup, PriorityControl, Section, StatusControl, TextField } from '@/components/ui';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { Labels } from '@/domain/labels';
import type { ReminderBlocker } from '@/domain/reminderStatus';
import { createStyleHook } from '@/theme';

import { CategoryField } from './CategoryField';
import { DueDateField } from './DueDateField';
import { ReminderHint } from './ReminderHint';
import { RepeatField } from './RepeatField';
import { TagField } from './TagField';
import { TitleFields } from './TitleFields';
import type { TaskFormControl } from './useTaskForm';

interface TaskFormProps {
  /** From `useTaskForm`. */
  control: TaskFormControl;
  labels: Labels;
  reminderBlocker: ReminderBlocker | null;
  shouldFocusTitle?: boolean;
}

/** Every field of a `TaskDraft`. The parent scrolls it and spaces its sections. */
export function TaskForm({
  control,
  labels,
  reminderBlocker,
  shouldFocusTitle = false,
}: TaskFormProps): ReactNode {
  const styles = useStyles();
  const [status, dueAt] = useWatch({ control, name: ['status', 'dueAt'] });

  return (
    <>
      <TitleFields control={control} shouldFocusTitle={shouldFocusTitle} />
      <Section variant="label" title="Priority">
        <Controller
          control={control}
          name="priority"
          render={({ field }) => <PriorityControl value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section variant="label" title="Status">
        <Controller
          control={control}
          name="status"
          render={({ field }) => <StatusControl value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section variant="label" title="Due">
        <Controller
          control={control}
          name="dueAt"
          render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
        />
        <ReminderHint status={status} dueAt={dueAt} blocker={reminderBlocker} />
      </Section>
      <Section variant="label" title="Tags">
        <Controller
          control={control}
          name="tagNames"
          render={({ field: { ref, value, onChange } }) => (
            <TagField inputRef={ref} tags={labels.tags} value={value} onChange={onChange} />
          )}
        />
      </Section>
      <ListGroup>
        <Controller
          control={control}
          name="repeatFrequency"
          render={({ field }) => (
            <RepeatField
              hasDueDate={dueAt !== null}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="categoryName"
          render={({ field }) => (
            <CategoryField
              categories={labels.categories}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
      <Controller
        control={control}
        name="notes"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label="Notes"
            placeholder="Details, links, anything to remember"
            value={value}
            error={error?.message}
            characterLimit={MAX_NOTES_LENGTH}
            multiline
            onChangeText={onChange}
            style={styles.notes}
          />
        )}
      />
    </>
  );
}

const useStyles = createStyleHook(() => ({ notes: { minHeight: 96 } }));
