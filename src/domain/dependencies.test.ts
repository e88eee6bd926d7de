import * as fc from 'fast-check';

import { alignDueDates, breakDependencyCycles } from './dependencies';

interface TestTask {
  id: string;
  dependsOn: readonly string[];
}

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

const buildTasks = (graph: Record<string, string[]>) =>
  Object.entries(graph).map(([id, dependsOn]) => ({ id, dependsOn }));
const getDueAt = (day: number) => new Date(Date.UTC(2027, 0, day)).toISOString();

/** Up to eight tasks whose edges include repeats, self-references and unknown ids. */
const tasksArbitrary = fc
  .array(
    fc.record({
      dependsOn: fc.array(fc.nat(8).map(String), { maxLength: 4 }),
      dueAt: fc.option(fc.integer({ min: 1, max: 20 }).map(getDueAt)),
    }),
    { maxLength: 8 },
  )
  .map((tasks) => tasks.map((task, index) => ({ ...task, id: String(index) })));

/** The reference model: a recursive search of an acyclic graph. */
function dependsTransitively(tasks: TestTask[], fromId: string, toId: string): boolean {
  const dependsOn = tasks.find(({ id }) => id === fromId)?.dependsOn ?? [];
  return dependsOn.some((id) => id === toId || dependsTransitively(tasks, id, toId));
}

describe('breakDependencyCycles', () => {
  it('keeps an acyclic graph with shared and forward dependencies', () => {
    const tasks = buildTasks({ a: ['b', 'c'], b: ['d'], c: ['d'], d: [] });

    expect(breakDependencyCycles(tasks)).toEqual({ tasks, droppedEdges: [] });
  });

  it('drops the last edge of a cycle', () => {
    expect(breakDependencyCycles(buildTasks({ a: ['c'], b: ['a'], c: ['b'] }))).toEqual({
      tasks: buildTasks({ a: ['c'], b: ['a'], c: [] }),
      droppedEdges: [{ taskId: 'c', dependsOnId: 'b', reason: 'cycle' }],
    });
  });

  it('drops self-references, unknown ids and repeats', () => {
    expect(breakDependencyCycles(buildTasks({ a: ['a', 'x', 'b', 'b'], b: [] }))).toEqual({
      tasks: buildTasks({ a: ['b'], b: [] }),
      droppedEdges: [
        { taskId: 'a', dependsOnId: 'a', reason: 'self' },
        { taskId: 'a', dependsOnId: 'x', reason: 'unknown' },
      ],
    });
  });

  it.each([1, -1])('breaks a ring of 20,000 tasks with step %i', (step) => {
    const taskCount = 20_000;
    const ring = Array.from({ length: taskCount }, (_, index) => ({
      id: String(index),
      dependsOn: [String((index + step + taskCount) % taskCount)],
    }));

    expect(breakDependencyCycles(ring).droppedEdges).toMatchObject([{ taskId: '19999' }]);
  });

  it('keeps exactly the edges that close no cycle, in list order', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        const expected = tasks.map((task) => ({ ...task, dependsOn: [] as string[] }));
        tasks.forEach(({ id, dependsOn }, index) => {
          for (const targetId of new Set(dependsOn)) {
            const isOtherTask = targetId !== id && Number(targetId) < tasks.length;
            if (isOtherTask && !dependsTransitively(expected, targetId, id)) {
              expected[index]?.dependsOn.push(targetId);
            }
          }
        });

        expect(breakDependencyCycles(tasks).tasks).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('alignDueDates', () => {
  it('postpones a task through an undated dependency, which stays undated', () => {
    const tasks = [
      { id: 'c', dependsOn: ['b'], dueAt: getDueAt(2) },
      { id: 'b', dependsOn: ['a'], dueAt: null },
      { id: 'a', dependsOn: [], dueAt: getDueAt(5) },
    ];

    expect(alignDueDates(tasks).map(({ dueAt }) => dueAt)).toEqual([
      getDueAt(5),
      null,
      getDueAt(5),
    ]);
  });

  it('gives each dated task the latest due time among itself and its dependencies', () => {
    fc.assert(
      fc.property(tasksArbitrary, (cyclicTasks) => {
        const { tasks } = breakDependencyCycles(cyclicTasks);
        const expected = tasks.map((task) => {
          const dueTimes = tasks
            .filter(({ id }) => id === task.id || dependsTransitively(tasks, task.id, id))
            .flatMap(({ dueAt }) => dueAt ?? []);
          return { ...task, dueAt: task.dueAt && dueTimes.sort().at(-1) };
        });

        expect(alignDueDates(tasks)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
