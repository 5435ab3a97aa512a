import { mean } from 'es-toolkit';

import { OUTPUT_FORMAT } from './settings';

export const WINDOW_MS = 10;
export const WINDOW_SAMPLE_COUNT = (OUTPUT_FORMAT.sampleRate * WINDOW_MS) / 1000;

/** Windows further than this below the loudest window are excluded from the speech level. */
const SPEECH_GATE_DB = 25;
const SILENCE_POWER = 1e-12;

function convertToDecibels(power: number): number {
  return 10 * Math.log10(Math.max(power, SILENCE_POWER));
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the RMS level of each window in dBFS. */
export function measureWindowLevels(samples: Float32Array): number[] {
  const levels: number[] = [];
  for (let start = 0; start < samples.length; start += WINDOW_SAMPLE_COUNT) {
    const window = samples.subarray(start, start + WINDOW_SAMPLE_COUNT);
    const energy = window.reduce((total, sample) => total + sample ** 2, 0);
    levels.push(convertToDecibels(energy / WINDOW_SAMPLE_COUNT));
  }
  return levels;
}

/** Returns the RMS level in dBFS, excluding pauses. */
export function measureSpeechLevel(samples: Float32Array): number {
  const levels = measureWindowLevels(samples);
  const gate = Math.max(...levels) - SPEECH_GATE_DB;
  const powers = levels.filter((level) => level > gate).map((level) => 10 ** (level / 10));
  return convertToDecibels(mean(powers));
}
