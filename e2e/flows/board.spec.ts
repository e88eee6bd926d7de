import type { Page } from '@playwright/test';

import { buildBoard } from '../../dev/sampleData/boardBuilder';
import { getCard, getColumn, getColumnTitles, getScrollOffset } from '../boardPage';
import { expect, test } from '../fixtures';

const RIGHT_EDGE = { x: 380, y: 420 };
const BOTTOM_EDGE = { x: 170, y: 660 };

function createCards(count: number) {
  const outlines = Array.from({ length: count }, (_, index) => ({ title: `Card ${index + 1}` }));
  return buildBoard(outlines, [], new Date());
}

async function getCardTop(page: Page, title: string) {
  return Math.round((await getCard(page, 'todo', title).boundingBox())?.y ?? Number.NaN);
}

test('a created task that is dragged to Done is there after a restart', async ({
  app,
  page,
  touch,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Add task to In Progress' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write the report');
  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(getCard(page, 'in_progress', 'Write the report')).toBeInViewport({ ratio: 0.99 });

  await touch.drag(
    getCard(page, 'in_progress', 'Write the report'),
    page.getByTestId('drop-target-done'),
  );
  await expect(page.getByText('Moved to Done')).toBeVisible();
  await app.restart();

  await page.getByRole('tab', { name: 'Done, 1 task' }).tap();
  await expect(getCard(page, 'done', 'Write the report')).toBeInViewport();
});

test('neighbours make room, and the drop moves no card on screen', async ({ app, page, touch }) => {
  await app.open({ board: createCards(4) });
  const secondTop = await getCardTop(page, 'Card 2');
  const thirdTop = await getCardTop(page, 'Card 3');
  await touch.hold(getCard(page, 'todo', 'Card 1'));
  await touch.moveTo(getCard(page, 'todo', 'Card 3'));
  await expect.poll(() => getCardTop(page, 'Card 3')).toBe(secondTop);

  const observedTops = await getCard(page, 'todo', 'Card 3').evaluateHandle((card) => {
    const tops = new Set<number>();
    const recordTop = () => {
      tops.add(Math.round(card.getBoundingClientRect().top));
      requestAnimationFrame(recordTop);
    };
    recordTop();
    return tops;
  });
  await touch.release();
  await expect(page.getByTestId('dragged-card')).toBeHidden();

  expect(await getColumnTitles(app, 'todo')).toEqual(['Card 2', 'Card 3', 'Card 1', 'Card 4']);
  await expect.poll(() => getCardTop(page, 'Card 1')).toBe(thirdTop);
  expect(await observedTops.evaluate((tops) => [...tops])).toEqual([secondTop]);
});

test('a card held at the right edge turns the pages and lands in an empty column', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ board: createCards(3) });

  await touch.hold(getCard(page, 'todo', 'Card 1'));
  await touch.moveTo(RIGHT_EDGE);
  await expect(getColumn(page, 'done')).toBeInViewport({ ratio: 0.99 });
  await touch.release();

  await expect(getCard(page, 'done', 'Card 1')).toBeInViewport();
});

test('a card held at the bottom of 50 cards scrolls to the end and lands there', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ board: createCards(50) });

  await touch.hold(getCard(page, 'todo', 'Card 1'));
  await touch.moveTo(BOTTOM_EDGE);
  await expect
    .poll(
      () =>
        page
          .getByTestId('card-list-todo')
          .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop),
      { timeout: 60_000 },
    )
    .toBeLessThan(2);
  await touch.release();

  await expect.poll(async () => (await getColumnTitles(app, 'todo')).at(-1)).toBe('Card 1');
  await expect(getCard(page, 'todo', 'Card 1')).toBeInViewport();
});

test('a quick swipe on a card scrolls and writes nothing', async ({ app, page, touch }) => {
  await app.open({ board: createCards(20) });
  const getRevision = () => app.dev.evaluate((dev) => dev.store.getState().revision);
  const revision = await getRevision();

  await touch.swipe(getCard(page, 'todo', 'Card 5'), { y: -160 });
  await expect.poll(() => getScrollOffset(page.getByTestId('card-list-todo'))).toBeGreaterThan(30);
  await touch.swipe({ x: 280, y: 450 }, { x: -260 });
  await expect.poll(() => getScrollOffset(page.getByTestId('board-scroll'))).toBeGreaterThan(30);

  await expect(page.getByTestId('dragged-card')).toBeHidden();
  expect(await getRevision()).toBe(revision);
});

test('a long press released in place opens the menu and not Task Detail', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ board: createCards(2) });

  await touch.longPress(getCard(page, 'todo', 'Card 1'));

  await expect(page.getByRole('dialog', { name: 'Card 1' })).toBeVisible();
  await expect(page.getByTestId('dragged-card')).toBeHidden();
  expect(await app.dev.evaluate((dev) => dev.navigation.getCurrentRoute()?.name)).toBe('Board');
});

test('a tap opens Task Detail, also while the drag hint shows', async ({ app, page }) => {
  await app.open({ board: createCards(1) });
  await app.dev.evaluate((dev) =>
    dev.store.dispatch({ type: 'settings/setSettings', payload: { hasSeenDragHint: false } }),
  );
  await expect(page.getByRole('button', { name: 'Got it' })).toBeVisible();

  await getCard(page, 'todo', 'Card 1').tap();

  await expect
    .poll(() => app.dev.evaluate((dev) => dev.navigation.getCurrentRoute()?.name))
    .toBe('TaskDetail');
});

test('the drag hint covers no card on a small screen', async ({ app, page }) => {
  await app.open({ board: createCards(3), size: 'small' });
  await app.dev.evaluate((dev) =>
    dev.store.dispatch({ type: 'settings/setSettings', payload: { hasSeenDragHint: false } }),
  );

  const hintBox = (await page.getByText(/^Hold a card/).boundingBox())!;
  const cardBox = (await getCard(page, 'todo', 'Card 3').boundingBox())!;
  expect(hintBox.y).toBeGreaterThan(cardBox.y + cardBox.height);
});

test('a cancelled touch returns the card and writes nothing', async ({ app, page, touch }) => {
  await app.open({ board: createCards(3) });
  await touch.hold(getCard(page, 'todo', 'Card 1'));
  await touch.moveTo(page.getByTestId('drop-target-done'));

  await touch.cancel();

  await expect(page.getByTestId('dragged-card')).toBeHidden();
  expect(await getColumnTitles(app, 'todo')).toEqual(['Card 1', 'Card 2', 'Card 3']);
});

test('on a tablet a card is dragged straight into another column', async ({ app, page, touch }) => {
  await app.open({ board: createCards(2), size: 'tablet' });

  await touch.drag(getCard(page, 'todo', 'Card 1'), getColumn(page, 'blocked'));

  await expect(getCard(page, 'blocked', 'Card 1')).toBeInViewport();
});

test('cards close the gap after a delete and reopen it after Undo', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ board: createCards(3) });
  const firstTop = await getCardTop(page, 'Card 1');
  const secondTop = await getCardTop(page, 'Card 2');
  await touch.longPress(getCard(page, 'todo', 'Card 1'));

  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect.poll(() => getCardTop(page, 'Card 2')).toBe(firstTop);

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(() => getCardTop(page, 'Card 2')).toBe(secondTop);
  await expect.poll(() => getCardTop(page, 'Card 1')).toBe(firstTop);
});

test('a card that scrolls back into view does not replay its entrance', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ board: createCards(40) });
  await touch.longPress(getCard(page, 'todo', 'Card 1'));
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await expect(getCard(page, 'todo', 'Card 1')).toHaveCount(2);
  const list = page.getByTestId('card-list-todo');
  await list.evaluate((element) => (element.scrollTop = 2000));
  await expect(getCard(page, 'todo', 'Card 1')).toHaveCount(0);

  // Reanimated plays an entrance as a CSS animation on the view inside the cell.
  const entrances = await list.evaluateHandle((element) => {
    const cardTexts: string[] = [];
    element.addEventListener('animationstart', (event) => {
      if (!(event.target as Element).matches('[data-testid="card-cell"]')) {
        cardTexts.push((event.target as Element).textContent);
      }
    });
    element.scrollTop = 0;
    return cardTexts;
  });
  await expect(getCard(page, 'todo', 'Card 1')).toHaveCount(2);
  await expect(getCard(page, 'todo', 'Card 1').last()).toBeInViewport();
  expect(await entrances.jsonValue()).toEqual([]);

  await touch.longPress(getCard(page, 'todo', 'Card 2'));
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await expect.poll(() => entrances.jsonValue()).toContainEqual(expect.stringContaining('Card 2'));
});

test('under Reduce Motion a lifted card neither tilts nor grows', async ({ app, page, touch }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ board: createCards(2) });
  const restingBox = await getCard(page, 'todo', 'Card 1').boundingBox();

  await touch.hold(getCard(page, 'todo', 'Card 1'));
  await touch.moveTo(getCard(page, 'todo', 'Card 2'));
  const liftedBox = await page.getByTestId('dragged-card').boundingBox();
  await touch.release();

  expect(liftedBox?.height).toBeCloseTo(restingBox?.height ?? 0, 0);
  await expect.poll(() => getColumnTitles(app, 'todo')).toEqual(['Card 2', 'Card 1']);
});

test('tapping the Board tab again scrolls the column to its top', async ({ app, page }) => {
  await app.open({ board: createCards(30) });
  await page.getByTestId('card-list-todo').evaluate((list) => (list.scrollTop = 900));
  await expect(getCard(page, 'todo', 'Card 14')).toBeInViewport();

  await page.getByRole('tab', { name: 'Board' }).tap();

  await expect.poll(() => getScrollOffset(page.getByTestId('card-list-todo'))).toBe(0);
});
