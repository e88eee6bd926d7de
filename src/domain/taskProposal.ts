import { z } from 'zod/v3';

import { integerSchema } from './schemas';
import { PRIORITIES, TASK_STATUSES } from './task';
import { subtaskTitleSchema, taskDraftSchema } from './taskDraft';

const proposedTaskSchema = taskDraftSchema
  .pick({ title: true, description: true, priority: true, dueAt: true, tagNames: true })
  .extend({
    subtaskTitles: z.array(subtaskTitleSchema),
    phase: z.string().nullable(),
    /** Indexes into the proposal's `tasks`. They can be out of range or form cycles. */
    dependsOn: z.array(integerSchema),
  });

/** The assistant's answer in create and plan mode. */
export const taskProposalSchema = z.object({
  mode: z.enum(['create', 'plan']),
  title: z.string(),
  phases: z.array(
    z.object({ name: z.string(), startDate: z.string().date(), endDate: z.string().date() }),
  ),
  tasks: z.array(proposedTaskSchema),
});

/** A spoken change to an existing task. A null field keeps the task's current value. */
const proposedChangeSchema = z.object({
  taskQuery: z.string(),
  status: z.enum(TASK_STATUSES).nullable(),
  priority: z.enum(PRIORITIES).nullable(),
  dueDate: z.string().date().nullable(),
  dueTime: z.string().time().length('HH:MM'.length).nullable(),
  removesDueDate: z.boolean(),
});

export const voiceResultSchema = z.object({
  transcript: z.string(),
  reply: z.string(),
  intent: z.enum(['create', 'change', 'analyze', 'none', 'silence']),
  tasks: z.array(proposedTaskSchema),
  changes: z.array(proposedChangeSchema),
});

export type ProposedTask = z.infer<typeof proposedTaskSchema>;
export type TaskProposal = z.infer<typeof taskProposalSchema>;
export type ProposedChange = z.infer<typeof proposedChangeSchema>;
export type VoiceResult = z.infer<typeof voiceResultSchema>;
