/** The voices fade out before a pause, which would hide a question's rise or a kana's vowel. */
import type { ClipKind } from './clipCatalog';
import type { SpeechParameters } from './htsEngine';
import { DECAY_FRAME_COUNT, findQuestionNuclei, getFrameAt, getKanaNuclei } from './timing';

interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Positions within a nucleus at which the vowel is steady and has not begun to fade. */
const QUESTION_HOLD_POSITION = 0.25;
const KANA_HOLD_POSITION = 0.8;

const RELEASE_FRAME_COUNT = 16;
/** Natural logarithm of the attenuation at the end of the release, about 35 dB. */
const RELEASE_LOG_GAIN = -4;

/** Repeats the spectrum of `startFrame` through the range, then fades it out. */
function holdSpectrum(cepstrum: number[][], { startFrame, endFrame }: FrameRange): number[][] {
  const [logGain = 0, ...envelope] = cepstrum[startFrame] ?? [];
  const releaseEndFrame = endFrame + DECAY_FRAME_COUNT;
  return cepstrum.map((coefficients, frame) => {
    if (frame < startFrame || frame >= releaseEndFrame) return coefficients;
    const releaseProgress = Math.max(1 - (releaseEndFrame - frame) / RELEASE_FRAME_COUNT, 0);
    return [logGain + RELEASE_LOG_GAIN * releaseProgress ** 2, ...envelope];
  });
}

function findHoldRanges({ labels }: SpeechParameters, kind: ClipKind): FrameRange[] {
  if (kind !== 'kana') {
    return findQuestionNuclei(labels).map((nucleus) => ({
      startFrame: getFrameAt(nucleus, QUESTION_HOLD_POSITION),
      endFrame: nucleus.endFrame,
    }));
  }
  const [first, second] = getKanaNuclei(labels);
  return [{ startFrame: getFrameAt(first, KANA_HOLD_POSITION), endFrame: second.endFrame }];
}

export function sustainFinalNuclei(parameters: SpeechParameters, kind: ClipKind): number[][] {
  return findHoldRanges(parameters, kind).reduce(holdSpectrum, parameters.cepstrum);
}
