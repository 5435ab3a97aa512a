import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk } from 'es-toolkit';

import type { Label } from './labels';
import { CACHE_DIRECTORY } from './paths';
import { VOICE_FORMAT, type VoiceSettings } from './settings';
import { parseFloat32, runCommand } from './system';

export interface TimedLabel extends Label {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

export interface SpeechParameters {
  labels: TimedLabel[];
  /** Fundamental frequency of each frame in Hz, 0 when unvoiced. */
  pitch: number[];
  /** FIR filter that separates the periodic band of the excitation from the noise band. */
  lowPassTaps: Float32Array;
  /** Mel-cepstrum of each frame. Coefficient 0 is the natural logarithm of the gain. */
  cepstrum: number[][];
}

/** Label files give time in units of 100 ns. */
const TICKS_PER_FRAME = VOICE_FORMAT.frameMs * 10_000;

/** The engine's waveform is unused, so one sample per frame minimizes its vocoding time. */
const PARAMETERS_ONLY_ARGS = ['-s', 1000 / VOICE_FORMAT.frameMs, '-p', 1];

function parseTiming(labels: Label[], durationText: string): TimedLabel[] {
  const rows = durationText.split('\n');
  return labels.map((label, index) => {
    const [start, end, text] = rows[index]?.split(' ') ?? [];
    if (text !== label.text) {
      throw new Error(`hts_engine label ${index} is "${text}", expected "${label.text}"`);
    }
    return {
      ...label,
      startFrame: Number(start) / TICKS_PER_FRAME,
      endFrame: Number(end) / TICKS_PER_FRAME,
    };
  });
}

/** Predicts timing, spectrum and pitch at the voice's own speed. */
export async function generateParameters(
  labels: Label[],
  settings: VoiceSettings,
  directory: string,
): Promise<SpeechParameters> {
  const labelPath = path.join(directory, 'input.lab');
  const durationPath = path.join(directory, 'durations.lab');
  const cepstrumPath = path.join(directory, 'cepstrum.f32');
  const logPitchPath = path.join(directory, 'log-pitch.f32');
  const lowPassPath = path.join(directory, 'low-pass.f32');
  await writeFile(labelPath, labels.map((label) => label.text).join('\n'));
  await runCommand('hts_engine', [
    ...['-m', path.join(CACHE_DIRECTORY, settings.voiceFile)],
    ...['-b', settings.postfilter, '-jm', settings.spectrumVarianceWeight],
    ...['-od', durationPath, '-om', cepstrumPath, '-of', logPitchPath, '-ol', lowPassPath],
    ...PARAMETERS_ONLY_ARGS,
    labelPath,
  ]);
  return {
    labels: parseTiming(labels, await readFile(durationPath, 'utf8')),
    // An unvoiced frame holds -1e10, whose exponential is 0.
    pitch: Array.from(parseFloat32(await readFile(logPitchPath)), Math.exp),
    lowPassTaps: parseFloat32(await readFile(lowPassPath)).slice(0, VOICE_FORMAT.lowPassTapCount),
    cepstrum: chunk(
      [...parseFloat32(await readFile(cepstrumPath))],
      VOICE_FORMAT.cepstrumOrder + 1,
    ),
  };
}
