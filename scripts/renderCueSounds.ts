// Synthesises the class cues in assets/sounds as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';

import type { Cue } from '@/services/cuePlayer';

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

const SAMPLE_RATE_HZ = 22_050;
const ATTACK_SEC = 0.005;
const PEAK_AMPLITUDE = 0.8 * 32_767;

const NOTES: Record<Cue, Note[]> = {
  countdown: [{ frequencyHz: 784, startSec: 0, durationSec: 0.2 }],
  change: [
    { frequencyHz: 1047, startSec: 0, durationSec: 0.25 },
    { frequencyHz: 1568, startSec: 0.1, durationSec: 0.55 },
  ],
  finish: [784, 1047, 1319, 1568].map((frequencyHz, index) => ({
    frequencyHz,
    startSec: index * 0.13,
    durationSec: 0.7,
  })),
};

/** A sine wave and its octave, with a linear attack and a cubic decay to zero. */
function calculateAmplitude({ frequencyHz, startSec, durationSec }: Note, timeSec: number): number {
  const ageSec = timeSec - startSec;
  if (ageSec < 0 || ageSec > durationSec) return 0;
  const phase = 2 * Math.PI * frequencyHz * ageSec;
  const envelope = Math.min(ageSec / ATTACK_SEC, 1) * (1 - ageSec / durationSec) ** 3;
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function renderSamples(notes: Note[]): number[] {
  const endSec = Math.max(...notes.map(({ startSec, durationSec }) => startSec + durationSec));
  const samples = Array.from({ length: Math.ceil(endSec * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + calculateAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * 2;
  const wav = Buffer.alloc(44 + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataSize, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + index * 2));
  return wav;
}

for (const [cue, notes] of Object.entries(NOTES)) {
  writeFileSync(`assets/sounds/${cue}.wav`, encodeWav(renderSamples(notes)));
}
