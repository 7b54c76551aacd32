// Synthesizes assets/sounds/chime.wav: three rising bell notes, as 16-bit mono PCM.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 0.8;
const ATTACK_SECONDS = 0.004;
const DECAY_SECONDS = 0.11;
const NOTE_AMPLITUDE = 14_000;
const NOTES = [
  { startSeconds: 0, frequencyHz: 880 },
  { startSeconds: 0.09, frequencyHz: 1174.66 },
  { startSeconds: 0.18, frequencyHz: 1760 },
];

/**
 * @param {{ startSeconds: number, frequencyHz: number }} note
 * @param {number} timeSeconds
 */
function sampleNote({ startSeconds, frequencyHz }, timeSeconds) {
  const elapsedSeconds = Math.max(0, timeSeconds - startSeconds);
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  const envelope =
    Math.min(1, elapsedSeconds / ATTACK_SECONDS) *
    Math.exp(-elapsedSeconds / DECAY_SECONDS);
  return (
    NOTE_AMPLITUDE * envelope * (Math.sin(phase) + Math.sin(2 * phase) / 4)
  );
}

/** @param {number} dataByteCount */
function createWaveHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE_HZ * DURATION_SECONDS },
  (_, index) =>
    NOTES.reduce(
      (sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ),
      0
    )
);
writeFileSync(
  'assets/sounds/chime.wav',
  Buffer.concat([
    createWaveHeader(samples.byteLength),
    Buffer.from(samples.buffer),
  ])
);
