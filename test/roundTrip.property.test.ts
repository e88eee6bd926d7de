import * as fc from 'fast-check';

import { TAG_COLORS } from '@/domain/tag';
import { PRIORITIES, REPEAT_FREQUENCIES, TASK_SOURCES, TASK_STATUSES } from '@/domain/task';
import { normalizeName } from '@/domain/text';

import { createTestStore } from './createTestStore';
import { exportText, getUserData, importText } from './dataTransfer';

const PARAMETERS = { seed: 20270110, numRuns: 60 };
const TASK_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'"\\\n\r\t\'%\uFEFF\uFFFD'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 5,
});
const name = text.map((value) => value.trim()).filter((value) => value !== '');
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const sortIndex = fc.integer({ min: -(2 ** 40), max: 2 ** 40 });

function createLabelArbitrary(prefix: string) {
  return fc
    .uniqueArray(name, { selector: normalizeName, maxLength: 3 })
    .map((names) => names.map((value, index) => ({ id: `${prefix}${index}`, name: value })));
}

function createTaskArbitrary(
  id: string,
  laterIds: string[],
  tagIds: string[],
  categoryIds: string[],
) {
  const subtask = fc.record({ id: fc.uuid(), title: name, done: fc.boolean(), sortIndex });
  return fc
    .record({
      title: name,
      description: text,
      notes: text,
      status: fc.constantFrom(...TASK_STATUSES),
      priority: fc.constantFrom(...PRIORITIES),
      dueAt: fc.option(timestamp),
      tagIds: fc.shuffledSubarray(tagIds),
      categoryId: fc.constantFrom(null, ...categoryIds),
      sortIndex,
      createdAt: timestamp,
      updatedAt: timestamp,
      completedAt: timestamp,
      source: fc.constantFrom(...TASK_SOURCES),
      phase: fc.option(text),
      dependsOn: fc.shuffledSubarray(laterIds),
      subtasks: fc.uniqueArray(subtask, { selector: (item) => item.id, maxLength: 3 }),
      repeatFrequency: fc.constantFrom(null, ...REPEAT_FREQUENCIES),
      repeatAnchorAt: timestamp,
      hasSuccessor: fc.boolean(),
      snoozedUntil: fc.option(timestamp),
    })
    .map((task) => ({
      ...task,
      id,
      completedAt: task.status === 'done' ? task.completedAt : null,
      repeatFrequency: task.dueAt === null ? null : task.repeatFrequency,
      repeatAnchorAt: task.dueAt && task.repeatFrequency ? task.repeatAnchorAt : null,
      subtasks: task.subtasks.map((item) => ({ ...item, taskId: id })),
    }));
}

/** Boards share task and label ids, so that two of them conflict. Each is acyclic by itself. */
const board = fc
  .tuple(
    fc.shuffledSubarray(TASK_IDS),
    createLabelArbitrary('tag'),
    createLabelArbitrary('category'),
  )
  .chain(([taskIds, tags, categories]) => {
    const [tagIds, categoryIds] = [tags, categories].map((labels) => labels.map(({ id }) => id));
    const tasks = taskIds.map((id, index) =>
      createTaskArbitrary(id, taskIds.slice(index + 1), tagIds, categoryIds),
    );
    return fc.tuple(...tasks).map((builtTasks) => ({
      tasks: builtTasks,
      tags: tags.map((tag, index) => ({ ...tag, color: TAG_COLORS[index] })),
      categories,
    }));
  });

it('restores any board exactly', async () => {
  await fc.assert(
    fc.asyncProperty(board, async (data) => {
      const [source, target] = [await createTestStore(data), await createTestStore()];

      await importText(target, await exportText(source));

      expect(await getUserData(target)).toEqual(await getUserData(source));
    }),
    PARAMETERS,
  );
});

it('changes nothing when a file is merged into any board a second time', async () => {
  await fc.assert(
    fc.asyncProperty(board, board, async (fileData, storedData) => {
      const json = await exportText(await createTestStore(fileData));
      const target = await createTestStore(storedData);
      await importText(target, json);
      const expected = await getUserData(target);

      const { hasChanges } = await importText(target, json);

      expect(hasChanges).toBe(false);
      expect(await getUserData(target)).toEqual(expected);
    }),
    PARAMETERS,
  );
});
