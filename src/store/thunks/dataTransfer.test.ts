import { findAiRequests, insertAiRequest } from '@/db/repositories/aiRequests';
import { MAX_IMPORT_BYTES } from '@/domain/importFile';

import {
  buildTestSubtasks,
  buildTestTag,
  buildTestTask,
  getTimestampInDays,
} from '../../../test/builders';
import { createTestStore, type TestOptions } from '../../../test/createTestStore';
import { exportText, getUserData, importText } from '../../../test/dataTransfer';
import { editExport, EXPORT_V1 } from '../../../test/exportFixture';
import { previewImport } from './dataTransfer';
import { runQuery } from './query';
import { updateSettings } from './settings';
import { deleteAllData } from './userData';

const LATER = '2026-06-01T09:00:00.000Z';

const exportBoard = async (data: TestOptions) => exportText(await createTestStore(data));
const buildTasks = (count: number, fields = {}) =>
  Array.from({ length: count }, () => buildTestTask(fields));

describe('export', () => {
  it('holds no entitlement, token, install id or crash-report consent', async () => {
    const app = await createTestStore({ tasks: [buildTestTask()] });
    await app.dispatch(updateSettings({ crashReportsEnabled: true }));

    const { format, version, exportedAt, tasks, ...rest } = JSON.parse(await exportText(app));

    expect({ format, version }).toEqual({ format: 'lanewise', version: 1 });
    expect(rest).toEqual({
      settings: { theme: 'system', remindersEnabled: true },
      tags: [],
      categories: [],
      assistantHistory: [],
    });
  });
});

describe('restore', () => {
  it('equals the original after deleting all data and importing twice', async () => {
    const app = await createTestStore({
      tags: [buildTestTag('work'), buildTestTag('unused')],
      categories: [{ id: 'finance', name: 'Finance' }],
      tasks: [
        buildTestTask({ id: 'publish', dependsOn: ['draft'], dueAt: getTimestampInDays(3) }),
        buildTestTask({
          id: 'draft',
          tagIds: ['work'],
          categoryId: 'finance',
          subtasks: buildTestSubtasks('draft', ['Outline', 'Write'], 1),
        }),
      ],
    });
    await app.dispatch(updateSettings({ theme: 'dark' }));
    const original = await getUserData(app);
    const text = await exportText(app);
    await app.dispatch(deleteAllData());

    await importText(app, text);
    const secondSummary = await importText(app, text);

    expect(await getUserData(app)).toEqual(original);
    expect(secondSummary).toMatchObject({ hasChanges: false, keptTaskCount: 2 });
    expect(app.getColumnTitles('todo')).toEqual(['publish', 'draft']);
    expect(app.store.getState().settings.theme).toBe('dark');
    expect(app.services.scheduler.getListed()).toHaveLength(2);
    expect(app.services.files.getTemporaryFileCount()).toBe(0);
  });

  it('imports 1,000 tasks with long notes, and changes nothing for half of that file', async () => {
    const text = await exportBoard({ tasks: buildTasks(1_000, { notes: 'é'.repeat(10_000) }) });
    const app = await createTestStore();

    await expect(importText(app, text.slice(0, text.length / 2))).rejects.toMatchObject({
      failure: 'damaged',
    });
    expect(await app.getStoredTasks()).toEqual([]);

    await importText(app, text);
    expect(await app.getStoredTasks()).toHaveLength(1_000);
  });

  it('reports progress, and links a dependency across batches', async () => {
    const first = buildTestTask({ dependsOn: ['last'] });
    const tasks = [first, ...buildTasks(998), buildTestTask({ id: 'last' })];
    const app = await createTestStore();
    const onProgress = jest.fn();

    await importText(app, await exportBoard({ tasks }), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
    expect((await app.getStoredTasks())[0]).toEqual(first);
  });

  it('stores nothing when a later batch fails', async () => {
    const text = await exportBoard({ tags: [buildTestTag('work')], tasks: buildTasks(600) });
    const app = await createTestStore({ tasks: [buildTestTask()] });
    const original = await getUserData(app);
    const driver = await app.services.openDatabase();
    await driver.exec(`CREATE TRIGGER fail BEFORE INSERT ON tasks
      WHEN (SELECT count(*) FROM tasks) > 550 BEGIN SELECT RAISE(ABORT, 'injected'); END`);

    await expect(importText(app, text)).rejects.toThrow('INSERT INTO tasks');

    expect(await getUserData(app)).toEqual(original);
  });

  it('refuses a file past the size limit without reading it', async () => {
    const { dispatch } = await createTestStore();
    const [readText, cleanup] = [jest.fn(), jest.fn()];
    const file = { name: 'large.json', sizeBytes: MAX_IMPORT_BYTES + 1, readText, cleanup };

    await expect(dispatch(previewImport(file))).rejects.toMatchObject({ failure: 'tooLarge' });

    expect(readText).not.toHaveBeenCalled();
    expect(cleanup).toHaveBeenCalled();
  });

  it('never grants Premium or turns crash reports on', async () => {
    const app = await createTestStore();
    const text = editExport((file) => {
      file.settings.crashReportsEnabled = true;
      file.entitlement = { status: 'active', plan: 'yearly', periodEndsAt: getTimestampInDays(99) };
    });

    await importText(app, text);

    const driver = await app.services.openDatabase();
    expect(await driver.all('SELECT * FROM entitlement', [])).toEqual([]);
    expect((await getUserData(app)).settings.crashReportsEnabled).toBe(false);
    expect(app.store.getState().settings.crashReportsEnabled).toBe(false);
  });
});

describe('merge', () => {
  async function mergeBoards(stored: TestOptions, file: TestOptions) {
    const app = await createTestStore(stored);
    const summary = await importText(app, await exportBoard(file));
    return { summary, ...(await getUserData(app)) };
  }
  const buildEdit = (subtaskTitle: string, fields = {}) =>
    buildTestTask({ id: 'a', subtasks: buildTestSubtasks('a', [subtaskTitle]), ...fields });

  it('takes a newer edit from the file, with its subtasks', async () => {
    const newer = buildEdit('From the file', { updatedAt: LATER });

    const { tasks, summary } = await mergeBoards({ tasks: [buildEdit('Old')] }, { tasks: [newer] });

    expect(tasks).toEqual([newer]);
    expect(summary).toMatchObject({ addedTaskCount: 0, updatedTaskCount: 1 });
  });

  it('keeps a newer edit on the board, and tasks that the file lacks', async () => {
    const storedTasks = [buildEdit('On the board', { updatedAt: LATER }), buildTestTask()];

    const { tasks } = await mergeBoards({ tasks: storedTasks }, { tasks: [buildEdit('Old')] });

    expect(tasks).toEqual(storedTasks);
  });

  it('matches tags and categories by normalized name', async () => {
    const stored = { tags: [buildTestTag('Études')], categories: [{ id: 'c1', name: 'Home' }] };

    const { tasks, tags, categories } = await mergeBoards(stored, {
      tags: [{ id: 't2', name: 'e\u0301tudes', color: '#2ECC71' }],
      categories: [{ id: 'c2', name: 'HOME' }],
      tasks: [buildTestTask({ tagIds: ['t2'], categoryId: 'c2' })],
    });

    expect({ tags, categories }).toEqual(stored);
    expect(tasks[0]).toMatchObject({ tagIds: ['Études'], categoryId: 'c1' });
  });

  it('gives a new id to a tag whose id belongs to another name', async () => {
    const { tasks, tags } = await mergeBoards(
      { tags: [{ ...buildTestTag('work'), name: 'office' }] },
      { tags: [buildTestTag('work')], tasks: [buildTestTask({ tagIds: ['work'] })] },
    );

    expect(tags.map(({ name }) => name)).toEqual(['office', 'work']);
    expect(tasks[0].tagIds).toEqual([tags[1].id]);
  });

  it('drops the dependency from the file when the merge would close a cycle', async () => {
    const { tasks, summary } = await mergeBoards(
      { tasks: [buildTestTask({ id: 'a' }), buildTestTask({ id: 'b', dependsOn: ['a'] })] },
      {
        tasks: [
          buildTestTask({ id: 'a', dependsOn: ['b'], updatedAt: LATER }),
          buildTestTask({ id: 'b' }),
        ],
      },
    );

    expect(Object.fromEntries(tasks.map((task) => [task.id, task.dependsOn]))).toEqual({
      a: [],
      b: ['a'],
    });
    expect(summary.droppedLinkCount).toBe(1);
  });

  it('drops and counts references to a missing tag, category or task', async () => {
    const app = await createTestStore();
    const text = editExport((file) => {
      file.tasks = [{ ...file.tasks[0], tagIds: ['x'], categoryId: 'y', dependsOn: ['z'] }];
    });

    expect((await importText(app, text)).droppedLinkCount).toBe(3);
    expect(await app.getStoredTasks()).toMatchObject([
      { tagIds: [], categoryId: null, dependsOn: [] },
    ]);
  });

  it('keeps the settings of a board that has tasks', async () => {
    const app = await createTestStore({ tasks: [buildTestTask()] });

    await importText(app, EXPORT_V1);

    expect((await getUserData(app)).settings.theme).toBe('system');
  });

  it('merges the assistant history, newest first', async () => {
    const app = await createTestStore();
    const [request] = JSON.parse(EXPORT_V1).assistantHistory;
    const newerRequest = { ...request, id: 'newer', createdAt: '2027-02-01T09:00:00.000Z' };
    await app.dispatch(runQuery((session) => insertAiRequest(session, newerRequest)));

    await importText(app, EXPORT_V1);

    expect(await app.dispatch(runQuery(findAiRequests))).toEqual([newerRequest, request]);
    expect(app.store.getState().assistant.history).toEqual([newerRequest, request]);
  });
});
