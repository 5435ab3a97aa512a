import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  measurePeak,
  measureSpeechLevel,
  measureWindowLevels,
  WINDOW_SAMPLE_COUNT,
} from './levels';
import { OUTPUT_FORMAT, VOICE_FORMAT } from './settings';
import { parseFloat32, runCommand } from './system';

const FILTER_INPUT_PEAK = 0.5;
/** Leading and trailing windows further than this below the speech level are removed. */
const TRIM_THRESHOLD_DB = 36;
const FADE_IN_SECONDS = 0.005;
const FADE_OUT_SECONDS = 0.025;
const PEAK_LIMIT = 0.79;

const SOX_EFFECTS = [
  // Phase dispersion lowers the crest factor of pulse-excited speech.
  'allpass 300 0.7q allpass 700 0.7q',
  // 1.5:1 compression keeps sentence endings audible in noise.
  'compand 0.01,0.08 6:-70,-70,-55,-55,-42,-36,0,-8 0 -30 0.01',
  `rate ${OUTPUT_FORMAT.sampleRate}`,
];

async function filterWaveform(
  waveform: Float32Array,
  equalizer: string,
  directory: string,
): Promise<Float32Array> {
  const inputPath = path.join(directory, 'waveform.f32');
  const gain = FILTER_INPUT_PEAK / measurePeak(waveform);
  await writeFile(
    inputPath,
    waveform.map((sample) => sample * gain),
  );
  const output = await runCommand('sox', [
    ...['-r', VOICE_FORMAT.sampleRate, '-c', 1, inputPath, '-t', 'f32', '-'],
    ...[equalizer, ...SOX_EFFECTS].flatMap((effect) => effect.split(' ')),
  ]);
  return parseFloat32(output);
}

function trimSilence(samples: Float32Array): Float32Array {
  const threshold = measureSpeechLevel(samples) - TRIM_THRESHOLD_DB;
  const levels = measureWindowLevels(samples);
  const firstWindow = levels.findIndex((level) => level > threshold);
  const lastWindow = levels.findLastIndex((level) => level > threshold);
  // One extra leading window keeps the fade-in off a plosive's burst.
  const start = Math.max(firstWindow - 1, 0) * WINDOW_SAMPLE_COUNT;
  return samples.slice(start, (lastWindow + 1) * WINDOW_SAMPLE_COUNT);
}

/** Filters, trims, normalizes and fades `waveform`, and returns it as MP3 data. */
export async function masterWaveform(
  waveform: Float32Array,
  equalizer: string,
  directory: string,
): Promise<Buffer> {
  const { sampleRate, bitrate, speechLevelDb } = OUTPUT_FORMAT;
  const samples = trimSilence(await filterWaveform(waveform, equalizer, directory));
  const fadeOutStart = samples.length / sampleRate - FADE_OUT_SECONDS;
  const filters = [
    `volume=${speechLevelDb - measureSpeechLevel(samples)}dB`,
    `alimiter=limit=${PEAK_LIMIT}:attack=2:release=20:level=false:latency=true`,
    `afade=type=in:duration=${FADE_IN_SECONDS}`,
    `afade=type=out:start_time=${fadeOutStart}:duration=${FADE_OUT_SECONDS}`,
  ];

  const inputPath = path.join(directory, 'trimmed.f32');
  const outputPath = path.join(directory, 'clip.mp3');
  await writeFile(inputPath, samples);
  await runCommand('ffmpeg', [
    ...['-v', 'error', '-f', 'f32le', '-ar', sampleRate, '-i', inputPath, '-af', filters.join(',')],
    ...['-b:a', bitrate, '-id3v2_version', 0, outputPath],
  ]);
  return readFile(outputPath);
}
