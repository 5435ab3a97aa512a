/** The keys that type each final consonant, in code point order from U+11A8. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

/** The keys that type each vowel, in code point order from U+116A. */
const VOWEL_KEYS = 'ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ';

function createKeyEntries(firstCodePoint: number, keyList: string): [string, string][] {
  return keyList
    .normalize('NFKD')
    .split(' ')
    .map((keys, index) => [String.fromCharCode(firstCodePoint + index), keys]);
}

const KEYS_BY_JAMO = new Map([
  ...createKeyEntries(0x11a8, FINAL_CONSONANT_KEYS),
  ...createKeyEntries(0x116a, VOWEL_KEYS),
  // ㅖ is Shift+ㅔ, and the ending 예요 is commonly typed as 에요.
  ...createKeyEntries(0x1168, 'ㅔ'),
]);

/**
 * Rewrites decomposed Hangul as its keystroke sequence, so that every state of composition
 * (호, 화, 홪, 화자) is a prefix of the finished word (화장실).
 */
export function foldHangul(text: string): string {
  return text.replace(
    /[\u1168\u116a-\u1174\u11a8-\u11c2]/g,
    (jamo) => KEYS_BY_JAMO.get(jamo) ?? jamo,
  );
}
