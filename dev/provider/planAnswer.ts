import { extractDue, formatTitle, splitClauses } from './phrases';
import { GENERAL_TEMPLATE, PLAN_TEMPLATES } from './planTemplates';
import type { PhaseOutput, PlanOutput, RequestInput } from './protocol';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_DURATION_DAYS = 28;
const INTRODUCTION = /^(?:(?:please|help me(?: to)?|i (?:need|have|want) to)\s+)+/i;

/** Fills the template that matches the request, with its tasks spread evenly up to the deadline. */
export function answerPlan({ request, localNow }: RequestInput): PlanOutput {
  const template = PLAN_TEMPLATES.find(({ pattern }) => pattern.test(request)) ?? GENERAL_TEMPLATE;
  const clauses = splitClauses(request).map((clause) => extractDue(clause, localNow));
  const deadline = clauses.find(({ dueDate }) => dueDate !== null);

  const startMs = Date.parse(localNow.slice(0, 10));
  const durationDays = deadline?.dueDate
    ? Math.max((Date.parse(deadline.dueDate) - startMs) / DAY_MS, 0)
    : DEFAULT_DURATION_DAYS;
  const taskCount = Object.values(template.phases).flat().length;
  const getDateAfterTasks = (finishedCount: number): string => {
    const dayOffset = Math.ceil((durationDays * finishedCount) / taskCount);
    return new Date(startMs + dayOffset * DAY_MS).toISOString().slice(0, 10);
  };

  let lastId = 0;
  const phases = Object.entries(template.phases).map(([name, tasks]): PhaseOutput => ({
    name,
    startDate: getDateAfterTasks(lastId),
    tasks: tasks.map(([title, priority, dependsOn, subtaskTitles = []]) => {
      lastId += 1;
      return {
        title,
        description: '',
        priority,
        dueDate: getDateAfterTasks(lastId),
        dueTime: null,
        tagNames: [template.tagName],
        subtaskTitles,
        id: lastId,
        dependsOn,
      };
    }),
  }));

  const subject = clauses[0]?.remainder.replace(INTRODUCTION, '').replace(/\bmy /gi, '');
  return {
    title: formatTitle(subject ?? '') || 'New project',
    deadlineDate: deadline?.dueDate ?? null,
    deadlineTime: deadline?.dueTime ?? null,
    phases: clauses.length > 0 ? phases : [],
  };
}
