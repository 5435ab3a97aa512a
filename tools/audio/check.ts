/** Measures every encoded clip and prints a report. With `--remake`, first remakes the outliers. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { groupBy, mapValues, meanBy } from 'es-toolkit';

import { listClips, listVariants, type ClipKind } from './clipCatalog';
import { getFilePath } from './manifest';
import { measureClips, type MeasuredClip } from './measurement';
import { isOutlier, remakeOutliers } from './remake';

function formatPercentage(rate: number): string {
  return `${(rate * 100).toFixed(1)}%`;
}

function selectKind(clips: MeasuredClip[], kind: ClipKind): MeasuredClip[] {
  return clips.filter(({ variant }) => variant.clip.kind === kind);
}

function formatIdentifiedCount(clips: MeasuredClip[]): string {
  return `${clips.filter((clip) => !clip.isMisidentified).length}/${clips.length}`;
}

function summarizeClips(clips: MeasuredClip[]): Record<string, string | number> {
  const phrases = selectKind(clips, 'phrase');
  return {
    'mora error': formatPercentage(meanBy(phrases, (clip) => clip.moraErrorRate)),
    phrases: formatIdentifiedCount(phrases),
    numbers: formatIdentifiedCount(selectKind(clips, 'number')),
    'signal defects': clips.filter((clip) => clip.defects.length > 0).length,
    outliers: clips.filter(isOutlier).length,
  };
}

function formatOutlier(clip: MeasuredClip): string {
  const findings = [...clip.defects];
  if (clip.isMisidentified) findings.push(`identified as "${clip.identifiedAs}"`);
  if (clip.moraErrorRate > 0) findings.push(`mora error ${formatPercentage(clip.moraErrorRate)}`);
  return `${clip.variant.path}: ${findings.join(', ')}`;
}

function measureAllClips(): Promise<MeasuredClip[]> {
  const variants = listClips().flatMap(listVariants);
  return measureClips(
    variants.map((variant) => ({ variant, mp3: readFileSync(getFilePath(variant)) })),
  );
}

async function checkAudio(): Promise<void> {
  const { values } = parseArgs({ options: { remake: { type: 'boolean' } } });
  if (values.remake) await remakeOutliers(await measureAllClips());

  const clips = await measureAllClips();
  const groups = groupBy(clips, ({ variant }) => `${variant.voice} ${variant.speed}`);
  console.log(clips.filter(isOutlier).map(formatOutlier).join('\n'));
  console.table(mapValues(groups, summarizeClips));
  if (clips.some((clip) => clip.defects.length > 0)) process.exitCode = 1;
}

void checkAudio();
