import type { Language } from '../localization/languages';

export interface SearchHit {
  kind: 'phrase' | 'kanji';
  id: string;
  /** Set only when the match is in another language or in a kanji's example word. */
  matchedText?: string;
  /** The language of `matchedText`. */
  matchedLanguage?: Language | 'ja';
  /** The number that the query named for a number phrase, when it is in the phrase's range. */
  numberValue?: number;
}

export interface SearchGroup {
  kind: 'best' | 'phrases' | 'kanji';
  hits: SearchHit[];
}
