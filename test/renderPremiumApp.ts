import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestOptions } from './createTestStore';
import { connectPremiumServer } from './premium';
import { createPlatformServices, renderApp } from './renderApp';

/** Launches the app for a subscriber, against an in-memory server, and opens the Assistant tab. */
export async function renderPremiumApp({
  services = createPlatformServices(),
  ...data
}: TestOptions = {}) {
  const server = await connectPremiumServer(services);
  const app = await renderApp({ services, ...data });
  await waitFor(() => expect(services.billing.finishedReceipts).not.toEqual([]));
  await app.navigate('Tabs', { screen: 'Assistant' });
  return { ...app, server };
}

/** Types `prompt` on the Assistant tab and presses Send. */
export async function sendPrompt(prompt: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Request'), prompt);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}
