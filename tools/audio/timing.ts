import { range } from 'es-toolkit';

import { interpolateCoefficients } from './cepstrum';
import type { ClipKind } from './clipCatalog';
import type { SpeechParameters, TimedLabel } from './htsEngine';
import { VOICE_FORMAT, type SynthesisSettings } from './settings';

const COMMA_PAUSE_MS = 160;
const SENTENCE_PAUSE_MS = 320;
const MIN_NUCLEUS_MS = 50;
const MIN_GEMINATE_MS = 80;
const MIN_QUESTION_NUCLEUS_MS = 170;
const KANA_VOWEL_MS = 280;
/** The part of the vowel that holds the transition from the consonant. */
const KANA_ONSET_MS = 100;

/** At their predicted length after silence, these consonants are too short to distinguish. */
const LENGTHENED_CONSONANTS = 's sh h hy f n ny m my w y b d g'.split(' ');
const KANA_CONSONANT_SCALE = 1.6;

/** Frames of the following silence into which a final sound decays. */
export const DECAY_FRAME_COUNT = 6;

/** A nucleus is a voiced vowel or ん. */
export function isNucleus(label: TimedLabel): boolean {
  return /^[aiueoN]$/.test(label.phoneme);
}

/** Returns the two halves of a lone kana's doubled nucleus. */
export function getKanaNuclei(labels: TimedLabel[]): [TimedLabel, TimedLabel] {
  const [first, second] = labels.filter(isNucleus);
  if (!first || !second) throw new RangeError('labels of a kana clip must have two nuclei');
  return [first, second];
}

/** Returns the last nucleus of each question. */
export function findQuestionNuclei(labels: TimedLabel[]): TimedLabel[] {
  return labels.filter(
    (label, index) => isNucleus(label) && labels[index + 1]?.punctuation === '？',
  );
}

/** `position` runs from 0 at the label's start to 1 at its end. */
export function getFrameAt({ startFrame, endFrame }: TimedLabel, position: number): number {
  return Math.round(startFrame + (endFrame - startFrame) * position);
}

function getPredictedMs({ startFrame, endFrame }: TimedLabel): number {
  return (endFrame - startFrame) * VOICE_FORMAT.frameMs;
}

function getSentenceDurationMs(label: TimedLabel, nextLabel: TimedLabel | undefined): number {
  const predictedMs = getPredictedMs(label);
  if (label.phoneme === 'pau')
    return label.punctuation === '、' ? COMMA_PAUSE_MS : SENTENCE_PAUSE_MS;
  if (label.phoneme === 'cl') return Math.max(predictedMs, MIN_GEMINATE_MS);
  if (!isNucleus(label)) return predictedMs;
  const minMs = nextLabel?.punctuation === '？' ? MIN_QUESTION_NUCLEUS_MS : MIN_NUCLEUS_MS;
  return Math.max(predictedMs, minMs);
}

function getKanaDurationMs(label: TimedLabel, labels: TimedLabel[]): number {
  const [first, second] = getKanaNuclei(labels);
  if (label === first) return KANA_ONSET_MS;
  if (label === second) return KANA_VOWEL_MS - KANA_ONSET_MS;
  return (
    getPredictedMs(label) *
    (LENGTHENED_CONSONANTS.includes(label.phoneme) ? KANA_CONSONANT_SCALE : 1)
  );
}

function getDurationScale(label: TimedLabel, settings: SynthesisSettings): number {
  if (label.phoneme === 'sil') return 1;
  const isConsonant = !isNucleus(label) && label.phoneme !== 'cl' && label.phoneme !== 'pau';
  return settings.durationScale * (isConsonant ? settings.consonantScale : settings.vowelScale);
}

/** Returns the fractional source frames that stretch `label` to `frameCount` frames. */
function listSourceFrames({ startFrame, endFrame }: TimedLabel, frameCount: number): number[] {
  return range(frameCount).map(
    (index) => startFrame + (index * (endFrame - startFrame)) / frameCount,
  );
}

function interpolateCepstrum(cepstrum: number[][], frame: number): number[] {
  const before = cepstrum[Math.floor(frame)] ?? [];
  const after = cepstrum[Math.ceil(frame)] ?? [];
  return interpolateCoefficients(before, after, frame % 1);
}

/**
 * Applies the speed, fixed pause lengths and minimum durations by resampling the parameters.
 * Lengthening states inside hts_engine instead makes the male voice's vowels dip in the middle.
 */
export function adjustTiming(
  parameters: SpeechParameters,
  kind: ClipKind,
  settings: SynthesisSettings,
): SpeechParameters {
  const sourceFrames: number[] = [];
  const labels = parameters.labels.map((label, index) => {
    const startFrame = sourceFrames.length;
    const durationMs =
      kind === 'kana'
        ? getKanaDurationMs(label, parameters.labels)
        : getSentenceDurationMs(label, parameters.labels[index + 1]);
    const frameCount = Math.round(
      (durationMs * getDurationScale(label, settings)) / VOICE_FORMAT.frameMs,
    );
    sourceFrames.push(...listSourceFrames(label, frameCount));
    return { ...label, startFrame, endFrame: sourceFrames.length };
  });
  return {
    ...parameters,
    labels,
    pitch: sourceFrames.map((frame) => parameters.pitch[Math.floor(frame)] ?? 0),
    cepstrum: sourceFrames.map((frame) => interpolateCepstrum(parameters.cepstrum, frame)),
  };
}
