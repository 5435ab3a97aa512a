/** After silence the voices omit the murmur that distinguishes a lone ば from ぱ. */
import { range, sum } from 'es-toolkit';

import { computePeakLogGain } from './cepstrum';
import type { SpeechParameters } from './htsEngine';
import { VOICE_FORMAT } from './settings';
import { getFrameAt, getKanaNuclei } from './timing';

const VOICED_OBSTRUENT_PATTERN = /^([bdg]y?|[jvz])$/;
/** Position within the consonant that precedes its burst or friction. */
const CLOSURE_END_POSITION = 0.55;
/** Natural logarithm of the murmur's gain relative to the vowel's spectral peak, about -13 dB. */
const MURMUR_LOG_GAIN = -1.5;

/** Cepstrum of a low-pass filter with three poles at 0.85, without its gain coefficient. */
const MURMUR_ENVELOPE = range(1, VOICE_FORMAT.cepstrumOrder + 1).map(
  (order) => (3 * 0.85 ** order) / order,
);

/** Fills the silent closure of a kana's voiced obstruent with a low-frequency murmur. */
export function addPrevoicing(parameters: SpeechParameters): SpeechParameters {
  const { labels, cepstrum } = parameters;
  const consonant = labels[1];
  if (!consonant || !VOICED_OBSTRUENT_PATTERN.test(consonant.phoneme)) return parameters;

  const [nucleus] = getKanaNuclei(labels);
  const logGain = computePeakLogGain(cepstrum[nucleus.endFrame] ?? []) + MURMUR_LOG_GAIN;
  const murmur = [logGain - sum(MURMUR_ENVELOPE), ...MURMUR_ENVELOPE];
  const closureEndFrame = getFrameAt(consonant, CLOSURE_END_POSITION);
  return {
    ...parameters,
    cepstrum: cepstrum.map((coefficients, frame) =>
      frame >= consonant.startFrame && frame < closureEndFrame ? murmur : coefficients,
    ),
  };
}
