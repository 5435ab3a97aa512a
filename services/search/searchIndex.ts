import type { ContentLocale } from '../content/schemas';
import { type Language, LANGUAGES } from '../localization/languages';
import { type Corpus, createCorpus } from './indexing/corpus';
import {
  createJapaneseKanjiEntries,
  createRomajiKanjiEntries,
  createTranslatedKanjiEntries,
} from './indexing/kanjiEntries';
import {
  createJapanesePhraseEntries,
  createRomajiPhraseEntries,
  createTranslatedPhraseEntries,
} from './indexing/phraseEntries';

export interface SearchIndex {
  phraseCorpora: readonly Corpus[];
  kanjiCorpora: readonly Corpus[];
}

export function createSearchIndex(locales: Partial<Record<Language, ContentLocale>>): SearchIndex {
  const phraseCorpora = [
    createCorpus('ja', createJapanesePhraseEntries()),
    createCorpus('romaji', createRomajiPhraseEntries()),
  ];
  const kanjiCorpora = [
    createCorpus('ja', createJapaneseKanjiEntries()),
    createCorpus('romaji', createRomajiKanjiEntries()),
  ];
  for (const language of LANGUAGES) {
    const locale = locales[language];
    if (!locale) continue;
    phraseCorpora.push(createCorpus(language, createTranslatedPhraseEntries(locale)));
    kanjiCorpora.push(createCorpus(language, createTranslatedKanjiEntries(locale)));
  }
  return { phraseCorpora, kanjiCorpora };
}
