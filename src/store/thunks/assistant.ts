import { v4 as createId } from 'uuid';

import type { ApiClient, DeviceClock, RequestOptions } from '@/api/client';
import type { Session } from '@/db/database';
import {
  deleteAiRequests,
  failPendingAiRequests,
  findAiRequests,
  insertAiRequest,
  updateAiRequest,
} from '@/db/repositories/aiRequests';
import type { AiRequest, OpenTaskSummary } from '@/domain/aiRequest';
import { REQUEST_FAILURES, type RequestResult } from '@/domain/requestFailure';
import type { TaskProposal, VoiceResult } from '@/domain/taskProposal';
import type { WorkloadReport } from '@/domain/workloadReport';

import { assistantActions } from '../slices/assistantSlice';
import type { AppThunk } from '../store';
import { revokeEntitlement } from './entitlement';
import { runWithErrorToast } from './toast';

export type AiRequestThunk<Data> = AppThunk<Promise<RequestResult<Data>>>;

/** Commits `write` and rereads the history. A failure shows a toast and stops no request. */
const commitHistory = (write: (session: Session) => Promise<void>): AppThunk<Promise<boolean>> =>
  runWithErrorToast((dispatch, _getState, { database }) =>
    database.runExclusive(async (session, transact) => {
      await transact(() => write(session));
      dispatch(assistantActions.setHistory(await findAiRequests(session)));
    }),
  );

/** Call it at launch: a request that is still pending was cut off when the app was killed. */
export const loadHistory = (): AppThunk<Promise<boolean>> =>
  commitHistory((session) => failPendingAiRequests(session, REQUEST_FAILURES.interrupted.message));

export const clearHistory = (): AppThunk<Promise<boolean>> => commitHistory(deleteAiRequests);

interface AiCall<Data> extends Pick<AiRequest, 'mode' | 'prompt'> {
  send(api: ApiClient, clock: DeviceClock): Promise<RequestResult<Data>>;
  /** Replaces `prompt` in the history after a success. */
  getPrompt?(data: Data): string;
}

/**
 * The path of every assistant request. Offline it records nothing; otherwise it records the request
 * and its result, repeats it once after an invalid response, and ends Premium after a 402.
 */
const runAiRequest =
  <Data>({ mode, prompt, send, getPrompt }: AiCall<Data>): AiRequestThunk<Data> =>
  async (dispatch, _getState, { api, services }) => {
    const isOnline = await services.network.isOnline();
    dispatch(assistantActions.setOnline(isOnline));
    if (!isOnline) return { ok: false, failure: 'offline' };

    const id = createId();
    const clock = { tz: services.device.getTimeZone(), now: new Date().toISOString() };
    const request = { id, mode, prompt, createdAt: clock.now, errorMessage: null };
    await dispatch(
      commitHistory((session) => insertAiRequest(session, { ...request, status: 'pending' })),
    );

    let result = await send(api, clock);
    if (!result.ok && result.failure === 'invalidResponse') result = await send(api, clock);
    if (!result.ok && result.failure === 'paymentRequired') await dispatch(revokeEntitlement());

    const fields = result.ok
      ? ({ status: 'succeeded', prompt: getPrompt?.(result.data) ?? prompt } as const)
      : ({ status: 'failed', errorMessage: REQUEST_FAILURES[result.failure].message } as const);
    await dispatch(commitHistory((session) => updateAiRequest(session, id, fields)));
    return result;
  };

export const requestTaskProposal = (
  mode: TaskProposal['mode'],
  prompt: string,
  options?: RequestOptions,
): AiRequestThunk<TaskProposal> =>
  runAiRequest({
    mode,
    prompt,
    send: (api, clock) => api.proposeTasks({ mode, prompt, ...clock }, options),
  });

/** `prompt` is the user's optional question. The report refers to `openTasks` by index. */
export const requestWorkloadReport = (
  prompt: string,
  openTasks: OpenTaskSummary[],
  options?: RequestOptions,
): AiRequestThunk<WorkloadReport> =>
  runAiRequest({
    mode: 'analyze',
    prompt,
    send: (api, clock) => api.analyzeWorkload({ prompt, openTasks, ...clock }, options),
  });

export const requestVoiceResult = (
  audio: Blob,
  options?: RequestOptions,
): AiRequestThunk<VoiceResult> =>
  runAiRequest({
    mode: 'voice',
    prompt: '',
    send: (api, clock) => api.sendRecording({ audio, ...clock }, options),
    getPrompt: ({ transcript }) => transcript,
  });
