import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import type { Touch } from './touch';

export interface VoiceFixtures {
  app: AppDriver;
  page: Page;
  touch: Touch;
}

export async function openVoiceMode(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  await page.getByRole('button', { name: 'Voice Mode' }).tap();
}

/** Holds the talk button until a second of `phrase` is recorded, and keeps the finger down. */
export async function startSpeaking({ app, page, touch }: VoiceFixtures, phrase: string) {
  await app.dev.evaluate((dev, text) => void (dev.recorder.phrase = text), phrase);
  const talkButton = page.getByRole('button', { name: 'Talk' });
  await expect(talkButton).toBeEnabled();
  await touch.press(talkButton);
  await expect(page.getByRole('timer')).toContainText(/0:0[1-9]/);
}

/** Says `phrase` and resolves once the request has settled and its audio is deleted. */
export async function speakPhrase(fixtures: VoiceFixtures, phrase: string): Promise<void> {
  await startSpeaking(fixtures, phrase);
  await fixtures.touch.release();
  await expect.poll(() => fixtures.app.dev.evaluate((dev) => dev.recorder.getFileCount())).toBe(0);
}
