import { z } from 'zod/v3';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SUBTASK_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';

import { type Category, categoryNameSchema } from './category';
import { createRequiredTextSchema, createTextSchema, timestampSchema } from './schemas';
import { type Tag, tagNameSchema } from './tag';
import { PRIORITIES, REPEAT_FREQUENCIES, type Task, TASK_STATUSES } from './task';

export const subtaskTitleSchema = createRequiredTextSchema('subtask', MAX_SUBTASK_TITLE_LENGTH);

/** The fields that a user edits. Tags and the category go by name and are created on save. */
export const taskDraftSchema = z.object({
  title: createRequiredTextSchema('title', MAX_TITLE_LENGTH),
  description: createTextSchema('description', MAX_DESCRIPTION_LENGTH),
  notes: createTextSchema('notes', MAX_NOTES_LENGTH),
  status: z.enum(TASK_STATUSES),
  priority: z.enum(PRIORITIES),
  dueAt: timestampSchema.nullable(),
  repeatFrequency: z.enum(REPEAT_FREQUENCIES).nullable(),
  tagNames: z.array(tagNameSchema),
  categoryName: categoryNameSchema.nullable(),
});

export type TaskDraft = z.infer<typeof taskDraftSchema>;

export const EMPTY_TASK_DRAFT: TaskDraft = {
  title: '',
  description: '',
  notes: '',
  status: 'todo',
  priority: 'medium',
  dueAt: null,
  repeatFrequency: null,
  tagNames: [],
  categoryName: null,
};

export function convertTaskToDraft(
  task: Task,
  tags: readonly Tag[],
  categories: readonly Category[],
): TaskDraft {
  return {
    title: task.title,
    description: task.description,
    notes: task.notes,
    status: task.status,
    priority: task.priority,
    dueAt: task.dueAt,
    repeatFrequency: task.repeatFrequency,
    tagNames: task.tagIds.flatMap((tagId) => tags.find((tag) => tag.id === tagId)?.name ?? []),
    categoryName: categories.find((category) => category.id === task.categoryId)?.name ?? null,
  };
}
