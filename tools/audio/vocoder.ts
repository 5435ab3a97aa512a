/** hts_engine accepts no pitch input, so the waveform is rendered with SPTK's MLSA filter. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { SpeechParameters } from './htsEngine';
import { VOICE_FORMAT } from './settings';
import { parseFloat32, runCommand } from './system';

const { sampleRate, framePeriod, cepstrumOrder, allPassConstant } = VOICE_FORMAT;
const NOISE_SEED = 1;
const PADE_ORDER = 5;

/**
 * Unvoiced frames are unit-power noise. In voiced frames, a unit-power pulse train replaces
 * the noise within the passband of `lowPassTaps`.
 */
function buildExcitation(
  { pitch, lowPassTaps }: SpeechParameters,
  noise: Float32Array,
): Float32Array {
  const excitation = noise.slice();
  const centerTap = (lowPassTaps.length - 1) / 2;
  let phase = 1;

  noise.forEach((noiseSample, index) => {
    const hertz = pitch[Math.floor(index / framePeriod)];
    if (!hertz) {
      phase = 1;
      return;
    }
    const pulse = phase >= 1 ? Math.sqrt(sampleRate / hertz) : 0;
    phase = (phase % 1) + hertz / sampleRate;
    for (let tap = 0; tap < lowPassTaps.length; tap += 1) {
      const target = index + tap - centerTap;
      excitation[target] =
        (excitation[target] ?? 0) + (pulse - noiseSample) * (lowPassTaps[tap] ?? 0);
    }
  });
  return excitation;
}

/** Returns samples at `VOICE_FORMAT.sampleRate`, with arbitrary gain. */
export async function renderWaveform(
  parameters: SpeechParameters,
  directory: string,
): Promise<Float32Array> {
  const sampleCount = parameters.pitch.length * framePeriod;
  const noise = await runCommand('sptk', ['nrand', '-l', sampleCount, '-s', NOISE_SEED]);
  const excitationPath = path.join(directory, 'excitation.f32');
  const cepstrumPath = path.join(directory, 'filter.f32');
  await writeFile(cepstrumPath, Float32Array.from(parameters.cepstrum.flat()));
  await writeFile(excitationPath, buildExcitation(parameters, parseFloat32(noise)));

  const waveform = await runCommand('sptk', [
    ...['mlsadf', '-m', cepstrumOrder, '-a', allPassConstant, '-p', framePeriod, '-P', PADE_ORDER],
    cepstrumPath,
    excitationPath,
  ]);
  return parseFloat32(waveform);
}
