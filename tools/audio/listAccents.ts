/** Prints the accent notation of every phrase and number clip as tab-separated rows. */
import pMap from 'p-map';

import { listClips, type Clip } from './clipCatalog';
import { CONCURRENCY } from './system';
import { analyzeText } from './textAnalysis';

async function formatRow(clip: Clip): Promise<string> {
  const notation = clip.notation ?? (await analyzeText(clip.japanese)).notation;
  return [clip.id, clip.japanese, notation].join('\t');
}

async function listAccents(): Promise<void> {
  const clips = listClips().filter((clip) => clip.kind !== 'kana');
  const rows = await pMap(clips, formatRow, { concurrency: CONCURRENCY });
  console.log(rows.join('\n'));
}

void listAccents();
