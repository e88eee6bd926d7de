import PQueue from 'p-queue';

import type { PermissionStatus } from '@/services/permission';
import {
  MAX_RECORDING_MS,
  type Recorder,
  type Recording,
  type RecordingListeners,
} from '@/services/recorder';

/** AAC at 32 kbit/s. */
const BYTES_PER_MS = 4;

export interface FakeRecorder extends Recorder {
  setPermission(status: PermissionStatus): void;
  /** Sets the user's answer to the system prompt, which only an `undetermined` status shows. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  /** Sets how long `start` takes to prepare the microphone. */
  setStartLatency(latencyMs: number): void;
  /** Makes `start` reject with `error`, until it is set to null. */
  setStartError(error: Error | null): void;
  /** Fixes the size of every later recording. Null derives it from the duration. */
  setSizeBytes(sizeBytes: number | null): void;
  /** Records `durationMs` more audio, reports `level`, and stops at `MAX_RECORDING_MS`. */
  advance(durationMs: number, level?: number): void;
  interrupt(): void;
  isMicrophoneOn(): boolean;
  /** The number of audio files that have not been deleted. */
  getFileCount(): number;
}

function createSilentAudio(sizeBytes: number): Blob {
  return new Blob(['\0'.repeat(sizeBytes)], { type: 'audio/mp4' });
}

/** A microphone whose time passes only through `advance`. The permission starts granted. */
export function createFakeRecorder(createAudio = createSilentAudio): FakeRecorder {
  const callQueue = new PQueue({ concurrency: 1 });
  const files = new Set<object>();
  let permission: PermissionStatus = 'granted';
  let promptAnswer: PermissionStatus = 'granted';
  let startLatencyMs = 0;
  let startError: Error | null = null;
  let fixedSizeBytes: number | null = null;
  let session: { listeners: RecordingListeners; durationMs: number } | null = null;

  const isMicrophoneOn = (): boolean => session !== null && session.durationMs < MAX_RECORDING_MS;

  function discardSession(): void {
    if (session) files.delete(session);
    session = null;
  }

  async function startSession(listeners: RecordingListeners): Promise<void> {
    discardSession();
    if (startLatencyMs > 0) await new Promise((resolve) => setTimeout(resolve, startLatencyMs));
    if (permission !== 'granted') throw new Error(`Microphone permission is ${permission}`);
    if (startError) throw startError;
    session = { listeners, durationMs: 0 };
    files.add(session);
  }

  function finishSession(): Recording | null {
    const finished = session;
    if (!finished) return null;
    session = null;
    const sizeBytes = fixedSizeBytes ?? finished.durationMs * BYTES_PER_MS;
    return {
      sizeBytes,
      durationMs: finished.durationMs,
      formDataPart: createAudio(sizeBytes),
      deleteFile: async () => void files.delete(finished),
    };
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    start: (listeners) => callQueue.add(() => startSession(listeners)),
    stop: () => callQueue.add(finishSession),
    discard: () => callQueue.add(discardSession),

    setPermission: (status) => void (permission = status),
    setPromptAnswer: (answer) => void (promptAnswer = answer),
    setStartLatency: (latencyMs) => void (startLatencyMs = latencyMs),
    setStartError: (error) => void (startError = error),
    setSizeBytes: (sizeBytes) => void (fixedSizeBytes = sizeBytes),
    advance(durationMs, level = 0.5) {
      if (!session || !isMicrophoneOn()) return;
      const { listeners } = session;
      session.durationMs = Math.min(session.durationMs + durationMs, MAX_RECORDING_MS);
      listeners.onLevel(level, session.durationMs);
      if (!isMicrophoneOn()) listeners.onLimitReached();
    },
    interrupt() {
      const listeners = session?.listeners;
      discardSession();
      listeners?.onInterrupted();
    },
    isMicrophoneOn,
    getFileCount: () => files.size,
  };
}
