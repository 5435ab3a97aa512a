import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

export const EXPORT_DIRECTORY = 'dist/phones';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function getFileSizeMb(filePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, filePath)).size / 1e6;
}

/** Sums the files that the export's metadata lists for each platform. It lists no source map. */
export function measurePhoneSizes() {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return mapValues(metadata.fileMetadata, ({ bundle, assets }) => {
    const bundleMb = getFileSizeMb(bundle);
    const assetsMb = sumBy(uniq(assets.map((asset) => asset.path)), getFileSizeMb);
    return { 'bundle MB': bundleMb, 'assets MB': assetsMb, 'total MB': bundleMb + assetsMb };
  });
}
