import axios, {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ServerSchemas } from '@/api/responseSchemas';
import type { RequestProgress } from '@/domain/aiRequest';
import type { AppConfig } from '@/services/config';

import { buildTaskProposal, buildVoiceResult, buildWorkloadReport } from './cannedResponses';

const API_BASE_URL = 'https://lanewise.test';

export interface CannedResponse {
  /** Defaults to 200. Status 0 is a dropped connection. */
  status?: number;
  /** A string is sent as it is; anything else as JSON. Defaults to the path's usual answer. */
  body?: unknown;
  /** The response waits for this many milliseconds. The client's timeout still applies. */
  delayMs?: number;
  /** The response waits until this promise resolves. */
  waitFor?: Promise<unknown>;
}

interface RecordedRequest {
  path: string;
  headers: Record<string, unknown>;
  /** The parsed JSON, or the FormData of an upload. */
  body: Record<string, unknown>;
}

export function buildErrorResponse(status: number, code: ServerSchemas['ErrorCode']) {
  return { status, body: { error: { code, message: code } } } satisfies CannedResponse;
}

export const INVALID_JSON: CannedResponse = { body: '{"tasks": [' };
export const PAYMENT_REQUIRED = buildErrorResponse(402, 'payment_required');
export const DROPPED_CONNECTION: CannedResponse = { status: 0 };
export const NO_RESPONSE: CannedResponse = { waitFor: new Promise(() => {}) };

function verifyStandInReceipt(receipt: string): ServerSchemas['Entitlement'] {
  const { plan, isTrial, expiresAt } = JSON.parse(receipt.slice('dev:'.length));
  const paidStatus = isTrial ? 'trial' : 'active';
  return {
    status: new Date(expiresAt) > new Date() ? paidStatus : 'expired',
    plan,
    trialEndsAt: isTrial ? expiresAt : null,
    periodEndsAt: expiresAt,
    hasUsedTrial: isTrial,
  };
}

function getDefaultBody({ path, body }: RecordedRequest, requestCount: number): unknown {
  switch (path) {
    case '/auth/register':
    case '/auth/refresh':
      return { access: `access-${requestCount}`, refresh: `refresh-${requestCount}` };
    case '/entitlement/verify':
      return verifyStandInReceipt(String(body.receipt));
    case '/ai/run':
      return body.mode === 'analyze' ? buildWorkloadReport() : buildTaskProposal();
    case '/ai/voice':
      return buildVoiceResult();
    default:
      return '';
  }
}

/** Settles as a network adapter does: with the response, on timeout or on abort. */
function waitForResponse(config: InternalAxiosRequestConfig, canned: CannedResponse) {
  const timers: ReturnType<typeof setTimeout>[] = [];
  return new Promise((resolve, reject) => {
    const timeoutError = new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    timers.push(setTimeout(() => reject(timeoutError), config.timeout));
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (canned.delayMs) timers.push(setTimeout(resolve, canned.delayMs));
    else void Promise.resolve(canned.waitFor).then(resolve);
  }).finally(() => timers.forEach(clearTimeout));
}

class InMemorySocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }
}

/**
 * Replaces the network with an in-memory Lanewise server, until the next call.
 * Pass its `config` to the services. Unless a response is enqueued, every request succeeds.
 */
export function createInMemoryServer() {
  const requests: RecordedRequest[] = [];
  const sockets: InMemorySocket[] = [];
  const queues = new Map<string, CannedResponse[]>();

  axios.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request: RecordedRequest = {
      path: String(config.url).replace(API_BASE_URL, ''),
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const canned = queues.get(request.path)?.shift() ?? {};
    const { status = 200, body = getDefaultBody(request, requests.length) } = canned;
    await waitForResponse(config, canned);

    if (status === 0) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  Object.assign(globalThis, {
    WebSocket: class extends InMemorySocket {
      constructor(url: string) {
        super(url);
        sockets.push(this);
      }
    },
  });

  return {
    config: {
      apiBaseUrl: API_BASE_URL,
      termsUrl: `${API_BASE_URL}/terms`,
      privacyUrl: `${API_BASE_URL}/privacy`,
    } satisfies AppConfig,
    requests,
    sockets,

    getRequests: (path: string) => requests.filter((request) => request.path === path),

    /** Answers the next requests to `path` with `responses`, in order. */
    enqueue(path: string, ...responses: CannedResponse[]) {
      queues.set(path, [...(queues.get(path) ?? []), ...responses]);
    },

    /** Pushes `progress` to every socket, by default for the latest request. */
    sendProgress(progress: RequestProgress, requestId = requests.at(-1)?.headers['X-Request-Id']) {
      const data = JSON.stringify({ type: 'progress', requestId, ...progress });
      sockets.forEach((socket) => socket.onmessage?.({ data }));
    },
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
