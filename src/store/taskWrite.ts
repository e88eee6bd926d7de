import { v4 as createId } from 'uuid';

import type { Session } from '@/db/database';
import {
  findNextSortKey,
  findPreviousSortKey,
  findSortKey,
  getColumnTaskIds,
  renumberTasks,
} from '@/db/repositories/columnOrder';
import { findTask } from '@/db/repositories/taskQueries';
import { LabelResolver, type Labels } from '@/domain/labels';
import { buildSuccessor } from '@/domain/repeat';
import type { Task, TaskChange, TaskStatus } from '@/domain/task';
import { type TaskDraft, taskDraftSchema } from '@/domain/taskDraft';
import { getSortIndexBetween, type Neighbors, SORT_INDEX_STEP } from '@/domain/taskOrder';
import { type TaskFields, updateTaskFields } from '@/domain/taskUpdate';

export class TaskNotFoundError extends Error {
  constructor(taskId: string) {
    super(`No task has id=${taskId}`);
    this.name = 'TaskNotFoundError';
  }
}

const partialDraftSchema = taskDraftSchema.partial();

/** What a thunk computes its task changes with, inside the transaction that will store them. */
export class TaskWrite {
  readonly now = new Date();
  readonly labels: LabelResolver;
  /** True once a column was renumbered, which outdates the sort indexes in Redux. */
  hasRenumbered = false;
  private readonly topSortIndexes = new Map<TaskStatus, number>();

  constructor(
    readonly session: Session,
    existingLabels: Labels,
  ) {
    this.labels = new LabelResolver(existingLabels, createId);
  }

  async getTask(taskId: string): Promise<Task> {
    const task = await findTask(this.session, taskId);
    if (!task) throw new TaskNotFoundError(taskId);
    return task;
  }

  /** Validates `draft` and turns its tag and category names into ids. */
  resolveDraft(draft: Partial<TaskDraft>): Partial<TaskFields> {
    const definedEntries = Object.entries(draft).filter(([, value]) => value !== undefined);
    const { tagNames, categoryName, ...fields } = partialDraftSchema.parse(
      Object.fromEntries(definedEntries),
    );
    return {
      ...fields,
      ...(tagNames !== undefined && { tagIds: this.labels.resolveTagIds(tagNames) }),
      ...(categoryName !== undefined && {
        categoryId: this.labels.resolveCategoryId(categoryName),
      }),
    };
  }

  /**
   * Returns the changes that apply `fields` to `task`. A new status without a `sortIndex` puts the
   * task at the top of that column, and completing a repeating task adds its successor.
   */
  async getUpdateChanges(task: Task, fields: Partial<TaskFields>): Promise<TaskChange[]> {
    const after = updateTaskFields(task, fields, this.now);
    if (after.status === task.status) return [{ before: task, after }];

    after.sortIndex = fields.sortIndex ?? (await this.allocateTopSortIndex(after.status));
    const successor = after.status === 'done' ? buildSuccessor(after, this.now, createId) : null;
    if (!successor) return [{ before: task, after }];

    const sortIndex = await this.allocateTopSortIndex(successor.status);
    return [
      { before: task, after: { ...after, hasSuccessor: true } },
      { before: null, after: { ...successor, sortIndex } },
    ];
  }

  /** Each call returns a sort index above the column's first task and above earlier results. */
  async allocateTopSortIndex(status: TaskStatus): Promise<number> {
    const firstSortIndex =
      this.topSortIndexes.get(status) ??
      (await findNextSortKey(this.session, status, null))?.sortIndex;
    const sortIndex = (firstSortIndex ?? SORT_INDEX_STEP) - SORT_INDEX_STEP;
    this.topSortIndexes.set(status, sortIndex);
    return sortIndex;
  }

  /**
   * Returns a sort index for `taskId` next to `neighbors`, which hidden tasks may separate.
   * It may renumber the column, so read the task afterwards.
   */
  async allocateSortIndex(
    taskId: string,
    status: TaskStatus,
    neighbors: Neighbors,
  ): Promise<number> {
    const sortIndex = await this.findFreeSortIndex(taskId, status, neighbors);
    if (sortIndex !== null) return sortIndex;

    await renumberTasks(this.session, await getColumnTaskIds(this.session, status, 'manual'));
    this.hasRenumbered = true;
    return this.allocateSortIndex(taskId, status, neighbors);
  }

  private async findFreeSortIndex(
    taskId: string,
    status: TaskStatus,
    { previousTaskId, nextTaskId }: Neighbors,
  ): Promise<number | null> {
    const { session } = this;
    const previous = previousTaskId ? await findSortKey(session, status, previousTaskId) : null;
    const next = !previous && nextTaskId ? await findSortKey(session, status, nextTaskId) : null;
    const lower = next ? await findPreviousSortKey(session, status, next, taskId) : previous;
    const upper = next ?? (await findNextSortKey(session, status, previous, taskId));
    return getSortIndexBetween(lower?.sortIndex ?? null, upper?.sortIndex ?? null);
  }
}
