import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { ROOT_DIRECTORY } from './paths';

export function readFixture(): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'test/fixtures/export-v1.json'), 'utf8');
}

/** Returns the version 1 export after `edit` has changed its parsed content. */
export function editFixture(edit: (file: ReturnType<typeof JSON.parse>) => unknown): string {
  const file = JSON.parse(readFixture());
  edit(file);
  return JSON.stringify(file);
}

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
