import { createFakeRecorder, type FakeRecorder } from '../../test/fakeRecorder';
import { createSpeechWav } from '../provider/speechAudio';
import { VOICE_PHRASES } from '../sampleInputs';

const LEVEL_INTERVAL_MS = 100;

export interface BrowserRecorder extends FakeRecorder {
  /** What the stand-in provider transcribes from the next recording. Empty is silence. */
  phrase: string;
}

/** A microphone that runs in real time and always hears `phrase`. */
export function createBrowserRecorder(): BrowserRecorder {
  const recorder: BrowserRecorder = {
    ...createFakeRecorder(() => {
      const wav = new Uint8Array(createSpeechWav(recorder.phrase));
      return new File([wav], 'recording.wav', { type: 'audio/wav' });
    }),
    phrase: VOICE_PHRASES['Two tasks'],
  };
  setInterval(() => {
    recorder.advance(LEVEL_INTERVAL_MS, recorder.phrase ? 0.15 + 0.8 * Math.random() : 0);
  }, LEVEL_INTERVAL_MS);
  return recorder;
}
