import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';

import type { OpenTaskSummary, RequestProgress } from '@/domain/aiRequest';
import type { RequestResult } from '@/domain/requestFailure';
import {
  type TaskProposal,
  taskProposalSchema,
  type VoiceResult,
  voiceResultSchema,
} from '@/domain/taskProposal';
import { createWorkloadReportSchema, type WorkloadReport } from '@/domain/workloadReport';
import type { Receipt } from '@/services/billing';
import type { Services } from '@/services/services';

import { createPostFunction, type PostRequest } from './http';
import { openProgressSocket } from './progressSocket';
import {
  type SchemaOf,
  type ServerSchemas,
  type VerifiedEntitlement,
  verifiedEntitlementSchema,
} from './responseSchemas';
import { createSession } from './session';

type CrashReport = ServerSchemas['CrashReportRequest'];

/** The device's IANA time zone and current time, against which relative dates are resolved. */
export interface DeviceClock {
  tz: string;
  now: string;
}

export interface RequestOptions {
  signal?: AbortSignal;
  onProgress?(progress: RequestProgress): void;
}

/** The Lanewise server. Network and server errors resolve to a failure; they never reject. */
export interface ApiClient {
  verifyReceipt(receipt: Receipt): Promise<RequestResult<VerifiedEntitlement>>;
  proposeTasks(
    body: DeviceClock & { mode: 'create' | 'plan'; prompt: string },
    options?: RequestOptions,
  ): Promise<RequestResult<TaskProposal>>;
  analyzeWorkload(
    body: DeviceClock & { prompt: string; openTasks: OpenTaskSummary[] },
    options?: RequestOptions,
  ): Promise<RequestResult<WorkloadReport>>;
  sendRecording(
    body: DeviceClock & { audio: Blob },
    options?: RequestOptions,
  ): Promise<RequestResult<VoiceResult>>;
  /** Carries no token, so that a report cannot be linked to an install. */
  sendCrashReport(report: CrashReport): Promise<RequestResult<unknown>>;
}

export function createApiClient({
  config,
  network,
  secureStorage,
}: Pick<Services, 'config' | 'network' | 'secureStorage'>): ApiClient {
  const post = createPostFunction(config, network);
  const session = createSession(post, secureStorage);

  async function postWithProgress<Data>(
    request: PostRequest<Data>,
    { signal, onProgress }: RequestOptions = {},
  ): Promise<RequestResult<Data>> {
    const { apiBaseUrl } = config;
    if (!onProgress || apiBaseUrl === null) return session.post({ ...request, signal });

    const requestId = createUuid();
    const headers = { 'X-Request-Id': requestId };
    let closeSocket: (() => void) | undefined;
    try {
      return await session.post({ ...request, signal, headers }, (accessToken) => {
        closeSocket?.();
        closeSocket = openProgressSocket({ apiBaseUrl, accessToken, requestId, onProgress });
      });
    } finally {
      closeSocket?.();
    }
  }

  return {
    verifyReceipt: (body) =>
      session.post({
        path: '/entitlement/verify',
        body: body satisfies ServerSchemas['ReceiptRequest'],
        responseSchema: verifiedEntitlementSchema,
      }),

    proposeTasks(body: ServerSchemas['AssistantRunRequest'], options) {
      const responseSchema = taskProposalSchema satisfies SchemaOf<'TaskProposal'>;
      return postWithProgress({ path: '/ai/run', body, responseSchema }, options);
    },

    analyzeWorkload(fields, options) {
      const body: ServerSchemas['AssistantRunRequest'] = { mode: 'analyze', ...fields };
      const responseSchema = createWorkloadReportSchema(
        fields.openTasks.length,
      ) satisfies SchemaOf<'WorkloadReport'>;
      return postWithProgress({ path: '/ai/run', body, responseSchema }, options);
    },

    sendRecording({ audio, tz, now }, options) {
      const body = new FormData();
      body.append('audio', audio);
      body.append('tz', tz);
      body.append('now', now);
      const responseSchema = voiceResultSchema satisfies SchemaOf<'VoiceResult'>;
      return postWithProgress({ path: '/ai/voice', body, responseSchema }, options);
    },

    sendCrashReport: (body) => post({ path: '/crash-reports', body, responseSchema: z.unknown() }),
  };
}
