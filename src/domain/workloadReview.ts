// Joins a report, which knows tasks by index only, with the board as it is now.
import { hasSameSummary } from './openTaskSummary';
import type { Task } from './task';
import type { RiskLevel, WorkloadReport } from './workloadReport';

const NEXT_TASK_COUNT = 5;

export interface WorkloadAnalysis {
  report: WorkloadReport;
  question: string;
  requestedAt: Date;
  timeZone: string;
  /** The tasks as they were sent, in the order that the report's indexes refer to. */
  sentTasks: Task[];
  /** Above the length of `sentTasks` when the board exceeded the limit. */
  openTaskCount: number;
}

export interface ReviewedTask {
  /** The current task, or the one that was sent if it is done or deleted. */
  task: Task;
  state: 'unchanged' | 'changed' | 'done' | 'deleted';
}

export type Recommendation = WorkloadReport['doNext'][number];

export interface NextTask extends ReviewedTask {
  recommendation: Recommendation;
  openDependencyCount: number;
}

export interface ReviewedMove {
  task: Task;
  fromDueAt: string;
  toDueAt: string;
  state: 'available' | 'applied' | 'outdated' | 'breaksDependency';
}

export interface WorkloadReview {
  /** Indexed like `sentTasks`. */
  tasks: ReviewedTask[];
  nextTasks: NextTask[];
  moves: ReviewedMove[];
  /** True when a new analysis would receive other input. */
  isStale: boolean;
}

/** `deletedIds` tells deleted tasks from done ones among the sent tasks that are no longer open. */
export function reviewWorkload(
  { report, sentTasks, openTaskCount }: WorkloadAnalysis,
  openTasks: readonly Task[],
  deletedIds: ReadonlySet<string>,
): WorkloadReview {
  const openTasksById = new Map(openTasks.map((task) => [task.id, task]));
  const tasks = sentTasks.map((sentTask): ReviewedTask => {
    const task = openTasksById.get(sentTask.id);
    if (!task) return { task: sentTask, state: deletedIds.has(sentTask.id) ? 'deleted' : 'done' };
    return { task, state: hasSameSummary(task, sentTask) ? 'unchanged' : 'changed' };
  });

  const candidates = report.doNext.flatMap((recommendation): NextTask[] => {
    const reviewedTask = tasks[recommendation.taskIndex];
    if (!reviewedTask) return [];
    const openDependencies = reviewedTask.task.dependsOn.filter((id) => openTasksById.has(id));
    return [{ ...reviewedTask, recommendation, openDependencyCount: openDependencies.length }];
  });

  return {
    tasks,
    nextTasks: [
      ...candidates.filter(({ openDependencyCount }) => openDependencyCount === 0),
      ...candidates.filter(({ openDependencyCount }) => openDependencyCount > 0),
    ].slice(0, NEXT_TASK_COUNT),
    moves: report.moves.flatMap(({ taskIndex, ...dates }) => {
      const reviewedTask = tasks[taskIndex];
      if (!reviewedTask) return [];
      const state = getMoveState(reviewedTask, dates.toDueAt, openTasks);
      return [{ task: reviewedTask.task, ...dates, state }];
    }),
    isStale: openTasks.length !== openTaskCount || tasks.some(({ state }) => state !== 'unchanged'),
  };
}

/** Dependents are compared at their current due dates, so every subset of the moves is safe. */
function getMoveState(
  { task, state }: ReviewedTask,
  toDueAt: string,
  openTasks: readonly Task[],
): ReviewedMove['state'] {
  if (state === 'changed' && task.dueAt === toDueAt) return 'applied';
  if (state !== 'unchanged') return 'outdated';
  const isNeededEarlier = openTasks.some(
    ({ dependsOn, dueAt }) => dependsOn.includes(task.id) && dueAt !== null && dueAt < toDueAt,
  );
  return isNeededEarlier ? 'breaksDependency' : 'available';
}

/** The server's level holds only for all of its moves together, on the board that it saw. */
export function getLevelAfterMoves(
  report: WorkloadReport,
  review: WorkloadReview,
  selectedMoveCount: number,
): RiskLevel | null {
  const isComplete = selectedMoveCount === report.moves.length && !review.isStale;
  return isComplete ? report.levelAfterMoves : null;
}
