import { expect, test } from '../fixtures';
import { sendShare } from '../harness/sendShare';

const PAGE = { text: 'https://example.com/guides/tax', title: 'Tax guide' };

test('acceptance 11: saves a shared page and opens it from the toast', async ({ app, page }) => {
  await app.open();
  await sendShare(app, PAGE);
  await expect(page.getByLabel('Title')).toHaveValue('Tax guide');

  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'View' }).tap();

  await expect(page.getByRole('link', { name: /example.com\/guides\/tax/ })).toBeVisible();
  const tasks = await app.dev.evaluate((dev) => dev.store.getState().board.columns.todo);
  expect(tasks).toMatchObject([{ title: 'Tax guide', notes: PAGE.text, source: 'share' }]);
});

test('restores the queue and an edit after a restart', async ({ app, page }) => {
  await app.open();
  await sendShare(app, PAGE);
  await page.getByLabel('Title').press('Home');
  await page.keyboard.type('Read ');
  await sendShare(app, { text: 'Call Sam' });
  await expect(page.getByText('1 more waiting')).toBeVisible();
  await app.dev.evaluate((dev) =>
    dev.store.dispatch((_dispatch, _getState, { database }) =>
      database.runExclusive(async () => {}),
    ),
  );

  await app.restart();

  await expect(page.getByLabel('Title')).toHaveValue('Read Tax guide');
  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(page.getByLabel('Title').last()).toHaveValue('Call Sam');
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('adds two tasks in a row from the composer', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Quick add' }).tap();
  const input = page.getByLabel('New task');
  await expect(input).toBeFocused();

  for (const text of ['Book venue fri 3pm #work !high', 'Buy 2 sun hats']) {
    await page.keyboard.type(text);
    await page.getByRole('button', { name: 'Add task', exact: true }).tap();
    await expect(input).toHaveValue('');
    await expect(input).toBeFocused();
  }
  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByRole('button', { name: 'Book venue' })).toContainText('High');
  await expect(page.getByRole('button', { name: /^Buy 2 sun hats/ })).toBeVisible();
});

test('searches from the board and keeps the query after opening a result', async ({
  app,
  page,
}) => {
  await app.open({ board: 'sample' });
  await page.getByRole('button', { name: /^Search/ }).tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('DENTIST');

  await page
    .getByTestId('search-results')
    .getByRole('button', { name: /^Call the dentist/ })
    .tap();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('searchbox')).toHaveValue('DENTIST');
});
