export const VOWELS = ['a', 'i', 'u', 'e', 'o'];

/** Kana by consonant, in the order of `VOWELS`. "-" marks an unused combination. */
const KANA_ROWS: Record<string, string> = {
  '': 'あ い う え お',
  k: 'か き く け こ',
  g: 'が ぎ ぐ げ ご',
  s: 'さ すぃ す せ そ',
  z: 'ざ ずぃ ず ぜ ぞ',
  t: 'た てぃ とぅ て と',
  d: 'だ でぃ どぅ で ど',
  n: 'な に ぬ ね の',
  h: 'は ひ - へ ほ',
  b: 'ば び ぶ べ ぼ',
  p: 'ぱ ぴ ぷ ぺ ぽ',
  m: 'ま み む め も',
  y: 'や - ゆ いぇ よ',
  r: 'ら り る れ ろ',
  w: 'わ うぃ - うぇ うぉ',
  f: 'ふぁ ふぃ ふ ふぇ ふぉ',
  v: 'ゔぁ ゔぃ ゔ ゔぇ ゔぉ',
  j: 'じゃ じ じゅ じぇ じょ',
  sh: 'しゃ し しゅ しぇ しょ',
  ch: 'ちゃ ち ちゅ ちぇ ちょ',
  ts: 'つぁ つぃ つ つぇ つぉ',
  ky: 'きゃ - きゅ - きょ',
  gy: 'ぎゃ - ぎゅ - ぎょ',
  ny: 'にゃ - にゅ - にょ',
  hy: 'ひゃ - ひゅ - ひょ',
  by: 'びゃ - びゅ - びょ',
  py: 'ぴゃ - ぴゅ - ぴょ',
  my: 'みゃ - みゅ - みょ',
  ry: 'りゃ - りゅ - りょ',
  dy: '- - でゅ - -',
};

function buildPhonemeTable(): Map<string, string[]> {
  const table = new Map([
    ['ん', ['N']],
    ['っ', ['cl']],
  ]);
  for (const [consonant, row] of Object.entries(KANA_ROWS)) {
    const rowKana = row.split(' ');
    VOWELS.forEach((vowel, index) => {
      const kana = rowKana[index];
      if (kana && kana !== '-') table.set(kana, consonant ? [consonant, vowel] : [vowel]);
    });
  }
  return table;
}

/** Open JTalk phonemes of each distinct mora. */
export const PHONEMES_BY_MORA: ReadonlyMap<string, string[]> = buildPhonemeTable();

const HOMOPHONES: Record<string, string> = { を: 'お', ぢ: 'じ', づ: 'ず' };
const KANA_BY_NUCLEUS: Record<string, string> = {
  a: 'あ',
  i: 'い',
  u: 'う',
  e: 'え',
  o: 'お',
  N: 'ん',
};
const KATAKANA_OFFSET = 0x60;

export const MORA_PATTERN = /[ぁ-ゔー][ぁぃぅぇぉゃゅょ]?/g;

export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヴ]/g, (char) =>
    String.fromCharCode(char.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

export function getPhonemes(mora: string): string[] {
  const phonemes = PHONEMES_BY_MORA.get(mora);
  if (!phonemes) throw new RangeError(`mora "${mora}" is not in the phoneme table`);
  return phonemes;
}

/** Returns the kana that "ー" stands for after `mora`. */
function getLengtheningKana(mora: string): string {
  const kana = KANA_BY_NUCLEUS[getPhonemes(mora).at(-1) ?? ''];
  if (!kana) throw new RangeError(`mora "${mora}" cannot be followed by "ー"`);
  return kana;
}

/** Splits kana into keys of `PHONEMES_BY_MORA`, resolving "ー". Other characters are ignored. */
export function splitMorae(text: string): string[] {
  const hiragana = convertToHiragana(text).replace(/./g, (char) => HOMOPHONES[char] ?? char);
  const morae: string[] = [];
  for (const [mora] of hiragana.matchAll(MORA_PATTERN)) {
    morae.push(mora === 'ー' ? getLengtheningKana(morae.at(-1) ?? '') : mora);
  }
  return morae;
}
