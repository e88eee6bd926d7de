import { act, fireEvent, screen } from '@testing-library/react-native';

import { findAiRequests } from '@/db/repositories/aiRequests';
import { runQuery } from '@/store/thunks/query';

import { connectServer } from '../premium';
import { createPlatformServices, renderApp } from '../renderApp';
import { renderPremiumApp, sendPrompt } from '../renderPremiumApp';

it('acceptance 8: a free user sees the paywall and no request is sent', async () => {
  const services = createPlatformServices();
  const server = connectServer(services);
  await renderApp({ services });

  await fireEvent.press(screen.getByRole('tab', { name: 'Assistant' }));

  expect(await screen.findByRole('button', { name: 'Start 3-day free trial' })).toBeEnabled();
  expect(screen.queryByLabelText('Request')).toBeNull();
  expect(server.requests).toEqual([]);
  expect(server.sockets).toEqual([]);
});

it('acceptance 10: a prompt sent offline shows the message and creates no AIRequest', async () => {
  const app = await renderPremiumApp();
  await act(async () => app.services.network.setOnline(false));

  await sendPrompt('call the dentist tomorrow at 5pm');

  expect(await screen.findByText("You're offline — AI needs a connection.")).toBeVisible();
  expect(await app.dispatch(runQuery(findAiRequests))).toEqual([]);
  expect(app.server.getRequests('/ai/run')).toEqual([]);
});
