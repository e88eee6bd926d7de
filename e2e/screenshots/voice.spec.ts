import { VOICE_PHRASES } from '../../dev/sampleInputs';
import { buildTestTask } from '../../test/builders';
import { expect, test } from '../fixtures';
import { openVoiceMode, speakPhrase, startSpeaking } from '../harness/voiceDriver';

for (const [name, options] of [
  ['voice', {}],
  ['voice-small', { size: 'small' }],
  ['voice-large-text', { fontScale: 2 }],
] as const) {
  test(name, async ({ app, page, touch }) => {
    await app.open({ ...options, isPremium: true });
    await openVoiceMode(page);
    await app.captureScreen(name);
    await speakPhrase({ app, page, touch }, VOICE_PHRASES['Two tasks']);
    await page.getByRole('button', { name: 'Add task: Pick up the prescription' }).tap();
    await startSpeaking({ app, page, touch }, VOICE_PHRASES.Reschedule);
    await app.captureScreen(`${name}-recording`);
  });
}

test('voice changes', async ({ app, page, touch }) => {
  const titles = ['Call the dentist', 'Pay the dentist', 'Send the invoice'];
  const tasks = titles.map((title) => buildTestTask({ title }));
  await app.open({ isPremium: true, board: { tasks, tags: [], categories: [] } });
  await openVoiceMode(page);
  await speakPhrase({ app, page, touch }, VOICE_PHRASES.Reschedule);
  await app.captureScreen('voice-choice');
  await page.getByRole('button', { name: 'Call the dentist' }).tap();
  await speakPhrase({ app, page, touch }, VOICE_PHRASES['Mark done']);
  await page.getByRole('button', { name: 'Update task: Send the invoice' }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await app.captureScreen('voice-changes');
});

test('voice unavailable', async ({ app, page }) => {
  await app.open({ isPremium: true });
  await openVoiceMode(page);
  await app.dev.evaluate((dev) => dev.network.setOnline(false));
  await app.captureScreen('voice-offline');
  await page.getByRole('button', { name: 'Close' }).tap();
  await app.dev.evaluate((dev) => dev.recorder.setPermission('denied'));
  await openVoiceMode(page);
  await app.captureScreen('voice-denied');
});
