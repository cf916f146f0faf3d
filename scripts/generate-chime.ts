import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/chime.wav';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 1.5;
const ATTACK_SECONDS = 0.006;
const NOTE_INTERVAL_SECONDS = 0.14;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;

/** A rising G major arpeggio: G5, B5, D6. */
const NOTE_FREQUENCIES_HZ = [783.99, 987.77, 1174.66];

/** Higher partials decay faster, as on a struck metal bar. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRate: 4.5 },
  { frequencyRatio: 2, gain: 0.28, decayRate: 8 },
  { frequencyRatio: 4.1, gain: 0.09, decayRate: 18 },
];

function getNoteSample(frequencyHz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const sample = PARTIALS.reduce(
    (sum, { frequencyRatio, gain, decayRate }) =>
      sum + gain * Math.exp(-decayRate * seconds) * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * seconds),
    0,
  );
  return sample * Math.min(1, seconds / ATTACK_SECONDS);
}

function getChimeSample(seconds: number): number {
  return NOTE_FREQUENCIES_HZ.reduce(
    (sum, frequencyHz, noteIndex) => sum + getNoteSample(frequencyHz, seconds - noteIndex * NOTE_INTERVAL_SECONDS),
    0,
  );
}

/** Encodes `samples` as a mono 16-bit PCM file, normalized to `PEAK_AMPLITUDE`. */
function encodeWav(samples: number[]): Buffer {
  const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * scale), index * BYTES_PER_SAMPLE));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const sampleCount = SAMPLE_RATE_HZ * DURATION_SECONDS;
const chimeSamples = Array.from({ length: sampleCount }, (_, index) => getChimeSample(index / SAMPLE_RATE_HZ));
writeFileSync(OUTPUT_PATH, encodeWav(chimeSamples));
