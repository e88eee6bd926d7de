import { z } from 'zod/v3';

import { integerSchema, timestampSchema } from './schemas';

const riskLevelSchema = z.enum(['low', 'medium', 'high']);

const REASON_KINDS = [
  'overloadedDays',
  'heavyWeek',
  'deadlineCluster',
  'noBreak',
  'overdue',
  'highPriorityDueSoon',
  'workInProgress',
  'blocked',
] as const;

const RECOMMENDATION_REASONS = [
  'overdue',
  'dueToday',
  'dueOnBusiestDay',
  'dueSoon',
  'inProgress',
  'highPriority',
  'dueLater',
  'undated',
] as const;

/** The assistant's answer in analyze mode. Every task index must be below `sentTaskCount`. */
// eslint-disable-next-line tseslint/explicit-function-return-type -- WorkloadReport is inferred from it.
export function createWorkloadReportSchema(sentTaskCount: number) {
  const taskIndex = integerSchema.min(0).lt(sentTaskCount);
  const taskIndexes = z.array(taskIndex);
  return z.object({
    mode: z.literal('analyze'),
    level: riskLevelSchema,
    gaugePosition: z.number().min(0).max(1),
    summary: z.string(),
    insights: z.array(z.object({ text: z.string(), taskIndexes })),
    fullDayLoad: z.number().positive(),
    days: z.array(
      z.object({
        date: z.string().date(),
        load: z.number(),
        loadByPriority: z.object({ high: z.number(), medium: z.number(), low: z.number() }),
        taskIndexes,
      }),
    ),
    reasons: z.array(
      z.object({
        kind: z.enum(REASON_KINDS),
        points: z.number(),
        taskIndexes,
        highPriorityCount: integerSchema,
        load: z.number(),
        dates: z.array(z.string().date()),
        oldestOverdueDayCount: integerSchema.nullable(),
      }),
    ),
    doNext: z.array(
      z.object({
        taskIndex,
        action: z.enum(['work', 'unblock']),
        reason: z.enum(RECOMMENDATION_REASONS),
        dueDayOffset: integerSchema.nullable(),
        remainingSubtaskCount: integerSchema,
      }),
    ),
    moves: z.array(z.object({ taskIndex, fromDueAt: timestampSchema, toDueAt: timestampSchema })),
    levelAfterMoves: riskLevelSchema,
  });
}

export type RiskLevel = z.infer<typeof riskLevelSchema>;
export type WorkloadReport = z.infer<ReturnType<typeof createWorkloadReportSchema>>;
