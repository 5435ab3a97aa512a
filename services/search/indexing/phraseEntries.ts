import { uniq } from 'es-toolkit/array';

import { getKanaReading } from '../../content/furigana';
import { ALL_PHRASES } from '../../content/phrases';
import type { ContentLocale, Phrase } from '../../content/schemas';
import { type Entry, NUMBER_PLACEHOLDER } from './corpus';
import { getSlotSegments } from './numberSegments';

type JapaneseText = Pick<Phrase, 'japanese' | 'furigana' | 'romaji'>;

/** The particle は, alone or at the end of a greeting such as "Konnichiwa." */
const TOPIC_PARTICLE = /\bwa\b|wa(?=\.)/g;
const DIRECTION_PARTICLE = / e /g;

/** Returns the displayed text of `phrase`: one per allowed value for a number phrase. */
function getDisplayedTexts(phrase: Phrase): JapaneseText[] {
  if (!phrase.numberSlot) return [phrase];
  return getSlotSegments(phrase.numberSlot).map((segment) => ({
    // A grouping comma would make the 4 of 4,000 a word.
    japanese: phrase.japanese + segment.japanese.replace(',', ''),
    furigana: phrase.furigana + segment.furigana,
    romaji: `${phrase.romaji} ${segment.romaji}`,
  }));
}

/**
 * Returns `romaji` with its particles as spoken and as written. Each spelling also appears without
 * spaces, because vowels that become adjacent ("shite imasu") fold as one long vowel.
 */
function getRomajiSpellings(romaji: string): string[] {
  const spellings = [romaji, romaji.replace(TOPIC_PARTICLE, 'ha')].flatMap((spelling) => [
    spelling,
    spelling.replace(DIRECTION_PARTICLE, ' he '),
  ]);
  return uniq(spellings).flatMap((spelling) => [spelling, spelling.replace(/[ ,.'-]/g, '')]);
}

function createEntries(getTexts: (displayedText: JapaneseText) => string[]): Entry[] {
  return ALL_PHRASES.flatMap((phrase, itemIndex) =>
    getDisplayedTexts(phrase)
      .flatMap(getTexts)
      .map((text): Entry => ({ itemIndex, field: 'phrase', text })),
  );
}

/** Includes the unfolded romaji, where one typo is always one edit: "hc" for "ch". */
export function createJapanesePhraseEntries(): Entry[] {
  return createEntries(({ japanese, furigana, romaji }) =>
    uniq([japanese, getKanaReading(furigana), romaji]),
  );
}

export function createRomajiPhraseEntries(): Entry[] {
  return createEntries(({ romaji }) => getRomajiSpellings(romaji));
}

export function createTranslatedPhraseEntries(locale: ContentLocale): Entry[] {
  const entries: Entry[] = [];
  ALL_PHRASES.forEach((phrase, itemIndex) => {
    const localizedPhrase = locale.phrases[phrase.id];
    if (!localizedPhrase) return;
    const { translation, synonyms } = localizedPhrase;
    const translations =
      typeof translation === 'string'
        ? [translation]
        : Object.values(translation).map((text) => text.replace('{{number}}', NUMBER_PLACEHOLDER));
    translations.forEach((text) => entries.push({ itemIndex, field: 'phrase', text }));
    synonyms.forEach((text) => entries.push({ itemIndex, field: 'synonym', text }));
  });
  return entries;
}
