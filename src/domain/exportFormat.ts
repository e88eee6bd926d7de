// The export file, as described in docs/data-format.md. Released versions must stay readable.
import { z } from 'zod/v3';

import type { AiRequest } from './aiRequest';
import { categoryNameSchema } from './category';
import type { Labels } from './labels';
import { integerSchema, type Schema, timestampSchema } from './schemas';
import { type Settings, settingsSchema } from './settings';
import { tagNameSchema } from './tag';
import { type Task, TASK_SOURCES } from './task';
import { subtaskTitleSchema, taskDraftSchema } from './taskDraft';

export const EXPORT_FORMAT = 'lanewise';
export const EXPORT_VERSION = 1;
/** Leaves room to place tasks beyond either end of a column without leaving the safe integers. */
const MAX_SORT_INDEX = 2 ** 50;

/** RFC 3339 allows a space in place of the "T", which database tools write. */
const instantSchema = z
  .string()
  .transform((value) => value.replace(' ', 'T'))
  .pipe(timestampSchema);
const idSchema = z.string().min(1);
const sortIndexSchema = integerSchema.min(-MAX_SORT_INDEX).max(MAX_SORT_INDEX);

/** Returns a schema for a list in which no two items have the same `id`. */
function createListSchema<Item extends { id: string }>(itemSchema: Schema<Item>): Schema<Item[]> {
  return z.array(itemSchema).superRefine((items, context) => {
    const ids = new Set<string>();
    const index = items.findIndex(({ id }) => ids.size === ids.add(id).size);
    if (index === -1) return;
    const message = 'An earlier entry has the same id.';
    context.addIssue({ code: 'custom', path: [index, 'id'], message });
  });
}

const subtaskSchema = z.object({
  id: idSchema,
  title: subtaskTitleSchema,
  done: z.boolean(),
  sortIndex: sortIndexSchema,
});

const taskSchema = taskDraftSchema
  .omit({ tagNames: true, categoryName: true })
  .extend({
    id: idSchema,
    dueAt: instantSchema.nullable(),
    tagIds: z.array(idSchema),
    categoryId: idSchema.nullable(),
    sortIndex: sortIndexSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    completedAt: instantSchema.nullable(),
    source: z.enum(TASK_SOURCES),
    phase: z.string().nullable(),
    dependsOn: z.array(idSchema),
    subtasks: createListSchema(subtaskSchema),
    repeatFrequency: taskDraftSchema.shape.repeatFrequency.default(null),
    repeatAnchorAt: instantSchema.nullable().default(null),
    hasSuccessor: z.boolean().default(false),
    snoozedUntil: instantSchema.nullable().default(null),
  })
  .refine(({ status, completedAt }) => (status === 'done') === (completedAt !== null), {
    path: ['completedAt'],
    message: 'A task has a completion time when its status is “done”, and only then.',
  })
  .refine(({ repeatFrequency, dueAt }) => repeatFrequency === null || dueAt !== null, {
    path: ['dueAt'],
    message: 'A repeating task needs a due date.',
  })
  .transform((task): Task => ({
    ...task,
    subtasks: task.subtasks.map((subtask) => ({ ...subtask, taskId: task.id })),
    repeatAnchorAt: task.repeatFrequency && (task.repeatAnchorAt ?? task.dueAt),
  }));

const tagSchema = z.object({
  id: idSchema,
  name: tagNameSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a color like #00AEEF.'),
});

const aiRequestSchema = z.object({
  id: idSchema,
  mode: z.enum(['create', 'plan', 'analyze', 'voice']),
  prompt: z.string(),
  status: z.enum(['succeeded', 'failed']),
  createdAt: instantSchema,
  errorMessage: z.string().nullable(),
});

/** Consent to crash reports is given per phone, so it is neither exported nor imported. */
const portableSettingsSchema = settingsSchema.pick({ theme: true, remindersEnabled: true });

export type PortableSettings = z.infer<typeof portableSettingsSchema>;

/** The fields that every version of the format keeps. */
export const exportHeaderSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: integerSchema.positive(),
});

/** Unknown keys are dropped at every level. */
export const exportFileSchema = exportHeaderSchema.extend({
  exportedAt: instantSchema,
  settings: portableSettingsSchema,
  tags: createListSchema(tagSchema),
  categories: createListSchema(z.object({ id: idSchema, name: categoryNameSchema })),
  tasks: createListSchema(taskSchema),
  assistantHistory: createListSchema(aiRequestSchema),
});

export type ExportFile = z.infer<typeof exportFileSchema>;

export interface UserData extends Labels {
  settings: Settings;
  tasks: Task[];
  /** Newest first. */
  assistantHistory: AiRequest[];
}

export function serializeExport(data: UserData, now: Date): string {
  const file = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    settings: portableSettingsSchema.parse(data.settings),
    tags: data.tags,
    categories: data.categories,
    tasks: data.tasks.map((task) => ({
      ...task,
      subtasks: task.subtasks.map(({ taskId, ...subtask }) => subtask),
    })),
    assistantHistory: data.assistantHistory.filter(({ status }) => status !== 'pending'),
  };
  // Indentation would push a board of 100,000 tasks past the import limit.
  return `${JSON.stringify(file)}\n`;
}
