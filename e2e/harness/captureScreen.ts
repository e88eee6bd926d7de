import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { MOTION, SIZES } from '@/constants/theme';

import { findControlProblems } from './findControlProblems';
import { SCREENSHOT_DIRECTORY } from './paths';

/** Longer than the cross-fade between themes. */
const TRANSITION_MS = 3 * MOTION.fadeMs;
/** Bounds the wait on a screen that never stops moving, such as one with a spinner. */
const MAX_RETAKE_COUNT = 4;

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.waitForTimeout(TRANSITION_MS);
  let image = await page.screenshot();
  for (let retakeCount = 0; retakeCount < MAX_RETAKE_COUNT; retakeCount++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Writes `<name>-light.png` and `<name>-dark.png`, then checks every visible control. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const startsDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorSchemes = startsDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await takeStableScreenshot(page));
  }
  const problems = await page.evaluate(findControlProblems, SIZES.touchTarget);
  await page.emulateMedia({ colorScheme: colorSchemes[0] });
  expect.soft(problems, `controls on ${name}`).toEqual([]);
}
