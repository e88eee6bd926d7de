import type { Locator, Page } from '@playwright/test';

import type { TaskStatus } from '@/domain/task';

import type { AppDriver } from './harness/appDriver';

export function getColumn(page: Page, status: TaskStatus): Locator {
  return page.getByTestId(`column-${status}`);
}

export function getCard(page: Page, status: TaskStatus, title: string): Locator {
  return getColumn(page, status).getByRole('button', { name: title, exact: true });
}

/** Reads Redux, so it includes the cards that the list has not mounted. */
export function getColumnTitles(app: AppDriver, status: TaskStatus): Promise<string[]> {
  return app.dev.evaluate(
    (dev, columnStatus) =>
      dev.store.getState().board.columns[columnStatus].map(({ title }) => title),
    status,
  );
}

export function getScrollOffset(scrollView: Locator): Promise<number> {
  return scrollView.evaluate((element) => element.scrollLeft + element.scrollTop);
}
