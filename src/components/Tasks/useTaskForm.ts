import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { ConfirmOptions } from '@/components/ui';
import { hasDraftChanges } from '@/domain/draftChanges';
import { type TaskDraft, taskDraftSchema } from '@/domain/taskDraft';

export type TaskFormControl = Control<TaskDraft>;

export const DISCARD_CHANGES_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface TaskFormState {
  form: UseFormReturn<TaskDraft>;
  hasChanges: boolean;
}

/** Holds the state of a `TaskForm`. `hasChanges` compares its values with `savedDraft`. */
export function useTaskForm(initialDraft: TaskDraft, savedDraft = initialDraft): TaskFormState {
  const form = useForm<TaskDraft>({
    defaultValues: initialDraft,
    mode: 'onChange',
    resolver: zodResolver(taskDraftSchema),
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (draft: TaskDraft) => hasDraftChanges(savedDraft, draft),
  });
  return { form, hasChanges };
}
