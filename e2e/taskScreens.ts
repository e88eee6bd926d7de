import type { Page } from '@playwright/test';

import { createId } from '../dev/sampleData/boardBuilder';
import type { AppDriver } from './harness/appDriver';

/** Indexes of tasks on the sample board. */
export const SAMPLE_TASKS = { invoice: 0, problemSet: 1, pricingPage: 3, hallway: 8, report: 6 };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTaskDetail(app: AppDriver, taskIndex: number) {
  return app.dev.evaluate(
    (dev, taskId) => dev.navigation.navigate('TaskDetail', { taskId }),
    createId('task', taskIndex),
  );
}

export function getTodoTasks(app: AppDriver) {
  return app.dev.evaluate((dev) => dev.store.getState().board.columns.todo);
}

export async function sendRequest(page: Page, mode: string, prompt: string) {
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  await page.getByRole('radio', { name: mode }).tap();
  await getTextbox(page, 'Request').fill(prompt);
  await getButton(page, 'Send').tap();
}
