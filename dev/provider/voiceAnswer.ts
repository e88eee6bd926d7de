import type { Priority, TaskStatus } from '../../src/domain/task';
import { MAX_TASK_COUNT, parseTask } from './createAnswer';
import { extractDue, formatCount, splitClauses } from './phrases';
import type { ChangeOutput, RequestInput, TaskOutput, VoiceOutput } from './protocol';

const ANALYSIS_REQUEST =
  /\b(?:workload|burn(?:ing|ed)? ?out|insights?|overloaded|how (?:am i|is my|does my|busy)|how['’]s my|what should i)\b/i;
const SMALL_TALK = /^(?:hello|hi|hey|thanks|thank you|never mind|what|who|why)\b/i;
const STATUS_CHANGE =
  /^(?:mark|move|set) (.+?) (?:as |to )?(done|complete|completed|finished|blocked|in progress|to do)$/i;
const COMPLETION = /^i(?: have|['’]ve)? (?:finished|completed) (.+)$/i;
const PRIORITY_CHANGE = /^(?:make|mark|set) (.+?) (?:as |to )?(high|medium|low)(?: priority)?$/i;
const DUE_DATE_REMOVAL = /^(?:remove|clear) the (?:due date|deadline) (?:from|of|for|on) (.+)$/i;
const RESCHEDULING = /^(?:move|push|postpone|reschedule) (.+)$/i;
const TIME_ONLY = /\bto (?:noon|\d{1,2}(?::\d\d)? ?(?:[ap]\.?m)?)$/i;
const OPEN_STATUS_BY_PHRASE: Record<string, TaskStatus> = {
  blocked: 'blocked',
  'in progress': 'in_progress',
  'to do': 'todo',
};

export function answerVoice({ request, localNow }: RequestInput): VoiceOutput {
  if (ANALYSIS_REQUEST.test(request)) {
    return { requestsAnalysis: true, tasks: [], changes: [], reply: 'Let me look at your board.' };
  }
  const tasks: TaskOutput[] = [];
  const changes: ChangeOutput[] = [];
  for (const clause of splitClauses(request).slice(0, MAX_TASK_COUNT)) {
    const change = parseChange(clause, localNow);
    const task = SMALL_TALK.test(clause) ? null : parseTask(clause, localNow);
    if (change) changes.push(change);
    else if (task) tasks.push(task);
  }
  return { requestsAnalysis: false, tasks, changes, reply: writeReply(tasks, changes) };
}

function parseChange(clause: string, localNow: string): ChangeOutput | null {
  const [, statusTask, statusPhrase = ''] =
    STATUS_CHANGE.exec(clause) ?? COMPLETION.exec(clause) ?? [];
  if (statusTask) {
    const status = OPEN_STATUS_BY_PHRASE[statusPhrase.toLowerCase()] ?? 'done';
    return createChange(statusTask, { status });
  }
  const [, priorityTask, priority] = PRIORITY_CHANGE.exec(clause) ?? [];
  if (priorityTask && priority) {
    return createChange(priorityTask, { priority: priority.toLowerCase() as Priority });
  }
  const [, undatedTask] = DUE_DATE_REMOVAL.exec(clause) ?? [];
  if (undatedTask) return createChange(undatedTask, { removesDueDate: true });

  const { remainder, dueDate, dueTime } = extractDue(clause, localNow);
  const [, movedTask] = RESCHEDULING.exec(remainder) ?? [];
  if (!movedTask || !dueDate) return null;
  return createChange(movedTask, {
    dueDate: dueTime && TIME_ONLY.test(clause) ? null : dueDate,
    dueTime,
  });
}

function createChange(taskPhrase: string, fields: Partial<ChangeOutput>): ChangeOutput {
  return {
    taskQuery: taskPhrase.replace(/^(?:the|my) | task$/gi, ''),
    status: null,
    priority: null,
    dueDate: null,
    dueTime: null,
    removesDueDate: false,
    ...fields,
  };
}

function writeReply(tasks: TaskOutput[], changes: ChangeOutput[]): string {
  if (changes.length === 1 && tasks.length === 0) return 'Here is the change. Apply it?';
  if (changes.length > 0) return 'Here is what I heard. Confirm the ones you want.';
  if (tasks.length === 1) return 'Here is your task. Add it?';
  if (tasks.length > 1) return `Here are ${formatCount(tasks.length, 'task')}. Add them?`;
  return 'I can add tasks, change one, or look at your workload. What would you like?';
}
