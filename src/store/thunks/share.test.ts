import { findDuplicateTask } from '@/db/repositories/sharedItems';

import { buildTestTask } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { runQuery } from './query';
import { discardShare, editShare, receiveShare, restoreShares, saveShare } from './share';
import { deleteTask } from './tasks';
import { deleteAllData } from './userData';

const URL = 'https://example.com/a';

const getQueue = (app) => app.store.getState().share.queue;

async function sendShare(app, share) {
  await app.dispatch(receiveShare(app.services.shareReceiver.emitShare(share)));
  return getQueue(app).at(-1);
}

async function restartStore({ services }) {
  const app = await createTestStore({ services });
  await app.dispatch(restoreShares());
  return app;
}

const findDuplicate = (app, share, url?) =>
  app.dispatch(runQuery((session) => findDuplicateTask(session, share, url)));

async function failInserts(app, tableName) {
  const driver = await app.services.openDatabase();
  await driver.exec(
    `CREATE TRIGGER fail BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );
}

describe('the queue', () => {
  it('keeps its order and its edits across a restart', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'First' });
    await sendShare(app, { text: 'Second' });
    await app.dispatch(editShare(id, { title: 'Edited', priority: 'high' }));

    expect(getQueue(await restartStore(app)).map(({ draft }) => draft)).toMatchObject([
      { title: 'Edited', priority: 'high' },
      { title: 'Second' },
    ]);
  });

  it('acknowledges a stored share', async () => {
    const app = await createTestStore();
    await sendShare(app, { text: 'First' });

    expect(app.services.shareReceiver.getPendingShares()).toEqual([]);
  });

  it('ignores the replay of a share that is still waiting', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: URL, isFromLaunch: true });
    await app.dispatch(editShare(id, { title: 'Edited' }));

    const restartedApp = await restartStore(app);
    await sendShare(restartedApp, { text: URL, isFromLaunch: true });

    expect(getQueue(restartedApp)).toMatchObject([{ draft: { title: 'Edited' } }]);
  });

  it('does not restore a share that was discarded during an edit', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'First' });
    await Promise.all([
      app.dispatch(editShare(id, { title: 'Edited' })),
      app.dispatch(discardShare(id)),
    ]);

    expect(getQueue(await restartStore(app))).toEqual([]);
  });

  it('keeps a share that cannot be stored in memory', async () => {
    const app = await createTestStore();
    await failInserts(app, 'shared_items');

    await expect(sendShare(app, { text: 'First' })).rejects.toThrow();
    expect(getQueue(app)).toHaveLength(1);
  });

  it('is emptied by Delete all data', async () => {
    const app = await createTestStore();
    await sendShare(app, { text: 'First' });
    await app.dispatch(deleteAllData());

    expect([getQueue(app), getQueue(await restartStore(app))]).toEqual([[], []]);
  });
});

describe('saveShare', () => {
  it('creates the tasks once when it is dispatched twice', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'Shop\n- milk\n- eggs' });
    await app.dispatch(editShare(id, { listMode: 'tasks' }));

    await Promise.all([app.dispatch(saveShare(id)), app.dispatch(saveShare(id))]);

    expect(app.getColumnTitles('todo')).toEqual(['milk', 'eggs']);
  });

  it('does not restore a share that was edited during its save', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'First' });
    await Promise.all([
      app.dispatch(saveShare(id)),
      app.dispatch(editShare(id, { title: 'Late' })),
    ]);

    expect(getQueue(await restartStore(app))).toEqual([]);
  });

  it('leaves the share stored when the task cannot be inserted', async () => {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'First' });
    await failInserts(app, 'tasks');

    await expect(app.dispatch(saveShare(id))).rejects.toThrow();
    expect(getQueue(await restartStore(app))).toHaveLength(1);
  });
});

describe('findDuplicateTask', () => {
  async function saveAndReplay() {
    const app = await createTestStore();
    const { id } = await sendShare(app, { text: 'Call Sam', isFromLaunch: true });
    await app.dispatch(editShare(id, { title: 'Renamed' }));
    await app.dispatch(saveShare(id));
    const restartedApp = await restartStore(app);
    const replay = await sendShare(restartedApp, { text: 'Call Sam', isFromLaunch: true });
    return { app: restartedApp, replay, taskId: id };
  }

  it('recognizes the replay of saved text whose task was renamed', async () => {
    const { app, replay } = await saveAndReplay();

    expect(await findDuplicate(app, replay)).toMatchObject({
      reason: 'sameShare',
      task: { title: 'Renamed' },
    });
  });

  it('forgets a saved share when its task is deleted', async () => {
    const { app, replay, taskId } = await saveAndReplay();
    await app.dispatch(deleteTask(taskId));

    expect(await findDuplicate(app, replay)).toBeNull();
  });

  it.each([
    [
      'a tracking variant in the notes',
      { notes: `See http://www.example.com/a/?utm_source=x.` },
      true,
    ],
    ['the description of a done task', { description: URL, status: 'done' }, true],
    ['another page of the site', { notes: `${URL}b` }, false],
  ])('compares the link with %s', async (_name, fields, isDuplicate) => {
    const app = await createTestStore({ tasks: [buildTestTask(fields)] });
    const share = await sendShare(app, { text: URL });

    expect((await findDuplicate(app, share, URL)) !== null).toBe(isDuplicate);
  });
});
