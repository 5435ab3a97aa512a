import type { Speed } from '@/services/content/identifiers';

import type { ClipVariant } from './clipCatalog';
import { measurePeak, measureSpeechLevel, measureWindowLevels, WINDOW_MS } from './levels';
import { splitMorae } from './morae';
import { OUTPUT_FORMAT } from './settings';

const SILENT_LEVEL_DB = -40;
const LEVEL_TOLERANCE_DB = 2;
const CLIPPING_PEAK = 0.99;
/** Windows within this of the speech level are audible. */
const AUDIBLE_RANGE_DB = 36;
const MAX_EDGE_SILENCE_MS = 80;
const MIN_MORA_MS = 80;
const MAX_MORA_MS: Record<Speed, number> = { normal: 180, slow: 260 };
/** Allowance for the lengthening of the first and last sounds. */
const EDGE_ALLOWANCE_MS = 250;
const KANA_DURATION_MS = { min: 250, max: 850 };
/** A final sound shorter than this is noise when it follows a gap longer than any closure. */
const MIN_FINAL_SOUND_MS = 60;
const MAX_CLOSURE_MS = 50;

function getDurationLimits({ clip, speed }: ClipVariant): { min: number; max: number } {
  if (clip.kind === 'kana') return KANA_DURATION_MS;
  const moraCount = splitMorae(clip.pronunciation).length;
  return { min: moraCount * MIN_MORA_MS, max: moraCount * MAX_MORA_MS[speed] + EDGE_ALLOWANCE_MS };
}

function hasTrailingNoise(audibility: boolean[]): boolean {
  const soundEnd = audibility.lastIndexOf(true);
  const gapEnd = audibility.lastIndexOf(false, soundEnd);
  if (gapEnd === -1) return false;
  const gapMs = (gapEnd - audibility.lastIndexOf(true, gapEnd)) * WINDOW_MS;
  return (soundEnd - gapEnd) * WINDOW_MS < MIN_FINAL_SOUND_MS && gapMs > MAX_CLOSURE_MS;
}

/** Returns the names of the checks that the decoded `samples` fail. */
export function findSignalDefects(samples: Float32Array, variant: ClipVariant): string[] {
  const speechLevel = measureSpeechLevel(samples);
  if (samples.length === 0 || speechLevel < SILENT_LEVEL_DB) return ['silent'];

  const audibility = measureWindowLevels(samples).map(
    (level) => level > speechLevel - AUDIBLE_RANGE_DB,
  );
  const durationMs = audibility.length * WINDOW_MS;
  const leadingSilenceMs = audibility.indexOf(true) * WINDOW_MS;
  const trailingSilenceMs = durationMs - (audibility.lastIndexOf(true) + 1) * WINDOW_MS;
  const durationLimits = getDurationLimits(variant);
  const failures = {
    clipped: measurePeak(samples) >= CLIPPING_PEAK,
    'wrong level': Math.abs(speechLevel - OUTPUT_FORMAT.speechLevelDb) > LEVEL_TOLERANCE_DB,
    'too short': durationMs < durationLimits.min,
    'too long': durationMs > durationLimits.max,
    'leading silence': leadingSilenceMs > MAX_EDGE_SILENCE_MS,
    'trailing silence': trailingSilenceMs > MAX_EDGE_SILENCE_MS,
    'trailing noise': hasTrailingNoise(audibility),
  };
  return Object.entries(failures).flatMap(([name, hasFailed]) => (hasFailed ? [name] : []));
}
