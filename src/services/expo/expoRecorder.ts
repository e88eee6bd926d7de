import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import PQueue from 'p-queue';
import { AppState, Platform } from 'react-native';

import {
  MAX_RECORDING_MS,
  type Recorder,
  type Recording,
  type RecordingListeners,
} from '../recorder';
import { createTemporaryPath, deleteIfExists } from './temporaryFiles';

const LEVEL_INTERVAL_MS = 100;
/** The metering value, in dBFS, that maps to level 0. */
const SILENCE_DECIBELS = -55;
const FILE_NAME = 'recording.m4a';

/** Mono AAC in an MP4 container, at the sample rate of speech models: about 240 KB a minute. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  sampleRate: 16_000,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

interface RecordingSession {
  recorder: AudioRecorder;
  durationMs: number;
  stopMonitoring(): void;
}

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Reports levels until the recording ends, then reports once why it ended. */
function monitorRecorder(recorder: AudioRecorder, listeners: RecordingListeners): RecordingSession {
  const session: RecordingSession = { recorder, durationMs: 0, stopMonitoring };

  function stopMonitoring(): void {
    clearInterval(levelTimer);
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function reportInterruption(): void {
    stopMonitoring();
    listeners.onInterrupted();
  }

  const levelTimer = setInterval(() => {
    const { isRecording, canRecord, durationMillis, metering } = recorder.getStatus();
    if (isRecording) {
      session.durationMs = Math.min(durationMillis, MAX_RECORDING_MS);
      listeners.onLevel(convertToLevel(metering), session.durationMs);
    } else if (canRecord) {
      // expo-audio pauses for a call, with no event, and would resume after it.
      reportInterruption();
    }
  }, LEVEL_INTERVAL_MS);

  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'background' && reportInterruption()),
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, url }) => {
      if (!isFinished) return;
      if (hasError || !url) return reportInterruption();
      stopMonitoring();
      session.durationMs = MAX_RECORDING_MS;
      listeners.onLimitReached();
    }),
  ];
  return session;
}

/** Turns the microphone off, lets other apps' audio resume, and returns the audio file. */
async function releaseRecorder(recorder: AudioRecorder): Promise<File | null> {
  const { uri } = recorder;
  await recorder.stop().catch(console.warn);
  recorder.release();
  if (Platform.OS === 'ios') {
    await setAudioModeAsync({ allowsRecording: false }).catch(console.warn);
    await setIsAudioActiveAsync(false).catch(console.warn);
  }
  const file = uri ? new File(uri) : null;
  return file?.exists ? file : null;
}

async function discardRecorder(recorder: AudioRecorder): Promise<void> {
  const file = await releaseRecorder(recorder);
  if (file) deleteIfExists(file);
}

async function createRecording(source: File, durationMs: number): Promise<Recording> {
  let file: File;
  try {
    file = createTemporaryPath(FILE_NAME);
    await source.move(file);
  } catch (error) {
    deleteIfExists(source);
    throw error;
  }
  return {
    sizeBytes: file.size,
    durationMs,
    // React Native's FormData uploads a file from this descriptor; its types only declare Blob.
    formDataPart: { uri: file.uri, name: FILE_NAME, type: 'audio/mp4' } as unknown as Blob,
    deleteFile: async () => deleteIfExists(file.parentDirectory),
  };
}

export function createExpoRecorder(): Recorder {
  const callQueue = new PQueue({ concurrency: 1 });
  let activeSession: RecordingSession | null = null;

  function takeSession(): RecordingSession | null {
    const session = activeSession;
    activeSession = null;
    session?.stopMonitoring();
    return session;
  }

  async function discardSession(): Promise<void> {
    const session = takeSession();
    if (session) await discardRecorder(session.recorder);
  }

  async function finishSession(): Promise<Recording | null> {
    const session = takeSession();
    if (!session) return null;
    const file = await releaseRecorder(session.recorder);
    return file && createRecording(file, session.durationMs);
  }

  async function startSession(listeners: RecordingListeners): Promise<void> {
    await discardSession();
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: MAX_RECORDING_MS / 1000 });
    } catch (error) {
      await discardRecorder(recorder);
      throw error;
    }
    activeSession = monitorRecorder(recorder, {
      ...listeners,
      onInterrupted() {
        void callQueue.add(discardSession);
        listeners.onInterrupted();
      },
    });
  }

  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    start: (listeners) => callQueue.add(() => startSession(listeners)),
    stop: () => callQueue.add(finishSession),
    discard: () => callQueue.add(discardSession),
  };
}
