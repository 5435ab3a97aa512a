import { memoize } from 'es-toolkit';
import { toHiragana } from 'wanakana';

import type { Kanji } from '@/services/content/schemas';

import { hasSharedComponent } from './components';
import type { Answer, AnswerRules } from './types';

const OKURIGANA_SEPARATOR = '.';
const NUMERAL_KANJI = '一二三四五六七八九';
const VERB_ENDING = /[うくぐすつぬぶむる]$/;

/** Okurigana reveals the word class, so each class is a separate format. */
function getOkuriganaFormat(kanji: Kanji, reading: string): string {
  if (NUMERAL_KANJI.includes(kanji.char)) return 'kun-numeral';
  if (VERB_ENDING.test(reading)) return 'kun-verb';
  return reading.endsWith('い') ? 'kun-adjective' : 'kun-other';
}

function createKunAnswer(kanji: Kanji, text: string): Answer<Kanji> {
  return text.includes(OKURIGANA_SEPARATOR)
    ? { item: kanji, text, format: getOkuriganaFormat(kanji, text), variant: text.slice(-1) }
    : { item: kanji, text, format: 'kun' };
}

const getReadingAnswers = memoize((kanji: Kanji): Answer<Kanji>[] => [
  ...kanji.onyomi.slice(0, 1).map((text) => ({ item: kanji, text, format: 'on' })),
  ...kanji.kunyomi.slice(0, 1).map((text) => createKunAnswer(kanji, text)),
]);

/**
 * Maps homophones to one key: both scripts, ぢ and じ, づ and ず, とう and とお. The voicing of the
 * first kana is dropped too, because compounds change it: 山 is サン, but ザン in 火山.
 */
function getSoundKey(kana: string): string {
  return toHiragana(kana)
    .replace(/ぢ/g, 'じ')
    .replace(/づ/g, 'ず')
    .replace(/([おこごそぞとどのほぼぽもよょろ])う/g, '$1お')
    .normalize('NFD')
    .replace(/^(.)[\u3099\u309a]/, '$1');
}

/** Returns the sound keys of the whole `reading` and, if it has okurigana, of its stem. */
const getReadingKeys = memoize((reading: string): string[] => {
  const [stem = '', okurigana] = reading.replace(/-/g, '').split(OKURIGANA_SEPARATOR);
  return (okurigana ? [stem + okurigana, stem] : [stem]).map(getSoundKey);
});

const getDictionaryKeys = memoize(
  (kanji: Kanji): Set<string> =>
    new Set([...kanji.onyomi, ...kanji.kunyomi, ...kanji.otherReadings].flatMap(getReadingKeys)),
);

export const READING_RULES: AnswerRules<Kanji> = {
  getAnswers: getReadingAnswers,
  isAmbiguous: ({ item }, candidate) =>
    getReadingKeys(candidate.text).some((key) => getDictionaryKeys(item).has(key)),
  areRelated: hasSharedComponent,
};
