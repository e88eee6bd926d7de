import { AudioModule, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { contentsByUri } from '../../../test/mockExpoFileSystem';
import { createExpoRecorder } from './expoRecorder';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockExpoFileSystem'));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

function setUpRecorder() {
  const uri = 'file:///cache/Audio/recording-1.m4a';
  const status = { isRecording: true, canRecord: true, durationMillis: 3000, metering: -11 };
  const native = {
    uri,
    prepareToRecordAsync: jest.fn(async () => void contentsByUri.set(uri, 'audio')),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    release: jest.fn(),
    getStatus: () => status,
    addListener: jest.fn((_name: string, _listener: (event: object) => void) => ({
      remove: jest.fn(),
    })),
  };
  (AudioModule.AudioRecorder as unknown as jest.Mock).mockReturnValue(native);
  const listeners = { onLevel: jest.fn(), onLimitReached: jest.fn(), onInterrupted: jest.fn() };
  const emitStatus = (event: object) => native.addListener.mock.lastCall![1](event);
  return { recorder: createExpoRecorder(), native, status, listeners, emitStatus };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove: jest.fn() });
  contentsByUri.clear();
});

it('records metered mono AAC for at most 60 seconds', async () => {
  const { recorder, native, listeners } = setUpRecorder();
  await recorder.start(listeners);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
      numberOfChannels: 1,
      isMeteringEnabled: true,
    }),
  );
  expect(native.record).toHaveBeenCalledWith({ forDuration: 60 });
});

it('reports the level from 0 to 1', async () => {
  const { recorder, status, listeners } = setUpRecorder();
  await recorder.start(listeners);
  jest.advanceTimersByTime(100);
  status.metering = -160;
  jest.advanceTimersByTime(100);

  expect(listeners.onLevel.mock.calls).toEqual([
    [0.8, 3000],
    [0, 3000],
  ]);
});

it('returns a recording that can be uploaded and deleted', async () => {
  const { recorder, listeners } = setUpRecorder();
  await recorder.start(listeners);
  jest.advanceTimersByTime(100);
  const recording = await recorder.stop();

  expect(recording).toMatchObject({
    sizeBytes: 5,
    durationMs: 3000,
    formDataPart: { uri: [...contentsByUri.keys()][0], name: 'recording.m4a', type: 'audio/mp4' },
  });
  await recording?.deleteFile();
  expect(contentsByUri.size).toBe(0);
});

it('turns the microphone off when discard is called while it prepares', async () => {
  const { recorder, native, listeners } = setUpRecorder();
  await Promise.all([recorder.start(listeners), recorder.discard()]);

  expect(native.stop).toHaveBeenCalled();
  expect(native.release).toHaveBeenCalled();
  expect(setIsAudioActiveAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(contentsByUri.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('keeps the recording that reached the limit', async () => {
  const { recorder, native, listeners, emitStatus } = setUpRecorder();
  await recorder.start(listeners);
  emitStatus({ isFinished: true, hasError: false, url: native.uri });

  expect(listeners.onLimitReached).toHaveBeenCalledTimes(1);
  expect(await recorder.stop()).toMatchObject({ durationMs: 60_000 });
});

it.each<[string, (context: ReturnType<typeof setUpRecorder>) => void]>([
  ['a call pauses it', ({ status }) => (status.isRecording = false)],
  ['it fails', ({ emitStatus }) => emitStatus({ isFinished: true, hasError: true, url: null })],
  [
    'the app goes to the background',
    () => (AppState.addEventListener as jest.Mock).mock.lastCall[1]('background'),
  ],
])('discards the recording when %s', async (_cause, interrupt) => {
  const context = setUpRecorder();
  await context.recorder.start(context.listeners);
  interrupt(context);
  jest.advanceTimersByTime(300);

  expect(context.listeners.onInterrupted).toHaveBeenCalledTimes(1);
  expect(await context.recorder.stop()).toBeNull();
  expect(context.native.stop).toHaveBeenCalledTimes(1);
  expect(contentsByUri.size).toBe(0);
});

it('releases the recorder when it cannot start', async () => {
  const { recorder, native, listeners } = setUpRecorder();
  native.record.mockImplementation(() => {
    throw new Error('Microphone in use');
  });

  await expect(recorder.start(listeners)).rejects.toThrow('Microphone in use');
  expect(native.release).toHaveBeenCalled();
  expect(contentsByUri.size).toBe(0);
});
