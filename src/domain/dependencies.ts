interface DependentTask {
  id: string;
  dependsOn: readonly string[];
}

export interface DroppedEdge {
  taskId: string;
  dependsOnId: string;
  reason: 'cycle' | 'self' | 'unknown';
}

/** Maps a task id to the ids of the tasks that depend on it directly. */
type DependentIndex = Map<string, string[]>;

function createDependentIndex(tasks: readonly DependentTask[]): DependentIndex {
  return new Map(tasks.map(({ id }) => [id, []]));
}

/** Returns `taskId` and the id of every task that depends on it, directly or not. */
function collectDependentIds(dependentIndex: DependentIndex, taskId: string): Set<string> {
  const ids = new Set([taskId]);
  // Iterating a Set also visits the values that are added meanwhile.
  for (const id of ids) dependentIndex.get(id)?.forEach((dependentId) => ids.add(dependentId));
  return ids;
}

/**
 * Returns `tasks` with an acyclic `dependsOn`. Edges are taken in list order, and one that would
 * close a cycle is dropped, so each cycle loses its last edge. Self-references and unknown ids are
 * dropped too, and a repeated edge is kept once.
 */
export function breakDependencyCycles<Item extends DependentTask>(
  tasks: readonly Item[],
): { tasks: Item[]; droppedEdges: DroppedEdge[] } {
  const dependentIndex = createDependentIndex(tasks);
  const visitedIds = new Set<string>();
  const droppedEdges: DroppedEdge[] = [];

  const acyclicTasks = tasks.map((task) => {
    // Only an edge to an earlier task can close a cycle: later tasks have no edges yet.
    const canCloseCycle = task.dependsOn.some((id) => visitedIds.has(id));
    const dependentIds = canCloseCycle ? collectDependentIds(dependentIndex, task.id) : null;
    const findDropReason = (dependsOnId: string): DroppedEdge['reason'] | null => {
      if (dependsOnId === task.id) return 'self';
      if (!dependentIndex.has(dependsOnId)) return 'unknown';
      return dependentIds?.has(dependsOnId) ? 'cycle' : null;
    };

    const dependsOn: string[] = [];
    for (const dependsOnId of new Set(task.dependsOn)) {
      const reason = findDropReason(dependsOnId);
      if (reason) {
        droppedEdges.push({ taskId: task.id, dependsOnId, reason });
      } else {
        dependsOn.push(dependsOnId);
        dependentIndex.get(dependsOnId)?.push(task.id);
      }
    }
    visitedIds.add(task.id);
    return { ...task, dependsOn };
  });

  return { tasks: acyclicTasks, droppedEdges };
}

/** Returns acyclic `tasks` in an order that has each after all those it depends on. */
function sortTopologically<Item extends DependentTask>(tasks: readonly Item[]): Item[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const pendingCounts = new Map(tasks.map(({ id, dependsOn }) => [id, dependsOn.length]));
  const dependentIndex = createDependentIndex(tasks);
  for (const { id, dependsOn } of tasks) {
    dependsOn.forEach((dependsOnId) => dependentIndex.get(dependsOnId)?.push(id));
  }

  const sortedTasks = tasks.filter(({ dependsOn }) => dependsOn.length === 0);
  for (const { id } of sortedTasks) {
    for (const dependentId of dependentIndex.get(id) ?? []) {
      const pendingCount = (pendingCounts.get(dependentId) ?? 0) - 1;
      const dependent = tasksById.get(dependentId);
      pendingCounts.set(dependentId, pendingCount);
      if (dependent && pendingCount === 0) sortedTasks.push(dependent);
    }
  }
  return sortedTasks;
}

/**
 * Postpones each task that is due before one it depends on, directly or not, to that task's due
 * time. An undated task stays undated. `tasks` must come from `breakDependencyCycles`.
 */
export function alignDueDates<Item extends DependentTask & { dueAt: string | null }>(
  tasks: readonly Item[],
): Item[] {
  // The latest `dueAt` of each task and its dependencies. The empty string sorts before any date.
  const latestDueTimes = new Map<string, string>();
  for (const { id, dueAt, dependsOn } of sortTopologically(tasks)) {
    const latestDueAt = dependsOn
      .map((dependsOnId) => latestDueTimes.get(dependsOnId) ?? '')
      .reduce((latest, other) => (other > latest ? other : latest), dueAt ?? '');
    latestDueTimes.set(id, latestDueAt);
  }

  return tasks.map((task) => {
    const dueAt = latestDueTimes.get(task.id);
    return task.dueAt === null || task.dueAt === dueAt ? task : { ...task, dueAt };
  });
}
