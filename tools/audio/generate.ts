/** Synthesizes missing and outdated clips, and removes clips that the content no longer has. */
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';
import pMap from 'p-map';

import { listClips, listVariants, type Clip, type ClipVariant } from './clipCatalog';
import { createClipLabels } from './clipLabels';
import type { Label } from './labels';
import {
  computeInputHash,
  getFilePath,
  isRecording,
  readManifest,
  saveVariant,
  writeManifest,
  type Manifest,
} from './manifest';
import { AUDIO_DIRECTORY } from './paths';
import { getSynthesisSettings } from './settings';
import { synthesizeClip } from './synthesis';
import { CONCURRENCY } from './system';

function removeObsoleteFiles(manifest: Manifest, clips: Clip[]): void {
  const expectedPaths = clips.flatMap(listVariants).map((variant) => variant.path);
  for (const obsoletePath of difference([...manifest.keys()], expectedPaths)) {
    rmSync(path.join(AUDIO_DIRECTORY, obsoletePath), { force: true });
    manifest.delete(obsoletePath);
    console.log(`Removed ${obsoletePath}`);
  }
  writeManifest(manifest);
}

async function updateVariant(
  manifest: Manifest,
  variant: ClipVariant,
  labels: Label[],
): Promise<void> {
  if (isRecording(manifest, variant)) {
    console.log(`Kept recording ${variant.path}`);
    return;
  }
  const entry = manifest.get(variant.path);
  const hasSameInput = entry?.input === computeInputHash(variant, labels, entry?.remakeIndex);
  if (hasSameInput && existsSync(getFilePath(variant))) return;

  const remakeIndex = hasSameInput ? entry.remakeIndex : undefined;
  const mp3 = await synthesizeClip(
    labels,
    variant.clip.kind,
    getSynthesisSettings(variant, remakeIndex),
  );
  saveVariant(manifest, variant, labels, mp3, remakeIndex);
  console.log(`Synthesized ${variant.path}`);
}

/** Reports a failure without stopping the other clips. */
async function updateClip(manifest: Manifest, clip: Clip): Promise<void> {
  try {
    const labels = await createClipLabels(clip);
    for (const variant of listVariants(clip)) await updateVariant(manifest, variant, labels);
  } catch (error) {
    console.error(`${clip.id}: ${String(error)}`);
    process.exitCode = 1;
  }
}

async function generateAudio(): Promise<void> {
  const manifest = readManifest();
  const clips = listClips();
  removeObsoleteFiles(manifest, clips);
  await pMap(clips, (clip) => updateClip(manifest, clip), { concurrency: CONCURRENCY });
}

void generateAudio();
