import { ALL_KANJI } from '../content/learningItems';
import { ALL_PHRASES } from '../content/phrases';
import type { Language } from '../localization/languages';
import { NUMBER_PLACEHOLDER } from './indexing/corpus';
import type { Match } from './matching/scores';
import { findSlotValue } from './query/queryNumber';
import type { SearchHit } from './types';

function createHit(
  kind: SearchHit['kind'],
  id: string,
  { entry, notation }: Match,
  language: Language,
): SearchHit {
  const matchedLanguage = notation === 'romaji' ? 'ja' : notation;
  const isRowLanguage = matchedLanguage === language || matchedLanguage === 'ja';
  if (isRowLanguage && entry.field !== 'example') return { kind, id };
  const matchedText = entry.displayText ?? entry.text.replace(NUMBER_PLACEHOLDER, '…');
  return { kind, id, matchedText, matchedLanguage };
}

export function createKanjiHit(match: Match, language: Language): SearchHit {
  return createHit('kanji', ALL_KANJI[match.entry.itemIndex]!.id, match, language);
}

export function createPhraseHit(
  match: Match,
  normalizedQuery: string,
  language: Language,
): SearchHit {
  const { id, numberSlot } = ALL_PHRASES[match.entry.itemIndex]!;
  const hit = createHit('phrase', id, match, language);
  const numberValue = numberSlot && findSlotValue(numberSlot, normalizedQuery, language);
  return numberValue ? { ...hit, numberValue } : hit;
}
