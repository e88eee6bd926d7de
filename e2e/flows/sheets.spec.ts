import { expect, test } from '../fixtures';
import { sendShare } from '../harness/sendShare';

const PAGE = { text: 'Read before April\nhttps://example.com/guides/tax', title: 'Tax guide' };

test('a tall sheet scrolls its focused field above the footer', async ({ app, page }) => {
  await app.open({ board: 'sample', size: 'small' });
  await sendShare(app, PAGE);
  await page.getByRole('button', { name: 'New tag' }).tap();
  const input = page.getByLabel('Tag name');
  await expect(input).toBeFocused();

  // Chromium has no keyboard, so a shorter window takes the same space from the sheet.
  await page.setViewportSize({ width: 320, height: 340 });

  await expect(async () => {
    const inputBox = await input.boundingBox();
    const buttonBox = await page.getByRole('button', { name: 'Save task' }).boundingBox();
    expect(buttonBox!.y + buttonBox!.height).toBeLessThanOrEqual(340);
    expect(inputBox!.y).toBeGreaterThan(0);
    expect(inputBox!.y + inputBox!.height).toBeLessThanOrEqual(buttonBox!.y);
  }).toPass({ timeout: 15_000 });
});

test('under Reduce Motion dragging down an edited sheet asks and keeps the edit', async ({
  app,
  page,
  touch,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await sendShare(app, PAGE);
  // A tap waits until the sheet has faded in and receives touches.
  await page.getByLabel('Title').tap();
  await page.getByLabel('Title').fill('File the return');

  await touch.press(page.getByTestId('sheet-handle'));
  await touch.moveTo({ x: 195, y: 800 });
  await touch.release();
  await page.getByRole('button', { name: 'Keep editing' }).tap();

  // The dismissed sheet fades out while it is presented again.
  await expect(page.getByRole('button', { name: 'Save task' })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Save task' })).toBeInViewport();
  await expect(page.getByLabel('Title')).toHaveValue('File the return');
});
