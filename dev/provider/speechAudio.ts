/**
 * Stand-in speech: a WAV file with an audible tone, whose phrase travels in a RIFF chunk that
 * audio decoders skip. The stand-in recorder writes it and the stand-in provider reads it.
 */

const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 1;
const TONE_FREQUENCY_HZ = 220;
const TONE_AMPLITUDE = 8000;
const CHUNK_HEADER_SIZE = 8;
const FIRST_CHUNK_OFFSET = 12;
const PHRASE_CHUNK_ID = 'phrs';

/** Returns a mono 16-bit WAV file that carries `phrase`. An empty phrase gives silence. */
export function createSpeechWav(phrase: string): Uint8Array {
  return createChunk('RIFF', [
    ...encodeText('WAVE'),
    ...createChunk('fmt ', createFormat()),
    ...createChunk(PHRASE_CHUNK_ID, encodeText(phrase)),
    ...createChunk('data', createTone(phrase === '' ? 0 : TONE_AMPLITUDE)),
  ]);
}

/** Returns the phrase of a file from `createSpeechWav`, or null for any other audio. */
export function readSpeechPhrase(audio: Uint8Array): string | null {
  const view = new DataView(audio.buffer, audio.byteOffset, audio.byteLength);
  const decoder = new TextDecoder();
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_SIZE <= audio.length) {
    const size = view.getUint32(offset + 4, true);
    const bodyOffset = offset + CHUNK_HEADER_SIZE;
    if (decoder.decode(audio.subarray(offset, offset + 4)) === PHRASE_CHUNK_ID) {
      return decoder.decode(audio.subarray(bodyOffset, bodyOffset + size));
    }
    offset = bodyOffset + getPaddedSize(size);
  }
  return null;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** RIFF chunks start at even offsets. */
function getPaddedSize(size: number): number {
  return size + (size % 2);
}

function createChunk(id: string, body: ArrayLike<number>): Uint8Array {
  const chunk = new Uint8Array(CHUNK_HEADER_SIZE + getPaddedSize(body.length));
  chunk.set(encodeText(id));
  new DataView(chunk.buffer).setUint32(4, body.length, true);
  chunk.set(body, CHUNK_HEADER_SIZE);
  return chunk;
}

function createFormat(): Uint8Array {
  const view = new DataView(new ArrayBuffer(16));
  view.setUint16(0, 1, true); // PCM
  view.setUint16(2, 1, true); // channel count
  view.setUint32(4, SAMPLE_RATE, true);
  view.setUint32(8, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(12, BYTES_PER_SAMPLE, true);
  view.setUint16(14, BYTES_PER_SAMPLE * 8, true);
  return new Uint8Array(view.buffer);
}

function createTone(amplitude: number): Uint8Array {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE * DURATION_SECONDS },
    (_, index) => amplitude * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
  return new Uint8Array(samples.buffer);
}
