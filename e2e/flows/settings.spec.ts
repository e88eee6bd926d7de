import { expect, test } from '../fixtures';
import { getButton } from '../taskScreens';

const LIGHT_BACKGROUND = 'rgb(248, 249, 250)';
const DARK_BACKGROUND = 'rgb(18, 18, 18)';
/** Longer than a sheet's animation, and than the fling in which Chromium ignores a tap. */
const SETTLE_MS = 800;

test.beforeEach(async ({ app, page }) => {
  await app.open({
    board: { tasks: [], categories: [], tags: [{ id: 'work', name: 'work', color: '#00AEEF' }] },
  });
  await page.getByRole('tab', { name: 'Settings' }).tap();
});

test('the theme follows a system change', async ({ page }) => {
  await expect(page.getByTestId('theme-root')).toHaveCSS('background-color', LIGHT_BACKGROUND);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByTestId('theme-root')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('a chosen theme fades in and survives a restart', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByTestId('theme-fade')).toHaveCSS('opacity', '0');

  await app.restart();

  await expect(page.getByTestId('theme-root')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('tapping the Settings tab again scrolls to the top', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', { name: 'Dark' })).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
});

test.describe('gestures', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Tags').tap();
    await expect(getButton(page, 'work')).toBeVisible();
  });

  test('a short swipe reveals the delete button', async ({ page, touch }) => {
    await touch.swipe(getButton(page, 'work'), { x: -120 });
    await page.waitForTimeout(SETTLE_MS);

    await getButton(page, 'Delete work').tap();

    await expect(page.getByText('No tags yet')).toBeVisible();
  });

  test('a full swipe deletes, and Undo restores', async ({ page, touch }) => {
    const box = (await getButton(page, 'work').boundingBox())!;
    await touch.swipe({ x: box.x + box.width - 8, y: box.y + box.height / 2 }, { x: -350 });
    await expect(page.getByText('No tags yet')).toBeVisible();
    await page.waitForTimeout(SETTLE_MS);

    await getButton(page, 'Undo').tap();

    await expect(getButton(page, 'work')).toBeVisible();
  });

  test('a swipe dismisses a toast before its timeout', async ({ page, touch }) => {
    await getButton(page, 'work').tap();
    await getButton(page, 'Delete tag').tap();
    await expect(page.getByTestId('toast')).toBeVisible();
    await page.waitForTimeout(SETTLE_MS);

    await touch.swipe(page.getByTestId('toast'), { x: 180 });

    await expect(page.getByTestId('toast')).toBeHidden({ timeout: 3000 });
  });

  test('dragging a sheet down closes it', async ({ page, touch }) => {
    await getButton(page, 'work').tap();
    await page.waitForTimeout(SETTLE_MS);

    await touch.swipe(page.getByTestId('sheet-handle'), { y: 280 });

    await expect(page.getByTestId('sheet-handle')).toBeHidden();
  });

  test('dragging a sheet with changes asks first and keeps the text', async ({ page, touch }) => {
    await getButton(page, 'work').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('office');
    await page.waitForTimeout(SETTLE_MS);

    await touch.swipe(page.getByTestId('sheet-handle'), { y: 280 });
    await page.waitForTimeout(SETTLE_MS);
    await getButton(page, 'Keep editing').tap();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('office');
    await expect(getButton(page, 'Save')).toBeInViewport();
  });
});
