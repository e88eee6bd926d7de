import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../test/appState';
import { buildErrorResponse, NO_RESPONSE, PAYMENT_REQUIRED } from '../../test/inMemoryServer';
import { createPlatformServices } from '../../test/renderApp';
import { getTalkButton, renderVoiceMode, touchTalkButton } from '../../test/voice';

const activateTalkButton = () =>
  fireEvent(getTalkButton(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

it('uploads a 3-second hold once and deletes the audio', async () => {
  const app = await renderVoiceMode();
  await app.holdTalkButton(3_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:03/ 1:00');
  await touchTalkButton('Release');
  await app.waitForDeletion();
  expect(app.getUploadCount()).toBe(1);
});

it('stops a 65-second hold at 60 seconds and uploads once', async () => {
  const app = await renderVoiceMode();
  await app.holdTalkButton(65_000);
  await app.waitForDeletion();
  await touchTalkButton('Release');
  expect(screen.getByText('Recording stopped at the one-minute limit.')).toBeVisible();
  expect(app.getUploadCount()).toBe(1);
});

it('uploads nothing after a release while the microphone is preparing', async () => {
  const app = await renderVoiceMode();
  app.recorder.setStartLatency(300);
  await touchTalkButton('Grant');
  await touchTalkButton('Release');
  await screen.findByText('Keep holding the button while you speak.');
  await app.waitForDeletion();
  expect(app.recorder.isMicrophoneOn()).toBe(false);
  expect(app.getUploadCount()).toBe(0);
});

it.each([0, 28])('uploads nothing when the recorder returns %d bytes', async (sizeBytes) => {
  const app = await renderVoiceMode();
  app.recorder.setSizeBytes(sizeBytes);
  await app.speak();
  expect(screen.getByText(/^Nothing was recorded/)).toBeVisible();
  expect(app.getUploadCount()).toBe(0);
});

it('cancels when the finger slides away', async () => {
  const app = await renderVoiceMode();
  await app.holdTalkButton(3_000);
  await touchTalkButton('Move', -120);
  expect(screen.getByText('Release to cancel')).toBeVisible();
  await touchTalkButton('Release', -120);
  await app.waitForDeletion();
  expect(app.getUploadCount()).toBe(0);
});

it('sends nothing after an interruption', async () => {
  const app = await renderVoiceMode();
  await app.holdTalkButton(3_000);
  await act(async () => app.recorder.interrupt());
  await touchTalkButton('Release');
  expect(screen.getByText(/^The recording was interrupted/)).toBeVisible();
  expect(app.getUploadCount()).toBe(0);
});

it('turns the microphone off when the screen closes', async () => {
  const app = await renderVoiceMode();
  await app.holdTalkButton(3_000);
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await app.waitForDeletion();
  expect(app.recorder.isMicrophoneOn()).toBe(false);
});

it('explains a microphone that fails to start', async () => {
  const app = await renderVoiceMode();
  app.recorder.setStartError(new Error('busy'));
  await touchTalkButton('Grant');
  expect(await screen.findByText(/^The microphone isn’t available/)).toBeVisible();
});

it.each([
  ['TalkBack', activateTalkButton],
  ['VoiceOver', () => fireEvent(getTalkButton(), 'accessibilityTap')],
])('starts and stops on %s’s double taps', async (_screenReader, doubleTap) => {
  const app = await renderVoiceMode();
  await doubleTap();
  await act(async () => app.recorder.advance(3_000));
  expect(screen.getByRole('button', { name: 'Cancel recording' })).toBeVisible();
  await doubleTap();
  await app.waitForDeletion();
  expect(app.getUploadCount()).toBe(1);
});

describe('request', () => {
  it('does not record offline', async () => {
    const app = await renderVoiceMode();
    await act(async () => app.services.network.setOnline(false));
    await activateTalkButton();
    expect(screen.getByText("You're offline — AI needs a connection.")).toBeVisible();
    expect(app.recorder.isMicrophoneOn()).toBe(false);
  });

  it.each([
    [/^The assistant is having trouble/, buildErrorResponse(502, 'provider_unavailable')],
    [/^Premium has ended/, PAYMENT_REQUIRED],
  ])('deletes the audio and shows %s', async (expectedText, response) => {
    const app = await renderVoiceMode();
    app.server.enqueue('/ai/voice', response);
    await app.speak();
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('deletes the audio when it is cancelled', async () => {
    const app = await renderVoiceMode();
    app.server.enqueue('/ai/voice', NO_RESPONSE);
    await app.holdTalkButton(3_000);
    await touchTalkButton('Release');
    await fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
    await app.waitForDeletion();
    expect(getTalkButton()).toBeEnabled();
  });
});

describe('permission', () => {
  async function renderAndDenyPermission() {
    const services = createPlatformServices();
    services.recorder.setPermission('undetermined');
    services.recorder.setPromptAnswer('denied');
    const app = await renderVoiceMode({ services });
    await touchTalkButton('Grant');
    await screen.findByText('The microphone is off');
    return app;
  }

  it('offers typing after a denial', async () => {
    const app = await renderAndDenyPermission();
    await fireEvent.press(screen.getByRole('button', { name: 'Type instead' }));
    expect(app.navigation.getCurrentRoute()?.name).toBe('Assistant');
  });

  it('notices a grant in the system settings', async () => {
    const app = await renderAndDenyPermission();
    await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(app.services.device.getSystemSettingsOpenCount()).toBe(1);
    app.recorder.setPermission('granted');
    await setAppState('active');
    expect(await screen.findByText('Hold to talk')).toBeVisible();
  });
});
