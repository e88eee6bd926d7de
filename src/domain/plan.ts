import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { alignDueDates, breakDependencyCycles } from './dependencies';
import { EMPTY_TASK_DRAFT, type TaskDraft } from './taskDraft';
import type { TaskProposal } from './taskProposal';

/** A proposed task. Its `id` becomes the id of the stored task. */
export interface PlanTask extends TaskDraft {
  id: string;
  subtaskTitles: string[];
  phase: string | null;
  dependsOn: string[];
}

interface PlanPhase {
  name: string;
  /** Local midnight. */
  startDay: Date;
}

/** A proposal under review. It has no cycle, and no task is due before one it depends on. */
export interface Plan {
  phases: PlanPhase[];
  tasks: PlanTask[];
}

export interface PlanRepairs {
  /** The links that were dropped to break a cycle. */
  droppedLinks: { taskTitle: string; dependencyTitle: string }[];
  /** The number of tasks that were due before one they depend on. */
  postponedCount: number;
}

/** Counts the tasks whose `dueAt` differs between two versions of one list. */
export function countRescheduledTasks(
  before: readonly PlanTask[],
  after: readonly PlanTask[],
): number {
  return after.filter(({ dueAt }, index) => dueAt !== before[index]?.dueAt).length;
}

/** Turns the assistant's `proposal` into a consistent plan, and reports what that changed. */
export function buildPlan(
  proposal: TaskProposal,
  createId: () => string,
): { plan: Plan; repairs: PlanRepairs } {
  const identifiedTasks = proposal.tasks.map((task) => ({ ...task, id: createId() }));
  const { tasks: acyclicTasks, droppedEdges } = breakDependencyCycles(
    identifiedTasks.map((task): PlanTask => ({
      ...EMPTY_TASK_DRAFT,
      ...task,
      dependsOn: task.dependsOn.flatMap((index) => identifiedTasks[index]?.id ?? []),
    })),
  );
  const tasks = alignDueDates(acyclicTasks);
  const phases = proposal.phases.map(({ name, startDate }) => ({
    name,
    startDay: parseISO(startDate),
  }));

  const getTitle = (taskId: string): string => tasks.find(({ id }) => id === taskId)?.title ?? '';
  const droppedLinks = droppedEdges
    .filter(({ reason }) => reason === 'cycle')
    .map(({ taskId, dependsOnId }) => ({
      taskTitle: getTitle(taskId),
      dependencyTitle: getTitle(dependsOnId),
    }));
  const postponedCount = countRescheduledTasks(acyclicTasks, tasks);
  return { plan: { phases, tasks }, repairs: { droppedLinks, postponedCount } };
}

/** Replaces the task that has `edited.id`, and postpones whatever is now due too early. */
export function updatePlanTask(plan: Plan, edited: PlanTask): Plan {
  const tasks = plan.tasks.map((task) => (task.id === edited.id ? edited : task));
  return { ...plan, tasks: alignDueDates(tasks) };
}

/** Returns the earliest due time that its dependencies allow `edited`, if it is due before that. */
export function findRequiredDueAt(plan: Plan, edited: PlanTask): string | null {
  const aligned = updatePlanTask(plan, edited).tasks.find(({ id }) => id === edited.id);
  return aligned && aligned.dueAt !== edited.dueAt ? aligned.dueAt : null;
}

/** Removes a task and every link to it. */
export function removePlanTask(plan: Plan, taskId: string): Plan {
  const tasks = plan.tasks
    .filter(({ id }) => id !== taskId)
    .map((task) => ({ ...task, dependsOn: task.dependsOn.filter((id) => id !== taskId) }));
  return { ...plan, tasks };
}

/** Moves every date by `dayCount` calendar days, so each task keeps its local time across DST. */
export function shiftPlan(plan: Plan, dayCount: number): Plan {
  const tasks = plan.tasks.map((task) => ({
    ...task,
    dueAt: task.dueAt && addDays(task.dueAt, dayCount).toISOString(),
  }));
  return {
    phases: plan.phases.map((phase) => ({ ...phase, startDay: addDays(phase.startDay, dayCount) })),
    // A time that lands in a DST gap moves forward, possibly past a dependent task.
    tasks: alignDueDates(tasks),
  };
}

/** Returns the tasks of `plan` that `task` depends on directly. */
export function getPlanDependencies(plan: Plan, task: Pick<PlanTask, 'dependsOn'>): PlanTask[] {
  return plan.tasks.filter(({ id }) => task.dependsOn.includes(id));
}
