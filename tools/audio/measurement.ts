import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk, groupBy, memoize, zip } from 'es-toolkit';
import pMap from 'p-map';

import { listClips, type ClipKind, type ClipVariant } from './clipCatalog';
import { createIdentificationGrammar, getGrammarWord, MORA_LOOP_GRAMMAR } from './grammars';
import { computeMoraErrorRate } from './moraError';
import { CACHE_DIRECTORY } from './paths';
import { recognizeFiles, RECOGNIZER_SAMPLE_RATE } from './recognizer';
import { OUTPUT_FORMAT } from './settings';
import { findSignalDefects } from './signalChecks';
import {
  computeHash,
  CONCURRENCY,
  parseFloat32,
  runCommand,
  runInTemporaryDirectory,
} from './system';

export interface EncodedClip {
  variant: ClipVariant;
  mp3: Buffer;
}

interface Measurement {
  defects: string[];
  /** The recognizer's choice among all clips of the same kind. Empty for kana. */
  identifiedAs: string;
  isMisidentified: boolean;
  /** Measured for phrases only, and 0 for other kinds. */
  moraErrorRate: number;
}

export type MeasuredClip = EncodedClip & Measurement;

const BATCH_SIZE = 40;
const MEASUREMENT_DIRECTORY = path.join(CACHE_DIRECTORY, 'measurements');

/** The silence models need context on both sides, and a noise floor instead of digital zero. */
const RECOGNIZER_EFFECTS = `gain -6 rate ${RECOGNIZER_SAMPLE_RATE} pad 0.2 0.2 dither -p 12`.split(
  ' ',
);

const getIdentificationGrammar = memoize((kind: ClipKind) =>
  createIdentificationGrammar(listClips().filter((clip) => clip.kind === kind)),
);

function getCachePath({ variant, mp3 }: EncodedClip): string {
  const inputs = [variant, getIdentificationGrammar(variant.clip.kind), computeHash(mp3)];
  return path.join(MEASUREMENT_DIRECTORY, `${computeHash(JSON.stringify(inputs))}.json`);
}

/** Returns the path of each clip's raw 32-bit float samples. */
async function decodeBatch(batch: EncodedClip[], directory: string): Promise<string[]> {
  const inputArgs: string[] = [];
  const outputArgs: (string | number)[] = [];
  const rawPaths: string[] = [];
  for (const [index, { mp3 }] of batch.entries()) {
    const mp3Path = path.join(directory, `${index}.mp3`);
    const rawPath = path.join(directory, `${index}.f32`);
    await writeFile(mp3Path, mp3);
    inputArgs.push('-i', mp3Path);
    outputArgs.push(
      '-map',
      `${index}:a`,
      '-ac',
      1,
      '-ar',
      OUTPUT_FORMAT.sampleRate,
      '-f',
      'f32le',
      rawPath,
    );
    rawPaths.push(rawPath);
  }
  await runCommand('ffmpeg', ['-v', 'error', ...inputArgs, ...outputArgs]);
  return rawPaths;
}

async function convertForRecognizer(rawPath: string): Promise<string> {
  const wavPath = `${rawPath}.wav`;
  await runCommand('sox', [
    ...['-R', '-r', OUTPUT_FORMAT.sampleRate, '-c', 1, rawPath, '-b', 16, wavPath],
    ...RECOGNIZER_EFFECTS,
  ]);
  return wavPath;
}

/** Writes the measurements to the cache. All clips of `batch` must share a voice and a kind. */
async function measureBatch(batch: EncodedClip[], directory: string): Promise<void> {
  if (!batch[0]) return;
  const {
    voice,
    clip: { kind },
  } = batch[0].variant;
  const rawPaths = await decodeBatch(batch, directory);
  const wavPaths = await pMap(rawPaths, convertForRecognizer, { concurrency: 1 });
  // The recognizer is too unreliable on a lone syllable to judge one.
  const choices =
    kind === 'kana' ? [] : await recognizeFiles(wavPaths, getIdentificationGrammar(kind), voice);
  const transcripts =
    kind === 'phrase' ? await recognizeFiles(wavPaths, MORA_LOOP_GRAMMAR, voice) : [];

  for (const [index, [encoded, rawPath]] of zip(batch, rawPaths).entries()) {
    const { clip } = encoded.variant;
    const transcript = transcripts[index];
    const measurement: Measurement = {
      defects: findSignalDefects(parseFloat32(await readFile(rawPath)), encoded.variant),
      identifiedAs: choices[index] ?? '',
      isMisidentified: kind !== 'kana' && choices[index] !== getGrammarWord(clip),
      moraErrorRate:
        transcript === undefined ? 0 : computeMoraErrorRate(clip.pronunciation, transcript),
    };
    await writeFile(getCachePath(encoded), JSON.stringify(measurement));
  }
}

async function readMeasurement(encoded: EncodedClip): Promise<MeasuredClip> {
  const measurement = JSON.parse(await readFile(getCachePath(encoded), 'utf8')) as Measurement;
  return { ...encoded, ...measurement };
}

/** Returns results in the order of `clips`. Results are cached, so an interrupted run resumes. */
export async function measureClips(clips: EncodedClip[]): Promise<MeasuredClip[]> {
  await mkdir(MEASUREMENT_DIRECTORY, { recursive: true });
  const uncachedClips = clips.filter((clip) => !existsSync(getCachePath(clip)));
  const groups = groupBy(uncachedClips, ({ variant }) => `${variant.voice} ${variant.clip.kind}`);
  const batches = Object.values(groups).flatMap((group) => chunk(group, BATCH_SIZE));
  await pMap(
    batches,
    (batch) => runInTemporaryDirectory((directory) => measureBatch(batch, directory)),
    { concurrency: CONCURRENCY },
  );
  return pMap(clips, readMeasurement, { concurrency: CONCURRENCY });
}
