import type { ReactNode } from 'react';

import {
  type Form,
  ListGroup,
  PriorityControl,
  Section,
  StatusControl,
  TextField,
} from '@/components/ui';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { Labels } from '@/domain/labels';
import type { ReminderBlocker } from '@/domain/reminderStatus';
import type { TaskDraft } from '@/domain/taskDraft';
import { createStyleHook } from '@/theme';

import { CategoryField } from './CategoryField';
import { DueDateField } from './DueDateField';
import { ReminderHint } from './ReminderHint';
import { RepeatField } from './RepeatField';
import { TagField } from './TagField';
import { TitleFields } from './TitleFields';

interface TaskFormProps {
  /** From `useTaskForm`. */
  form: Form<TaskDraft>;
  labels: Labels;
  reminderBlocker: ReminderBlocker | null;
  shouldFocusTitle?: boolean;
}

/** Every field of a `TaskDraft`. The parent scrolls it and spaces its sections. */
export function TaskForm({
  form,
  labels,
  reminderBlocker,
  shouldFocusTitle = false,
}: TaskFormProps): ReactNode {
  const styles = useStyles();
  const { values, errors, setValue, registerInput } = form;

  return (
    <>
      <TitleFields form={form} shouldFocusTitle={shouldFocusTitle} />
      <Section variant="label" title="Priority">
        <PriorityControl
          value={values.priority}
          onChange={(priority) => setValue('priority', priority)}
        />
      </Section>
      <Section variant="label" title="Status">
        <StatusControl value={values.status} onChange={(status) => setValue('status', status)} />
      </Section>
      <Section variant="label" title="Due">
        <DueDateField value={values.dueAt} onChange={(dueAt) => setValue('dueAt', dueAt)} />
        <ReminderHint status={values.status} dueAt={values.dueAt} blocker={reminderBlocker} />
      </Section>
      <Section variant="label" title="Tags">
        <TagField
          inputRef={(input) => registerInput('tagNames', input)}
          tags={labels.tags}
          value={values.tagNames}
          onChange={(tagNames) => setValue('tagNames', tagNames)}
        />
      </Section>
      <ListGroup>
        <RepeatField
          hasDueDate={values.dueAt !== null}
          value={values.repeatFrequency}
          onChange={(frequency) => setValue('repeatFrequency', frequency)}
        />
        <CategoryField
          categories={labels.categories}
          value={values.categoryName}
          onChange={(categoryName) => setValue('categoryName', categoryName)}
        />
      </ListGroup>
      <TextField
        ref={(input) => registerInput('notes', input)}
        label="Notes"
        placeholder="Details, links, anything to remember"
        value={values.notes}
        error={errors.notes}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
        onChangeText={(notes) => setValue('notes', notes)}
        style={styles.notes}
      />
    </>
  );
}

const useStyles = createStyleHook(() => ({ notes: { minHeight: 96 } }));
