/** The user messages of server/assistant, and the output that server/assistant expects. */

import { z } from 'zod/v3';

import type { Priority, TaskStatus } from '../../src/domain/task';

export const requestInputSchema = z.object({
  request: z.string(),
  /** The user's wall clock, with no UTC offset. */
  localNow: z.string(),
});

/** Every date has the form "Monday 2027-01-11". */
export const analysisInputSchema = z.object({
  question: z.string(),
  facts: z.object({
    openTaskCount: z.number(),
    undatedTaskCount: z.number(),
    fullDayLoad: z.number(),
    days: z.array(z.object({ date: z.string(), load: z.number(), taskCount: z.number() })),
    reasons: z.array(
      z.object({
        kind: z.string(),
        taskCount: z.number(),
        dates: z.array(z.string()),
        examples: z.array(z.string()),
      }),
    ),
    doNext: z.array(z.object({ task: z.string(), action: z.enum(['work', 'unblock']) })),
    proposedMoves: z.array(z.object({ task: z.string() })),
  }),
});

export type RequestInput = z.infer<typeof requestInputSchema>;
export type AnalysisInput = z.infer<typeof analysisInputSchema>;

export interface LocalDue {
  dueDate: string | null;
  dueTime: string | null;
}

export interface TaskOutput extends LocalDue {
  title: string;
  description: string;
  priority: Priority;
  tagNames: string[];
  subtaskTitles: string[];
}

export interface CreateOutput {
  title: string;
  tasks: TaskOutput[];
}

export interface PhaseOutput {
  name: string;
  startDate: string;
  tasks: (TaskOutput & { id: number; dependsOn: number[] })[];
}

export interface PlanOutput {
  title: string;
  deadlineDate: string | null;
  deadlineTime: string | null;
  phases: PhaseOutput[];
}

export interface ChangeOutput extends LocalDue {
  taskQuery: string;
  status: TaskStatus | null;
  priority: Priority | null;
  removesDueDate: boolean;
}

export interface VoiceOutput {
  requestsAnalysis: boolean;
  tasks: TaskOutput[];
  changes: ChangeOutput[];
  reply: string;
}

export interface AnalysisOutput {
  summary: string;
  insights: string[];
}
