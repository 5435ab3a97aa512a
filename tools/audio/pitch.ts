import type { ClipKind } from './clipCatalog';
import type { SpeechParameters, TimedLabel } from './htsEngine';
import type { VoiceSettings } from './settings';
import { DECAY_FRAME_COUNT, findQuestionNuclei, getFrameAt, getKanaNuclei } from './timing';

interface ToneTarget {
  frame: number;
  tone: number;
}

/**
 * Weight of the rule tones against the voice's predicted contour. The prediction adds natural
 * variation, but alone it misplaces accents (どうぞ) and rises after statements (ください).
 */
const TONE_WEIGHT = 0.7;
/** Positions of a tone target within a vowel, and within the consonant of a devoiced mora. */
const TONE_POSITION = 0.65;
const DEVOICED_TONE_POSITION = 0.4;
const VOICED_PHONEME_PATTERN = /^([aiueoNjvwyz]|[bdgmnr]y?)$/;
const QUESTION_RISE_SEMITONES = 7;
const KANA_FALL_SEMITONES = 4;

function transposePitch(hertz: number, semitones: number): number {
  return hertz * 2 ** (semitones / 12);
}

function findNearestVoicedPitch(pitch: number[], frame: number): number {
  for (let offset = 0; offset < pitch.length; offset += 1) {
    const hertz = pitch[frame + offset] || pitch[frame - offset];
    if (hertz) return hertz;
  }
  throw new RangeError('pitch has no voiced frame');
}

/** Returns a curve from 0 to 1 that starts flat and steepens toward `endFrame`. */
function getEasedProgress(frame: number, startFrame: number, endFrame: number): number {
  const progress = (frame - startFrame) / (endFrame - startFrame);
  return Math.min(Math.max(progress, 0), 1) ** 2;
}

/** Neither voice models questions, so the rise replaces the contour of the last nucleus. */
function addQuestionRise(pitch: number[], { startFrame, endFrame }: TimedLabel): number[] {
  const lowestHertz = Math.min(...pitch.slice(startFrame, endFrame));
  return pitch.map((hertz, frame) => {
    if (frame < startFrame || frame >= endFrame + DECAY_FRAME_COUNT) return hertz;
    const progress = getEasedProgress(frame, startFrame, endFrame);
    return transposePitch(lowestHertz, QUESTION_RISE_SEMITONES * progress);
  });
}

function isVoicedFrame({ labels, pitch }: SpeechParameters, frame: number): boolean {
  const label = labels.find(({ endFrame }) => frame < endFrame);
  return pitch[frame] !== 0 || VOICED_PHONEME_PATTERN.test(label?.phoneme ?? '');
}

function listToneTargets(labels: TimedLabel[]): ToneTarget[] {
  return labels.flatMap((label, index) => {
    const { tone } = label;
    if (tone === undefined) return [];
    if (!/^[IU]$/.test(label.phoneme)) return { tone, frame: getFrameAt(label, TONE_POSITION) };
    // An early target makes the movement toward a devoiced mora audible in the preceding vowel.
    return { tone, frame: getFrameAt(labels[index - 1] ?? label, DEVOICED_TONE_POSITION) };
  });
}

/** Joins the targets with half-cosine curves. */
function interpolateTone(targets: ToneTarget[], frame: number): number {
  const before = targets.findLast((target) => target.frame <= frame);
  const after = targets.find((target) => target.frame > frame);
  if (!before || !after) return (before ?? after)?.tone ?? 0;
  const progress = (frame - before.frame) / (after.frame - before.frame);
  return before.tone + ((after.tone - before.tone) * (1 - Math.cos(Math.PI * progress))) / 2;
}

function buildSentencePitch(parameters: SpeechParameters, settings: VoiceSettings): number[] {
  const { labels, pitch } = parameters;
  const targets = listToneTargets(labels);
  const contour = pitch.map((_, frame) => {
    if (!isVoicedFrame(parameters, frame)) return 0;
    const predictedHertz = transposePitch(
      findNearestVoicedPitch(pitch, frame),
      settings.pitchShiftSemitones,
    );
    const toneHertz = transposePitch(settings.basePitchHz, interpolateTone(targets, frame));
    return toneHertz ** TONE_WEIGHT * predictedHertz ** (1 - TONE_WEIGHT);
  });
  return findQuestionNuclei(labels).reduce(addQuestionRise, contour);
}

/** Every lone kana gets the same gentle fall. The predicted contour rises like a question. */
function buildKanaPitch(parameters: SpeechParameters, settings: VoiceSettings): number[] {
  const [{ startFrame }, { endFrame }] = getKanaNuclei(parameters.labels);
  return parameters.pitch.map((_, frame) => {
    if (frame < startFrame && !isVoicedFrame(parameters, frame)) return 0;
    const progress = getEasedProgress(frame, startFrame, endFrame);
    return transposePitch(settings.kanaPitchHz, -KANA_FALL_SEMITONES * progress);
  });
}

/** Returns the pitch of each frame in Hz. Every frame of a nucleus is voiced. */
export function adjustPitch(
  parameters: SpeechParameters,
  kind: ClipKind,
  settings: VoiceSettings,
): number[] {
  return kind === 'kana'
    ? buildKanaPitch(parameters, settings)
    : buildSentencePitch(parameters, settings);
}
