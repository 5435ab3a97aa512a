import { memoize, zip } from 'es-toolkit';
import pMap from 'p-map';

import type { ClipVariant } from './clipCatalog';
import { createClipLabels } from './clipLabels';
import { isRecording, readManifest, saveVariant } from './manifest';
import { measureClips, type EncodedClip, type MeasuredClip } from './measurement';
import { getSynthesisSettings, REMAKE_SETTINGS } from './settings';
import { synthesizeClip } from './synthesis';
import { CONCURRENCY } from './system';

const MAX_MORA_ERROR_RATE = 0.6;

const getLabels = memoize(createClipLabels);

export function isOutlier({ defects, isMisidentified, moraErrorRate }: MeasuredClip): boolean {
  return defects.length > 0 || isMisidentified || moraErrorRate > MAX_MORA_ERROR_RATE;
}

function isImprovement(candidate: MeasuredClip, current: MeasuredClip): boolean {
  if (candidate.defects.length !== current.defects.length) {
    return candidate.defects.length < current.defects.length;
  }
  if (candidate.isMisidentified !== current.isMisidentified) return current.isMisidentified;
  return candidate.moraErrorRate < current.moraErrorRate;
}

async function synthesizeCandidate(
  variant: ClipVariant,
  remakeIndex: number,
): Promise<EncodedClip> {
  const labels = await getLabels(variant.clip);
  const settings = getSynthesisSettings(variant, remakeIndex);
  return { variant, mp3: await synthesizeClip(labels, variant.clip.kind, settings) };
}

/** Tries each of `REMAKE_SETTINGS` on the remaining outliers, and saves every improvement. */
export async function remakeOutliers(clips: MeasuredClip[]): Promise<void> {
  const manifest = readManifest();
  let outliers = clips.filter((clip) => isOutlier(clip) && !isRecording(manifest, clip.variant));

  for (const remakeIndex of REMAKE_SETTINGS.keys()) {
    const candidates = await pMap(
      outliers,
      ({ variant }) => synthesizeCandidate(variant, remakeIndex),
      { concurrency: CONCURRENCY },
    );
    const bestClips: MeasuredClip[] = [];
    for (const [current, candidate] of zip(outliers, await measureClips(candidates))) {
      const isBetter = isImprovement(candidate, current);
      if (isBetter) {
        const labels = await getLabels(candidate.variant.clip);
        saveVariant(manifest, candidate.variant, labels, candidate.mp3, remakeIndex);
      }
      bestClips.push(isBetter ? candidate : current);
    }
    outliers = bestClips.filter(isOutlier);
  }
}
