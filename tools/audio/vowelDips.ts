/** The male voice loses up to 30 dB of its first formant in the middle of a lone う or い. */
import { computePeakLogGain, interpolateCoefficients } from './cepstrum';
import type { SpeechParameters } from './htsEngine';
import { getKanaNuclei } from './timing';

/** Natural logarithm of the largest dip that is kept, about 6 dB. */
const MAX_DIP_LOG_GAIN = 0.7;

function interpolateDips(frames: number[][]): number[][] {
  const logGains = frames.map(computePeakLogGain);
  const dipFlags = logGains.map((logGain, index) => {
    const peakBefore = Math.max(...logGains.slice(0, index));
    const peakAfter = Math.max(...logGains.slice(index + 1));
    return Math.min(peakBefore, peakAfter) - logGain > MAX_DIP_LOG_GAIN;
  });
  return frames.map((coefficients, index) => {
    if (!dipFlags[index]) return coefficients;
    const start = dipFlags.lastIndexOf(false, index);
    const end = dipFlags.indexOf(false, index);
    return interpolateCoefficients(
      frames[start] ?? [],
      frames[end] ?? [],
      (index - start) / (end - start),
    );
  });
}

export function removeVowelDips(parameters: SpeechParameters): SpeechParameters {
  const [{ startFrame }, { endFrame }] = getKanaNuclei(parameters.labels);
  const frames = interpolateDips(parameters.cepstrum.slice(startFrame, endFrame));
  return {
    ...parameters,
    cepstrum: parameters.cepstrum.toSpliced(startFrame, frames.length, ...frames),
  };
}
