import type { ClipKind } from './clipCatalog';
import { generateParameters, type SpeechParameters, type TimedLabel } from './htsEngine';
import type { Label } from './labels';
import { masterWaveform } from './mastering';
import { adjustPitch } from './pitch';
import { addPrevoicing } from './prevoicing';
import { VOICE_FORMAT, type SynthesisSettings } from './settings';
import { sustainFinalNuclei } from './sustain';
import { runInTemporaryDirectory } from './system';
import { adjustTiming, DECAY_FRAME_COUNT, getKanaNuclei } from './timing';
import { renderWaveform } from './vocoder';
import { removeVowelDips } from './vowelDips';

const ONSET_FRAME_COUNT = 3;

/** Removes the carrier sentence that follows a lone kana. */
function removeCarrier(parameters: SpeechParameters): SpeechParameters {
  const [, { endFrame }] = getKanaNuclei(parameters.labels);
  return {
    ...parameters,
    labels: parameters.labels.filter((label) => label.endFrame <= endFrame),
    pitch: parameters.pitch.slice(0, endFrame + DECAY_FRAME_COUNT),
    cepstrum: parameters.cepstrum.slice(0, endFrame + DECAY_FRAME_COUNT),
  };
}

/** Removes the outer silences, in which the voices reproduce room and breath noise. */
function cropToSpeech(waveform: Float32Array, labels: TimedLabel[]): Float32Array {
  const spokenLabels = labels.filter(({ phoneme }) => phoneme !== 'sil');
  const startFrame = Math.min(...spokenLabels.map((label) => label.startFrame)) - ONSET_FRAME_COUNT;
  const endFrame = Math.max(...spokenLabels.map((label) => label.endFrame)) + DECAY_FRAME_COUNT;
  return waveform.slice(startFrame * VOICE_FORMAT.framePeriod, endFrame * VOICE_FORMAT.framePeriod);
}

/** Returns MP3 data. The output is deterministic. */
export function synthesizeClip(
  labels: Label[],
  kind: ClipKind,
  settings: SynthesisSettings,
): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const predicted = await generateParameters(labels, settings, directory);
    const timed = adjustTiming(predicted, kind, settings);
    const parameters =
      kind === 'kana' ? addPrevoicing(removeVowelDips(removeCarrier(timed))) : timed;
    const pitch = adjustPitch(parameters, kind, settings);
    const cepstrum = sustainFinalNuclei(parameters, kind);
    const waveform = await renderWaveform({ ...parameters, pitch, cepstrum }, directory);
    return masterWaveform(cropToSpeech(waveform, parameters.labels), settings.equalizer, directory);
  });
}
