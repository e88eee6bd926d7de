import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestOptions } from './createTestStore';
import { renderPremiumApp } from './renderPremiumApp';

export function getTalkButton() {
  return screen.getByRole('button', { name: /^(Talk|Stop and send)$/ });
}

/** Fires a responder event on the talk button, `offsetY` points from where the touch began. */
export function touchTalkButton(phase: 'Grant' | 'Move' | 'Release' | 'Terminate', offsetY = 0) {
  const nativeEvent = { pageX: 200, pageY: 700 + offsetY };
  return fireEvent(getTalkButton(), `responder${phase}`, { nativeEvent });
}

/** Launches the app for a subscriber and opens Voice Mode. */
export async function renderVoiceMode(options?: TestOptions) {
  const app = await renderPremiumApp(options);
  const { recorder } = app.services;
  await app.navigate('Voice');

  async function holdTalkButton(durationMs: number) {
    await touchTalkButton('Grant');
    await waitFor(() => expect(recorder.isMicrophoneOn()).toBe(true));
    await act(async () => recorder.advance(durationMs));
  }

  return {
    ...app,
    recorder,
    holdTalkButton,
    getUploadCount: () => app.server.getRequests('/ai/voice').length,
    waitForDeletion: () => waitFor(() => expect(recorder.getFileCount()).toBe(0)),
    /** Holds for 3 seconds, releases, and waits until the request has settled. */
    async speak() {
      await holdTalkButton(3_000);
      await touchTalkButton('Release');
      await waitFor(() => expect(recorder.getFileCount()).toBe(0));
    },
  };
}
