import { parseAccentNotation } from './accentNotation';
import type { Clip } from './clipCatalog';
import { buildLabels, type Label } from './labels';
import { getPhonemes, splitMorae } from './morae';
import { analyzeText, type TextAnalysis, type WordContext } from './textAnalysis';

/**
 * Follows a lone kana and is cropped off after synthesis. Without it, global variance would force
 * a whole sentence's spectral variation into one syllable.
 */
const KANA_CARRIER = "と/_しずかな/へや'で/むかしの/にほんごを/ゆっく'り/べんきょーしま'_した。";

function assertPronunciation(clip: Clip, notation: string, labels: Label[]): void {
  const expected = splitMorae(clip.pronunciation).flatMap(getPhonemes);
  const actual = labels
    .filter(({ phoneme }) => phoneme !== 'sil' && phoneme !== 'pau')
    .map(({ phoneme }) => phoneme.replace(/[IU]/, (vowel) => vowel.toLowerCase()));
  if (actual.join(' ') !== expected.join(' ')) {
    throw new Error(
      `notation "${notation}" does not match pronunciation "${clip.pronunciation}"; ` +
        'add or correct its entry in accentOverrides.json',
    );
  }
}

/** Morae before the first misread one align from the start, and the rest from the end. */
function alignWordContexts(analysis: TextAnalysis, notation: string): WordContext[] {
  const analyzedMorae = splitMorae(analysis.notation);
  const morae = splitMorae(notation);
  const mismatchIndex = morae.findIndex((mora, index) => mora !== analyzedMorae[index]);
  if (mismatchIndex === -1) return analysis.wordContexts;

  const offset = analyzedMorae.length - morae.length;
  return morae.flatMap((_, index) => {
    const analyzedIndex = index < mismatchIndex ? index : Math.max(index + offset, mismatchIndex);
    return analysis.wordContexts[analyzedIndex] ?? [];
  });
}

/** Doubling the nucleus selects the voices' steady vowel models instead of phrase-final ones. */
function createKanaLabels({ pronunciation }: Clip): Label[] {
  return buildLabels(parseAccentNotation(`${pronunciation}ー${KANA_CARRIER}`), []);
}

/** Rejects unless the labels' phonemes are exactly those of `clip.pronunciation`. */
export async function createClipLabels(clip: Clip): Promise<Label[]> {
  if (clip.kind === 'kana') return createKanaLabels(clip);

  const analysis = await analyzeText(clip.japanese);
  const notation = clip.notation ?? analysis.notation;
  const wordContexts = alignWordContexts(analysis, notation);
  const labels = buildLabels(parseAccentNotation(notation), wordContexts);
  assertPronunciation(clip, notation, labels);
  return labels;
}
