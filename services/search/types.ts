import type { Language } from '../localization/languages';

export interface SearchHit {
  kind: 'phrase' | 'kanji';
  id: string;
  /** Set only when a kanji matched by one of its example words. */
  exampleWord?: string;
  /** Set only when the match is in neither Japanese nor the interface language. */
  matchedText?: string;
  /** The language of `matchedText`. */
  matchedLanguage?: Language;
  /** The number that the query named for a number phrase, when it is in the phrase's range. */
  numberValue?: number;
}

export interface SearchGroup {
  kind: 'best' | 'phrases' | 'kanji';
  hits: SearchHit[];
}
