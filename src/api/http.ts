import axios, { AxiosError, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { z } from 'zod/v3';

import type { RequestFailure, RequestResult } from '@/domain/requestFailure';
import type { Schema } from '@/domain/schemas';
import type { AppConfig } from '@/services/config';
import type { Network } from '@/services/network';

const REQUEST_TIMEOUT_MS = 30_000;

export interface PostRequest<Data> {
  path: string;
  body: unknown;
  responseSchema: Schema<Data>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** `httpStatus` is present when the server answered with an error. */
export type HttpResult<Data> = RequestResult<Data> & { httpStatus?: number };
export type PostFunction = <Data>(request: PostRequest<Data>) => Promise<HttpResult<Data>>;

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

const FAILURES_BY_ERROR_CODE = new Map<string | undefined, RequestFailure>([
  ['invalid_receipt', 'invalidReceipt'],
  ['invalid_model_output', 'invalidResponse'],
  ['model_refused', 'refused'],
  ['quota_exceeded', 'quotaExceeded'],
]);

/** Statuses are mapped separately because a proxy's error page has no error code. */
const FAILURES_BY_STATUS: Partial<Record<number, RequestFailure>> = {
  400: 'invalidRequest',
  402: 'paymentRequired',
  413: 'tooLarge',
  429: 'rateLimited',
  504: 'timeout',
};

function getResponseFailure({ data, status }: AxiosResponse): RequestFailure {
  const errorCode = errorBodySchema.safeParse(data).data?.error.code;
  return FAILURES_BY_ERROR_CODE.get(errorCode) ?? FAILURES_BY_STATUS[status] ?? 'serverError';
}

/** Returns a function that sends one POST request and maps every transport error to a failure. */
export function createPostFunction(config: AppConfig, network: Network): PostFunction {
  return async ({ path, body, responseSchema, headers, signal }) => {
    if (config.apiBaseUrl === null) return { ok: false, failure: 'notConfigured' };
    if (!(await network.isOnline())) return { ok: false, failure: 'offline' };
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    try {
      const response = await axios.post<unknown>(config.apiBaseUrl + path, body, {
        headers,
        signal,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
      });
      const parsed = responseSchema.safeParse(response.data);
      return parsed.success
        ? { ok: true, data: parsed.data }
        : { ok: false, failure: 'invalidResponse' };
    } catch (error) {
      if (isCancel(error)) return { ok: false, failure: 'cancelled' };
      if (!isAxiosError(error)) throw error;
      const { response, code } = error;
      if (response) {
        return { ok: false, failure: getResponseFailure(response), httpStatus: response.status };
      }
      // React Native on Android reports an expired `timeout` as a network error.
      const hasTimedOut = code === AxiosError.ETIMEDOUT || Date.now() >= deadlineMs;
      if (hasTimedOut) return { ok: false, failure: 'timeout' };
      return { ok: false, failure: (await network.isOnline()) ? 'unreachable' : 'offline' };
    }
  };
}
