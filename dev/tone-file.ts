const sampleRate = 8000;
const durationSeconds = 60;
const noteSeconds = 2;
const noteFrequencies = [262, 330, 392, 330];

function computeSample(timeSeconds: number): number {
  const noteIndex = Math.floor(timeSeconds / noteSeconds) % noteFrequencies.length;
  const amplitude = 6000 * Math.exp(-3 * (timeSeconds % noteSeconds));
  return amplitude * Math.sin(2 * Math.PI * (noteFrequencies[noteIndex] ?? 0) * timeSeconds);
}

function createChunk(id: string, content: Buffer): Buffer {
  const size = Buffer.from(Uint32Array.of(content.length).buffer);
  return Buffer.concat([Buffer.from(id), size, content]);
}

/** Returns one minute of chimes as a mono, 16-bit PCM WAV file. */
export function createToneFile(): Buffer {
  const samples = Int16Array.from({ length: sampleRate * durationSeconds }, (_, index) =>
    computeSample(index / sampleRate)
  );
  // Encoding, channels, sample rate and byte rate (32 bits each), bytes and bits per sample.
  const format = Uint16Array.of(1, 1, sampleRate, 0, sampleRate * 2, 0, 2, 16);
  return createChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      createChunk('fmt ', Buffer.from(format.buffer)),
      createChunk('data', Buffer.from(samples.buffer)),
    ])
  );
}
