import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type {
  ProposedChange,
  ProposedTask,
  TaskProposal,
  VoiceResult,
} from '@/domain/taskProposal';
import type { WorkloadReport } from '@/domain/workloadReport';

export function buildProposedTask(fields: Partial<ProposedTask> = {}): ProposedTask {
  return {
    title: 'Call the dentist',
    description: '',
    priority: 'medium',
    dueAt: null,
    tagNames: [],
    subtaskTitles: [],
    phase: null,
    dependsOn: [],
    ...fields,
  };
}

export function buildTaskProposal(fields: Partial<TaskProposal> = {}): TaskProposal {
  return {
    mode: 'create',
    title: 'New tasks',
    phases: [],
    tasks: [buildProposedTask()],
    ...fields,
  };
}

export function buildProposedChange(fields: Partial<ProposedChange> = {}): ProposedChange {
  return {
    taskQuery: 'dentist',
    status: null,
    priority: null,
    dueDate: null,
    dueTime: null,
    removesDueDate: false,
    ...fields,
  };
}

export function buildVoiceResult(fields: Partial<VoiceResult> = {}): VoiceResult {
  return {
    transcript: 'Remind me to call the dentist.',
    reply: 'Here is one task. Add it?',
    intent: 'create',
    tasks: [buildProposedTask()],
    changes: [],
    ...fields,
  };
}

/** A calm report that refers to no task, so it is valid for any board. */
export function buildWorkloadReport(fields: Partial<WorkloadReport> = {}): WorkloadReport {
  return {
    mode: 'analyze',
    level: 'low',
    gaugePosition: 0.1,
    summary: 'The next two weeks look manageable.',
    insights: [],
    fullDayLoad: 6,
    days: Array.from({ length: 14 }, (_, dayOffset) => ({
      date: format(addDays(new Date(), dayOffset), 'yyyy-MM-dd'),
      load: 0,
      loadByPriority: { high: 0, medium: 0, low: 0 },
      taskIndexes: [],
    })),
    reasons: [],
    doNext: [],
    moves: [],
    levelAfterMoves: 'low',
    ...fields,
  };
}
