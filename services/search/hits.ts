import { ALL_KANJI } from '../content/learningItems';
import { ALL_PHRASES } from '../content/phrases';
import type { Language } from '../localization/languages';
import { isJapaneseNotation } from './folding/notations';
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
  const hit = { kind, id, exampleWord: entry.exampleWord };
  if (notation === language || isJapaneseNotation(notation)) return hit;
  const matchedText = entry.text.replace(NUMBER_PLACEHOLDER, '…');
  return { ...hit, matchedText, matchedLanguage: notation };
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
