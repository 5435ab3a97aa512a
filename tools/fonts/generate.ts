/** Subsets the bundled Japanese fonts to the characters that the app displays. */
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { REPOSITORY_DIRECTORY } from '../learning/paths';
import { collectDisplayedText, collectTaughtText } from './characters';
import {
  KLEE_ONE_SEMIBOLD,
  NOTO_SANS_JP_BOLD,
  NOTO_SANS_JP_REGULAR,
  type SourceFont,
} from './sourceFonts';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/fonts');

async function writeFontSubset(font: SourceFont, text: string): Promise<void> {
  // Layout closure would add vertical and alternate glyphs, which the app never displays.
  const options = { targetFormat: 'sfnt', noLayoutClosure: true } as const;
  const subset = await subsetFont(readFileSync(font.fontPath), text, options);
  // iOS selects a font by PostScript name and Android by file name, so the two must be equal.
  const fileName = `${font.family}-${font.style}.ttf`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), subset);
  copyFileSync(font.licensePath, path.join(OUTPUT_DIRECTORY, `${font.family}-OFL.txt`));
  console.log(`Wrote ${fileName} (${subset.length} bytes)`);
}

async function generateFonts(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const displayedText = collectDisplayedText();
  await writeFontSubset(NOTO_SANS_JP_REGULAR, displayedText);
  await writeFontSubset(NOTO_SANS_JP_BOLD, displayedText);
  await writeFontSubset(KLEE_ONE_SEMIBOLD, collectTaughtText());
}

generateFonts().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
