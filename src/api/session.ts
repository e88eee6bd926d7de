import { v4 as createUuid } from 'uuid';

import type { RequestResult } from '@/domain/requestFailure';
import type { SecureStorage } from '@/services/secureStorage';

import type { HttpResult, PostFunction, PostRequest } from './http';
import { type TokenPair, tokenPairSchema } from './responseSchemas';

const INSTALL_ID_KEY = 'installId';
const REFRESH_TOKEN_KEY = 'refreshToken';

interface ApiSession {
  /** Sends the request with the access token, and once more with a new token after a 401. */
  post<Data>(
    request: PostRequest<Data>,
    onAccessToken?: (accessToken: string) => void,
  ): Promise<RequestResult<Data>>;
}

/** A renewal is shared between requests, so an aborted request stops waiting but leaves it running. */
function waitForAbort(signal: AbortSignal | undefined): Promise<RequestResult<never>> {
  return new Promise((resolve) => {
    const resolveCancelled = (): void => resolve({ ok: false, failure: 'cancelled' });
    if (signal?.aborted) resolveCancelled();
    signal?.addEventListener('abort', resolveCancelled);
  });
}

/** Authenticates as this install. Nothing is stored or sent before the first request. */
export function createSession(post: PostFunction, storage: SecureStorage): ApiSession {
  let accessToken: string | null = null;
  let pendingRenewal: Promise<RequestResult<string>> | null = null;

  async function getInstallId(): Promise<string> {
    const storedId = await storage.getItem(INSTALL_ID_KEY);
    if (storedId) return storedId;
    const installId = createUuid();
    await storage.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }

  async function requestTokens(): Promise<RequestResult<TokenPair>> {
    const responseSchema = tokenPairSchema;
    const refresh = await storage.getItem(REFRESH_TOKEN_KEY);
    if (refresh) {
      const result = await post({ path: '/auth/refresh', body: { refresh }, responseSchema });
      const isTokenRejected = result.httpStatus === 400 || result.httpStatus === 401;
      if (!isTokenRejected) return result;
    }
    const body = { installId: await getInstallId() };
    return post({ path: '/auth/register', body, responseSchema });
  }

  async function renewAccessToken(): Promise<RequestResult<string>> {
    const result = await requestTokens();
    if (!result.ok) return result;
    await storage.setItem(REFRESH_TOKEN_KEY, result.data.refresh);
    accessToken = result.data.access;
    return { ok: true, data: accessToken };
  }

  /** Concurrent callers share one renewal. */
  async function getAccessToken(): Promise<RequestResult<string>> {
    if (accessToken) return { ok: true, data: accessToken };
    pendingRenewal ??= renewAccessToken()
      .catch(() => ({ ok: false, failure: 'storageUnavailable' }) as const)
      .finally(() => {
        pendingRenewal = null;
      });
    return pendingRenewal;
  }

  async function postWithToken<Data>(
    request: PostRequest<Data>,
    onAccessToken?: (accessToken: string) => void,
  ): Promise<HttpResult<Data>> {
    const token = await Promise.race([getAccessToken(), waitForAbort(request.signal)]);
    if (!token.ok) return { ok: false, failure: token.failure };
    onAccessToken?.(token.data);
    const headers = { ...request.headers, Authorization: `Bearer ${token.data}` };
    const result = await post({ ...request, headers });
    if (result.httpStatus === 401 && accessToken === token.data) accessToken = null;
    return result;
  }

  return {
    async post(request, onAccessToken) {
      let result = await postWithToken(request, onAccessToken);
      if (result.httpStatus === 401) result = await postWithToken(request, onAccessToken);
      return result.ok ? result : { ok: false, failure: result.failure };
    },
  };
}
