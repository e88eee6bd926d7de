import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Taps `buttonName` and answers the file dialog with `text`. */
export async function importText(page: Page, text: string, buttonName = 'Import'): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName, exact: true }).tap(),
  ]);
  const name = 'lanewise-2027-01-05.json';
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Shows a toast that throws a `TypeError` with `message` when it renders. */
export async function crashApp(app: AppDriver, message: string): Promise<void> {
  await app.dev.evaluate((dev, errorMessage) => {
    dev.store.dispatch({
      type: 'toast/showToast',
      payload: {
        id: 'crash',
        tone: 'info',
        get message() {
          throw new TypeError(errorMessage);
        },
      },
    });
  }, message);
}
