import { isKana, toKana } from 'wanakana';

/** Consonants that a romaji keyboard has not yet converted: ありがt. */
const PENDING_ROMAJI = /^(.*[ぁ-ー\u3400-\u9fff])([b-df-hj-np-tv-z]{1,3})$/;

/** Unconverted romaji, pinyin or zhuyin, or the vowel strokes of a Korean ten-key keyboard. */
const PENDING_INPUT =
  /^(.*[ぁ-ー\u3400-\u9fff])[a-zü ㄅ-ㄯˇˊˋ\u0304\u0307]+$|^(.+?)[\u119e\u11a2·‥]+$/;

/** The sequences that the modifier key of a flick keyboard steps through. */
const MODIFIER_SEQUENCES = [
  ...'つっ やゃ ゆゅ よょ あぁ いぃ えぇ おぉ ばぱ びぴ ぶぷ べぺ ぼぽ'.split(' '),
  ...'ツッ ヤャ ユュ ヨョ アァ イィ エェ オォ バパ ビピ ブプ ベペ ボポ'.split(' '),
];

const VOWELS = ['a', 'i', 'u', 'e', 'o'];

function getKanaCompletions(consonants: string): string[] {
  const syllables = VOWELS.map((vowel) => toKana(consonants + vowel)).filter((kana) =>
    isKana(kana),
  );
  if (consonants.length > 1) return syllables;
  return [...syllables, consonants === 'n' ? 'ん' : 'っ'];
}

/**
 * Returns what `query` can become with the next key of a Japanese keyboard. A voicing mark needs no
 * completion, because か is a prefix of the decomposed が.
 */
export function getJapaneseCompletions(query: string): string[] {
  const [, composedText, consonants] = PENDING_ROMAJI.exec(query) ?? [];
  if (consonants) return getKanaCompletions(consonants).map((kana) => composedText + kana);

  if (query.length < 2) return [];
  const sequence = MODIFIER_SEQUENCES.find((candidate) => candidate[0] === query.slice(-1));
  return sequence ? [query.slice(0, -1) + sequence.slice(1)] : [];
}

/** Returns `query` without its unconverted ending, or undefined when it has none. */
export function removePendingInput(query: string): string | undefined {
  const match = PENDING_INPUT.exec(query);
  return match?.[1] ?? match?.[2];
}
