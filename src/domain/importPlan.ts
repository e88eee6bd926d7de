import { type AiRequest, MAX_AI_REQUEST_COUNT } from './aiRequest';
import { breakDependencyCycles } from './dependencies';
import type { ExportFile, PortableSettings, UserData } from './exportFormat';
import { LabelResolver, type Labels } from './labels';
import type { Task, TaskChange } from './task';

/** What an import would do, for its preview. */
export interface ImportSummary {
  addedTaskCount: number;
  updatedTaskCount: number;
  /** The file's tasks that the board has in the same or a newer edit. */
  keptTaskCount: number;
  addedTagCount: number;
  addedCategoryCount: number;
  addedRequestCount: number;
  /** References to a missing tag, category or task, and dependencies that would close a cycle. */
  droppedLinkCount: number;
  restoresSettings: boolean;
  hasChanges: boolean;
}

export interface ImportPlan {
  createdLabels: Labels;
  taskChanges: TaskChange[];
  /** The merged history, newest first, or null when it stays as it is. */
  assistantHistory: AiRequest[] | null;
  settings: PortableSettings | null;
  summary: ImportSummary;
}

interface LabelMapping {
  createdLabels: Labels;
  /** Maps an id in the file to the id of the label with that normalized name. */
  tagIds: Map<string, string>;
  categoryIds: Map<string, string | null>;
}

/** A new label keeps the id that it has in the file, unless a stored label uses that id. */
function mapLabels(file: Labels, stored: Labels, createId: () => string): LabelMapping {
  const storedIds = new Set([...stored.tags, ...stored.categories].map(({ id }) => id));
  let fileId = '';
  const resolver = new LabelResolver(stored, () => (storedIds.has(fileId) ? createId() : fileId));

  const tagIds = new Map<string, string>();
  for (const { id, name, color } of file.tags) {
    fileId = id;
    tagIds.set(id, resolver.resolveTagId(name, color));
  }
  const categoryIds = new Map<string, string | null>();
  for (const { id, name } of file.categories) {
    fileId = id;
    categoryIds.set(id, resolver.resolveCategoryId(name));
  }
  return { createdLabels: resolver.createdLabels, tagIds, categoryIds };
}

function countUnknownLabels(task: Task, { tagIds, categoryIds }: LabelMapping): number {
  const hasUnknownCategory = task.categoryId !== null && !categoryIds.has(task.categoryId);
  return task.tagIds.filter((id) => !tagIds.has(id)).length + Number(hasUnknownCategory);
}

function applyLabelMapping(task: Task, { tagIds, categoryIds }: LabelMapping): Task {
  return {
    ...task,
    tagIds: [...new Set(task.tagIds.flatMap((id) => tagIds.get(id) ?? []))],
    categoryId: task.categoryId === null ? null : (categoryIds.get(task.categoryId) ?? null),
  };
}

function mergeTasks(
  fileTasks: readonly Task[],
  storedTasks: readonly Task[],
  labels: LabelMapping,
): { taskChanges: TaskChange[]; droppedLinkCount: number } {
  const storedById = new Map(storedTasks.map((task) => [task.id, task]));
  const newerTasks = fileTasks.filter(
    ({ id, updatedAt }) => updatedAt > (storedById.get(id)?.updatedAt ?? ''),
  );
  const newerIds = new Set(newerTasks.map(({ id }) => id));
  const keptTasks = storedTasks.filter(({ id }) => !newerIds.has(id));

  // The kept tasks are acyclic and come first, so only the file's edges can be dropped.
  const { tasks, droppedEdges } = breakDependencyCycles([...keptTasks, ...newerTasks]);
  return {
    taskChanges: tasks.slice(keptTasks.length).map((task) => ({
      before: storedById.get(task.id) ?? null,
      after: applyLabelMapping(task, labels),
    })),
    droppedLinkCount: newerTasks.reduce(
      (count, task) => count + countUnknownLabels(task, labels),
      droppedEdges.length,
    ),
  };
}

function mergeHistory(
  fileRequests: readonly AiRequest[],
  storedRequests: readonly AiRequest[],
): { requests: AiRequest[]; addedCount: number } {
  const storedIds = new Set(storedRequests.map(({ id }) => id));
  const isNew = ({ id }: AiRequest): boolean => !storedIds.has(id);
  const requests = [...storedRequests, ...fileRequests.filter(isNew)]
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
    .slice(0, MAX_AI_REQUEST_COUNT);
  return { requests, addedCount: requests.filter(isNew).length };
}

/** A file restores its settings onto an empty board only. A board in use keeps its own. */
function getRestoredSettings({ settings }: ExportFile, stored: UserData): PortableSettings | null {
  const isDifferent =
    settings.theme !== stored.settings.theme ||
    settings.remindersEnabled !== stored.settings.remindersEnabled;
  return stored.tasks.length === 0 && isDifferent ? settings : null;
}

/** Returns the writes that merge `file` into `stored`. A merge never deletes a task or a label. */
export function planImport(file: ExportFile, stored: UserData, createId: () => string): ImportPlan {
  const labels = mapLabels(file, stored, createId);
  const { createdLabels } = labels;
  const { taskChanges, droppedLinkCount } = mergeTasks(file.tasks, stored.tasks, labels);
  const history = mergeHistory(file.assistantHistory, stored.assistantHistory);
  const settings = getRestoredSettings(file, stored);

  const addedTaskCount = taskChanges.filter(({ before }) => before === null).length;
  const changeCounts = {
    addedTaskCount,
    updatedTaskCount: taskChanges.length - addedTaskCount,
    addedTagCount: createdLabels.tags.length,
    addedCategoryCount: createdLabels.categories.length,
    addedRequestCount: history.addedCount,
  };
  return {
    createdLabels,
    taskChanges,
    assistantHistory: history.addedCount > 0 ? history.requests : null,
    settings,
    summary: {
      ...changeCounts,
      keptTaskCount: file.tasks.length - taskChanges.length,
      droppedLinkCount,
      restoresSettings: settings !== null,
      hasChanges: settings !== null || Object.values(changeCounts).some((count) => count > 0),
    },
  };
}
