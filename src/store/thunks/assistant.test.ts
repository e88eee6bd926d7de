import { findAiRequests } from '@/db/repositories/aiRequests';

import { createTestServices } from '../../../test/createTestServices';
import { createTestStore } from '../../../test/createTestStore';
import { buildErrorResponse, INVALID_JSON } from '../../../test/inMemoryServer';
import { connectPremiumServer } from '../../../test/premium';
import { loadHistory, requestTaskProposal, requestVoiceResult } from './assistant';
import { runQuery } from './query';
import { deleteAllData } from './userData';

async function setUpStore() {
  const services = createTestServices();
  const server = await connectPremiumServer(services);
  const { store, dispatch } = await createTestStore({ services });
  return {
    services,
    server,
    store,
    dispatch,
    sendPrompt: (prompt = 'call the dentist') => dispatch(requestTaskProposal('create', prompt)),
    getHistory: () => dispatch(runQuery(findAiRequests)),
  };
}

it('sends only the mode, the prompt, the time zone and the time', async () => {
  const { services, server, sendPrompt } = await setUpStore();
  services.device.updateSettings({ timeZone: 'Asia/Tokyo' });
  await sendPrompt();
  expect(server.getRequests('/ai/run').map(({ body }) => body)).toEqual([
    { mode: 'create', prompt: 'call the dentist', tz: 'Asia/Tokyo', now: expect.any(String) },
  ]);
});

it('recovers from one invalid response, as one history entry', async () => {
  const { server, sendPrompt, getHistory } = await setUpStore();
  server.enqueue('/ai/run', INVALID_JSON);
  expect(await sendPrompt()).toMatchObject({ ok: true });
  expect(await getHistory()).toMatchObject([{ status: 'succeeded', errorMessage: null }]);
});

it('fails after the second invalid response', async () => {
  const { server, sendPrompt, getHistory } = await setUpStore();
  server.enqueue('/ai/run', INVALID_JSON, buildErrorResponse(422, 'invalid_model_output'));
  await sendPrompt();
  expect(server.getRequests('/ai/run')).toHaveLength(2);
  expect(await getHistory()).toMatchObject([
    { status: 'failed', errorMessage: "The assistant's answer couldn't be read." },
  ]);
});

it.each([
  buildErrorResponse(502, 'provider_unavailable'),
  buildErrorResponse(504, 'provider_timeout'),
  buildErrorResponse(422, 'model_refused'),
])('marks the request failed without repeating it after $body.error.code', async (response) => {
  const { server, sendPrompt, getHistory } = await setUpStore();
  server.enqueue('/ai/run', response);
  await sendPrompt();
  expect(server.getRequests('/ai/run')).toHaveLength(1);
  expect(await getHistory()).toMatchObject([
    { status: 'failed', errorMessage: expect.any(String) },
  ]);
});

it('keeps the newest 50 requests', async () => {
  const { sendPrompt, getHistory } = await setUpStore();
  for (let number = 1; number <= 52; number++) await sendPrompt(`request ${number}`);
  const prompts = (await getHistory()).map(({ prompt }) => prompt);
  expect([prompts.length, prompts[0], prompts.at(-1)]).toEqual([50, 'request 52', 'request 3']);
});

it("records a voice request's transcript", async () => {
  const { dispatch, getHistory } = await setUpStore();
  await dispatch(requestVoiceResult(new Blob(['audio'])));
  expect(await getHistory()).toMatchObject([
    { mode: 'voice', prompt: 'Remind me to call the dentist.' },
  ]);
});

describe('while a request is pending', () => {
  async function startPendingRequest() {
    const context = await setUpStore();
    const response = Promise.withResolvers<void>();
    context.server.enqueue('/ai/run', { waitFor: response.promise });
    const request = context.sendPrompt();
    while (context.server.getRequests('/ai/run').length === 0) await new Promise(setImmediate);
    const finishRequest = () => {
      response.resolve();
      return request;
    };
    return { ...context, finishRequest };
  }

  it('a relaunch marks it failed', async () => {
    const { services, finishRequest } = await startPendingRequest();
    const relaunched = await createTestStore({ services });
    await relaunched.dispatch(loadHistory());
    expect(relaunched.store.getState().assistant.history).toMatchObject([
      { status: 'failed', errorMessage: 'Lanewise was closed before the assistant answered.' },
    ]);
    await finishRequest();
  });

  it('deleting all data removes it for good', async () => {
    const { store, dispatch, finishRequest, getHistory } = await startPendingRequest();
    await dispatch(deleteAllData());
    await finishRequest();
    expect(await getHistory()).toEqual([]);
    expect(store.getState().assistant.history).toEqual([]);
  });
});
