import type { PermissionStatus } from './permission';

export const MAX_RECORDING_MS = 60_000;

export interface RecordingListeners {
  /** Called about ten times a second. `level` runs from 0 (silence) to 1. */
  onLevel(level: number, durationMs: number): void;
  /** The microphone stopped at `MAX_RECORDING_MS`. Call `stop` to get the recording. */
  onLimitReached(): void;
  /** A call, another app or backgrounding stopped the microphone. The audio is discarded. */
  onInterrupted(): void;
}

export interface Recording {
  sizeBytes: number;
  durationMs: number;
  /** The value for `formData.append(fieldName, formDataPart)`, with its file name and type. */
  formDataPart: Blob;
  /** Deletes the audio file. Call it after the upload, whatever its result. */
  deleteFile(): Promise<void>;
}

/** The microphone. Calls run in order, so `stop` and `discard` are safe while `start` is pending. */
export interface Recorder {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves once the microphone is recording. Rejects when it is unavailable. */
  start(listeners: RecordingListeners): Promise<void>;
  /** Turns the microphone off. Returns null when no recording is in progress. */
  stop(): Promise<Recording | null>;
  /** Turns the microphone off and deletes the audio of the recording in progress, if any. */
  discard(): Promise<void>;
}
