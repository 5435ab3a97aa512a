/** Lengths count the code units of folded text, so a Hangul syllable counts two to five. */
export interface ScriptRules {
  hasWordSpaces: boolean;
  /** The shortest term that may contain a typo. */
  minTypoLength: number;
  /** The shortest word that segmentation accepts. Absent when the script is not segmented. */
  minSegmentLength?: number;
}

const ALPHABET_RULES: ScriptRules = { hasWordSpaces: true, minTypoLength: 4 };

const HAN = /[\u3400-\u9fff]/;
const KANA = /[\u3041-\u30ff]/;
const THAI = /[\u0e01-\u0e4e]/;
const HANGUL = /[\u1100-\u11ff]/;
const DEVANAGARI = /[\u0900-\u097f]/;

const RULES_BY_SCRIPT: readonly { pattern: RegExp; rules: ScriptRules }[] = [
  { pattern: HAN, rules: { hasWordSpaces: false, minTypoLength: 3, minSegmentLength: 1 } },
  { pattern: KANA, rules: { hasWordSpaces: false, minTypoLength: 4, minSegmentLength: 2 } },
  { pattern: THAI, rules: { hasWordSpaces: false, minTypoLength: 5, minSegmentLength: 2 } },
  { pattern: HANGUL, rules: { hasWordSpaces: true, minTypoLength: 5, minSegmentLength: 2 } },
  { pattern: DEVANAGARI, rules: { hasWordSpaces: true, minTypoLength: 5 } },
];

export function getScriptRules(foldedText: string): ScriptRules {
  return RULES_BY_SCRIPT.find(({ pattern }) => pattern.test(foldedText))?.rules ?? ALPHABET_RULES;
}
