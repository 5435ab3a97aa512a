import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ClipVariant } from './clipCatalog';
import type { Label } from './labels';
import { AUDIO_DIRECTORY, MANIFEST_PATH } from './paths';
import { getSynthesisSettings, OUTPUT_FORMAT, PIPELINE_VERSION } from './settings';
import { computeHash } from './system';

export interface ManifestEntry {
  /** Hash of the labels and settings. */
  input: string;
  /** Hash of the MP3 data. */
  output: string;
  /** Index into `REMAKE_SETTINGS`. Absent when the clip uses the default settings. */
  remakeIndex?: number;
}

/** Entries of the synthesized files, by variant path. */
export type Manifest = Map<string, ManifestEntry>;

function writeFileAtomically(filePath: string, data: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.partial`, data);
  renameSync(`${filePath}.partial`, filePath);
}

export function readManifest(): Manifest {
  const entries = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Record<string, ManifestEntry>;
  return new Map(Object.entries(entries));
}

export function writeManifest(manifest: Manifest): void {
  const entries = [...manifest].sort(([left], [right]) => (left < right ? -1 : 1));
  writeFileAtomically(MANIFEST_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

export function computeInputHash(
  variant: ClipVariant,
  labels: Label[],
  remakeIndex?: number,
): string {
  const settings = getSynthesisSettings(variant, remakeIndex);
  return computeHash(JSON.stringify([PIPELINE_VERSION, OUTPUT_FORMAT, settings, labels]));
}

export function getFilePath(variant: ClipVariant): string {
  return path.join(AUDIO_DIRECTORY, variant.path);
}

/** A recording is any existing file whose data this tool did not write. */
export function isRecording(manifest: Manifest, variant: ClipVariant): boolean {
  const filePath = getFilePath(variant);
  if (!existsSync(filePath)) return false;
  return computeHash(readFileSync(filePath)) !== manifest.get(variant.path)?.output;
}

/** Writes the file and its manifest entry, so that an interrupted run can resume. */
export function saveVariant(
  manifest: Manifest,
  variant: ClipVariant,
  labels: Label[],
  mp3: Buffer,
  remakeIndex?: number,
): void {
  const input = computeInputHash(variant, labels, remakeIndex);
  manifest.set(variant.path, { input, output: computeHash(mp3), remakeIndex });
  // In this order, an interruption leaves a missing file, never one mistaken for a recording.
  rmSync(getFilePath(variant), { force: true });
  writeManifest(manifest);
  writeFileAtomically(getFilePath(variant), mp3);
}
