/** Checks the output of `npm run build:phones`. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPORT_DIRECTORY, measurePhoneSizes } from '../support/phoneSizes';

const MAX_SIZE_MB = 45;
const STAND_IN_PATTERN = /^\/?(dev|test|node_modules\/axios)\//;

function readJson(path) {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');
const sizes = measurePhoneSizes();
const clipCount = readdirSync('assets/audio', { recursive: true }).filter((path) =>
  path.endsWith('.mp3'),
).length;

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const modulePaths = readJson(`${bundle}.map`).sources;
  const sizeMb = sizes[platform]['total MB'];

  assert.ok(
    modulePaths.includes('/Root.tsx'),
    `${platform}: module paths are not relative to the project root`,
  );
  assert.deepEqual(
    modulePaths.filter((path) => STAND_IN_PATTERN.test(path)),
    [],
    `${platform}: the bundle contains a stand-in`,
  );
  assert.equal(
    modulePaths.filter((path) => path.endsWith('.mp3')).length,
    clipCount,
    `${platform}: the bundle does not reference all ${clipCount} clips`,
  );
  assert.ok(sizeMb < MAX_SIZE_MB, `${platform}: ${sizeMb} MB exceeds ${MAX_SIZE_MB} MB`);
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${clipCount} clips, no stand-ins`);
}
