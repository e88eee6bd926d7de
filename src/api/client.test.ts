import axios, { AxiosError } from 'axios';

import {
  buildProposedTask,
  buildTaskProposal,
  buildWorkloadReport,
} from '../../test/cannedResponses';
import { createFakeNetwork } from '../../test/fakeNetwork';
import { createFakeSecureStorage } from '../../test/fakeSecureStorage';
import {
  buildErrorResponse,
  createInMemoryServer,
  DROPPED_CONNECTION,
  INVALID_JSON,
  NO_RESPONSE,
  PAYMENT_REQUIRED,
} from '../../test/inMemoryServer';
import { createApiClient } from './client';

const CLOCK = { tz: 'Europe/Berlin', now: '2027-01-11T09:00:00.000Z' };
const BODY = { ...CLOCK, mode: 'create', prompt: 'call the dentist' } as const;
const NOT_AUTHENTICATED = buildErrorResponse(401, 'not_authenticated');

function setUpClient() {
  const server = createInMemoryServer();
  const services = {
    config: server.config,
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
  };
  const getPaths = () => server.requests.map(({ path }) => path);
  return { server, services, getPaths, api: createApiClient(services) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('failures', () => {
  it.each([
    ['paymentRequired', PAYMENT_REQUIRED],
    ['rateLimited', buildErrorResponse(429, 'rate_limited')],
    ['quotaExceeded', buildErrorResponse(429, 'quota_exceeded')],
    ['refused', buildErrorResponse(422, 'model_refused')],
    ['invalidResponse', buildErrorResponse(422, 'invalid_model_output')],
    ['invalidResponse', INVALID_JSON],
    ['invalidResponse', { body: buildTaskProposal({ tasks: [buildProposedTask({ title: '' })] }) }],
    ['invalidRequest', buildErrorResponse(400, 'invalid_request')],
    ['tooLarge', buildErrorResponse(413, 'payload_too_large')],
    ['serverError', buildErrorResponse(502, 'provider_unavailable')],
    ['serverError', { status: 503, body: '<html>Service Unavailable</html>' }],
    ['timeout', buildErrorResponse(504, 'provider_timeout')],
    ['unreachable', DROPPED_CONNECTION],
  ])('returns %s (case %#)', async (failure, response) => {
    const { server, api } = setUpClient();
    server.enqueue('/ai/run', response);
    expect(await api.proposeTasks(BODY)).toEqual({ ok: false, failure });
  });

  it.each([
    [29_999, { ok: true }],
    [30_001, { ok: false, failure: 'timeout' }],
  ])('with a delay of %d ms returns %j', async (delayMs, expected) => {
    const { server, api } = setUpClient();
    server.enqueue('/ai/run', { delayMs });
    const result = api.proposeTasks(BODY);
    await jest.advanceTimersByTimeAsync(31_000);
    expect(await result).toMatchObject(expected);
  });

  it('returns timeout for a network error at the deadline, as Android reports one', async () => {
    const { api } = setUpClient();
    jest.spyOn(axios, 'post').mockImplementationOnce(async () => {
      jest.advanceTimersByTime(30_000);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    expect(await api.proposeTasks(BODY)).toEqual({ ok: false, failure: 'timeout' });
  });

  it('sends nothing while offline', async () => {
    const { server, services, api } = setUpClient();
    services.network.setOnline(false);
    expect(await api.proposeTasks(BODY)).toEqual({ ok: false, failure: 'offline' });
    expect(server.requests).toEqual([]);
  });

  it('sends nothing without a server address', async () => {
    const { server, services } = setUpClient();
    const api = createApiClient({ ...services, config: { ...server.config, apiBaseUrl: null } });
    expect(await api.proposeTasks(BODY)).toEqual({ ok: false, failure: 'notConfigured' });
    expect(server.requests).toEqual([]);
  });

  it.each(['/auth/register', '/ai/run'])('returns cancelled on abort during %s', async (path) => {
    const { server, api } = setUpClient();
    const controller = new AbortController();
    server.enqueue(path, NO_RESPONSE);
    const result = api.proposeTasks(BODY, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    expect(await result).toEqual({ ok: false, failure: 'cancelled' });
  });

  it('rejects a report that refers to a task that was not sent', async () => {
    const { server, api } = setUpClient();
    const insights = [{ text: 'Start here.', taskIndexes: [0] }];
    server.enqueue('/ai/run', { body: buildWorkloadReport({ insights }) });
    const result = await api.analyzeWorkload({ ...CLOCK, prompt: '', openTasks: [] });
    expect(result).toEqual({ ok: false, failure: 'invalidResponse' });
  });
});

describe('authentication', () => {
  it('registers once for concurrent requests', async () => {
    const { api, getPaths } = setUpClient();
    await Promise.all([api.proposeTasks(BODY), api.proposeTasks(BODY)]);
    expect(getPaths()).toEqual(['/auth/register', '/ai/run', '/ai/run']);
  });

  it('refreshes an expired access token and repeats the request', async () => {
    const { server, api, getPaths } = setUpClient();
    server.enqueue('/ai/run', NOT_AUTHENTICATED);
    expect(await api.proposeTasks(BODY)).toMatchObject({ ok: true });
    expect(getPaths()).toEqual(['/auth/register', '/ai/run', '/auth/refresh', '/ai/run']);
    expect(server.requests.at(-1)?.headers.Authorization).toBe('Bearer access-3');
  });

  it('registers with the same install id when the refresh token is rejected', async () => {
    const { server, services, api } = setUpClient();
    await api.proposeTasks(BODY);
    server.enqueue('/auth/refresh', NOT_AUTHENTICATED);
    expect(await createApiClient(services).proposeTasks(BODY)).toMatchObject({ ok: true });
    const installId = services.secureStorage.items.get('installId');
    expect(server.getRequests('/auth/register').map(({ body }) => body)).toEqual([
      { installId },
      { installId },
    ]);
  });

  it('stops after a second 401', async () => {
    const { server, api } = setUpClient();
    server.enqueue('/ai/run', NOT_AUTHENTICATED, NOT_AUTHENTICATED);
    expect(await api.proposeTasks(BODY)).toEqual({ ok: false, failure: 'serverError' });
    expect(server.getRequests('/ai/run')).toHaveLength(2);
  });

  it('sends a crash report without a token', async () => {
    const { server, api } = setUpClient();
    await api.proposeTasks(BODY);
    const report = {
      errorType: 'Error',
      frames: [],
      appVersion: '1',
      osName: 'ios',
      osVersion: '26',
    };
    expect(await api.sendCrashReport(report)).toMatchObject({ ok: true });
    expect(server.getRequests('/crash-reports')[0]?.headers).not.toHaveProperty('Authorization');
  });
});

describe('progress', () => {
  async function startPendingRequest() {
    const { server, api } = setUpClient();
    const onProgress = jest.fn();
    server.enqueue('/ai/run', { delayMs: 5_000 });
    void api.proposeTasks(BODY, { onProgress });
    await jest.advanceTimersByTimeAsync(100);
    return { server, onProgress };
  }

  it('authenticates in a message, not in the URL', async () => {
    const { server } = await startPendingRequest();
    expect(server.sockets).toMatchObject([
      {
        url: 'wss://lanewise.test/ai/progress',
        sentMessages: [{ type: 'authenticate', token: 'access-1' }],
      },
    ]);
  });

  it("reports only its own request's events", async () => {
    const { server, onProgress } = await startPendingRequest();
    server.sendProgress({ stage: 'writing', taskCount: 9 }, 'another-request');
    server.sockets[0]?.onmessage?.({ data: 'not JSON' });
    server.sendProgress({ stage: 'writing', taskCount: 2 });
    expect(onProgress.mock.calls).toEqual([[{ stage: 'writing', taskCount: 2 }]]);
  });

  it('closes the socket when the response arrives', async () => {
    const { server } = await startPendingRequest();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(server.sockets[0]?.isClosed).toBe(true);
  });
});
