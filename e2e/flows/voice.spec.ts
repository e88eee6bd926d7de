import { VOICE_PHRASES } from '../../dev/sampleInputs';
import { expect, test } from '../fixtures';
import { openVoiceMode, speakPhrase, startSpeaking } from '../harness/voiceDriver';

test.beforeEach(async ({ app, page }) => {
  await app.open({ board: 'sample', isPremium: true });
  await openVoiceMode(page);
});

test('a spoken task reaches the board once confirmed', async ({ app, page, touch }) => {
  await speakPhrase({ app, page, touch }, VOICE_PHRASES['Two tasks']);
  await page.getByRole('button', { name: 'Add task: Pick up the prescription' }).tap();
  await page.getByRole('button', { name: 'Dismiss: Pay the rent' }).tap();
  await expect(page.getByRole('button', { name: /^Added/ })).toContainText('Tomorrow, 12:00 PM');

  const todoTasks = await app.dev.evaluate((dev) => dev.store.getState().board.columns.todo);
  expect(todoTasks.filter(({ source }) => source === 'voice')).toMatchObject([
    { title: 'Pick up the prescription' },
  ]);
});

test('a spoken change is matched on the device', async ({ app, page, touch }) => {
  await speakPhrase({ app, page, touch }, VOICE_PHRASES['Mark done']);
  await page.getByRole('button', { name: 'Update task: Send the monthly invoice' }).tap();
  await expect(page.getByRole('button', { name: /^Updated/ })).toBeVisible();

  const doneTasks = await app.dev.evaluate((dev) => dev.store.getState().board.columns.done);
  expect(doneTasks[0]?.title).toBe('Send the monthly invoice');
});

test('a question about the workload is followed by an analysis', async ({ app, page, touch }) => {
  await speakPhrase({ app, page, touch }, VOICE_PHRASES.Workload);
  await expect
    .poll(() => app.dev.evaluate((dev) => dev.store.getState().assistant.history[0]))
    .toMatchObject({ mode: 'analyze', prompt: VOICE_PHRASES.Workload, status: 'succeeded' });
});

test('silence is answered as silence', async ({ app, page, touch }) => {
  await speakPhrase({ app, page, touch }, VOICE_PHRASES.Silence);
  await expect(page.getByText('I heard nothing. Try again.')).toBeVisible();
});

test('sliding away cancels the recording', async ({ app, page, touch }) => {
  await startSpeaking({ app, page, touch }, VOICE_PHRASES['Two tasks']);
  await touch.moveTo({ x: 60, y: 500 });
  await expect(page.getByText('Release to cancel')).toBeVisible();
  await touch.release();
  await expect(page.getByText('Hold to talk', { exact: true })).toBeVisible();
  expect(await app.dev.evaluate((dev) => dev.recorder.getFileCount())).toBe(0);
  expect(await app.dev.evaluate((dev) => dev.store.getState().assistant.history)).toEqual([]);
});

test('"Type instead" focuses the prompt box', async ({ page }) => {
  await page.getByRole('button', { name: 'Type instead' }).tap();
  await expect(page.getByRole('textbox', { name: 'Request' })).toBeFocused();
});

test('the toast of one card leaves the next card uncovered', async ({ app, page, touch }) => {
  await speakPhrase({ app, page, touch }, VOICE_PHRASES['Two tasks']);
  await speakPhrase({ app, page, touch }, VOICE_PHRASES['Mark done']);
  await speakPhrase({ app, page, touch }, VOICE_PHRASES.Reschedule);
  await page.getByRole('button', { name: 'Update task: Send the monthly invoice' }).tap();

  const nextButton = page.getByRole('button', { name: /^Update task: Call the dentist/ });
  const toastBox = (await page.getByTestId('toast').boundingBox())!;
  const buttonBox = (await nextButton.boundingBox())!;
  expect(buttonBox.y + buttonBox.height).toBeLessThanOrEqual(toastBox.y);
});
