import type { ShareInput } from '../../test/fakeShareReceiver';
import { expect, test } from '../fixtures';
import type { OpenOptions } from '../harness/appDriver';
import { sendShare } from '../harness/sendShare';

const PAGE = {
  text: 'https://example.com/guides/project-brief',
  title: 'How to write a project brief people actually read',
};
const LIST = {
  text: 'Weekend trip\n- Book the train\n- Find a dog sitter\n- [x] Ask for Friday off',
};
const SMALL: OpenOptions = { size: 'small', board: 'longest' };
const LARGE_TEXT: OpenOptions = { fontScale: 2 };

const SHARES: [name: string, share: ShareInput, options?: OpenOptions][] = [
  ['page', PAGE],
  ['selection', { ...PAGE, text: `“A brief that fits on one page gets read.”\n${PAGE.text}` }],
  [
    'too-long',
    { text: `Meeting transcript\n${'We went through the plan again. '.repeat(70_000)}` },
  ],
  ['with-files', { text: 'Receipt for the desk lamp', hasFiles: true }],
  ['empty', {}],
  ['files-only', { hasFiles: true }],
  [
    'small',
    { ...LIST, title: `${PAGE.title}, `.repeat(4), text: `${LIST.text}\n${PAGE.text}` },
    SMALL,
  ],
  ['large-text', PAGE, LARGE_TEXT],
];

for (const [name, share, options] of SHARES) {
  test(`share ${name}`, async ({ app, page }) => {
    await app.open({ board: 'sample', ...options });
    await sendShare(app, share);
    await expect(page.getByRole('dialog')).toBeVisible();
    await app.captureScreen(`share-${name}`);
  });
}

test('share saved, duplicate, invalid and discarded', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await sendShare(app, PAGE);
  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(page.getByText('Added to To Do')).toBeVisible();
  await app.captureScreen('share-saved');

  await expect(page.getByText('Added to To Do')).toBeHidden();
  await sendShare(app, { ...PAGE, text: `${PAGE.text}?utm_source=newsletter` });
  await expect(page.getByRole('button', { name: 'Open task' })).toBeVisible();
  await app.captureScreen('share-duplicate');

  await page.getByLabel('Title').fill('');
  await page.getByRole('button', { name: 'Save anyway' }).tap();
  await app.captureScreen('share-invalid');

  await page.getByRole('button', { name: 'Close' }).tap();
  await app.captureScreen('share-discard');
});

test('share list with another waiting', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await sendShare(app, LIST);
  await sendShare(app, PAGE);
  await page.getByRole('radio', { name: 'Separate tasks' }).tap();
  await app.captureScreen('share-list');
  await page.getByRole('button', { name: 'Save 3 tasks' }).tap();
  await expect(page.getByLabel('Title').last()).toHaveValue(PAGE.title);
  await app.captureScreen('share-next');
});

test('quick add', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await page.getByRole('button', { name: 'Quick add' }).tap();
  const input = page.getByLabel('New task');
  const addButton = page.getByRole('button', { name: 'Add task', exact: true });
  await app.captureScreen('quick-add-empty');

  await input.fill('Book venue fri 3pm #');
  await app.captureScreen('quick-add-tags');

  await input.fill('Book venue fri 3pm #work !high');
  await app.captureScreen('quick-add');

  await addButton.tap();
  await page.getByRole('button', { name: /^Column/ }).tap();
  await app.captureScreen('quick-add-added');

  await input.fill('tomorrow');
  await addButton.tap();
  await app.captureScreen('quick-add-invalid');
});

test('search', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await page.getByRole('button', { name: /^Search/ }).tap();
  await app.captureScreen('search-empty');

  await page.getByRole('searchbox').fill('plan');
  await app.captureScreen('search');

  await page.getByRole('searchbox').fill('churn');
  await app.captureScreen('search-excerpt');

  await page.getByRole('searchbox').fill('zeppelin');
  await app.captureScreen('search-no-results');
});

for (const [name, options] of Object.entries({ small: SMALL, 'large-text': LARGE_TEXT })) {
  test(`quick add and search, ${name}`, async ({ app, page }) => {
    await app.open({ board: 'sample', ...options });
    await page.getByRole('button', { name: 'Quick add' }).tap();
    await page
      .getByLabel('New task')
      .fill('Send the signed lease to the agency by friday 3pm #home #paperwork !high');
    await app.captureScreen(`quick-add-${name}`);

    await page.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: /^Search/ }).tap();
    await page.getByRole('searchbox').fill('the');
    await app.captureScreen(`search-${name}`);
  });
}

test('failed save and failed search', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await sendShare(app, PAGE);
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.dev.evaluate((dev) =>
    dev.store.dispatch((_dispatch, _getState, { database }) =>
      database.write((session) => session.run('DROP TABLE task_search')),
    ),
  );
  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await app.captureScreen('share-failed');

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: /^Search/ }).tap();
  await page.getByRole('searchbox').fill('plan');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreen('search-failed');
});
