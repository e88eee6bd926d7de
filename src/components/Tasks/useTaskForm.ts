import { type ConfirmOptions, type Form, useForm } from '@/components/ui';
import { hasDraftChanges } from '@/domain/draftChanges';
import { type TaskDraft, taskDraftSchema } from '@/domain/taskDraft';

export const DISCARD_CHANGES_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface TaskFormState {
  form: Form<TaskDraft>;
  hasChanges: boolean;
}

/** Holds the state of a `TaskForm`. `hasChanges` compares its values with `savedDraft`. */
export function useTaskForm(initialDraft: TaskDraft, savedDraft = initialDraft): TaskFormState {
  const form = useForm(taskDraftSchema, initialDraft, { shouldValidateOnChange: true });
  return { form, hasChanges: hasDraftChanges(savedDraft, form.values) };
}
