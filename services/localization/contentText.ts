import { once } from 'es-toolkit/function';

import type { ContentLocale } from '../content/schemas';
import { formatNumber } from './formatting';
import type { Language } from './languages';
import { getFallbackLocale } from './locales';

interface Article {
  title: string;
  text: string;
}

/** Translated content in one language. A missing entry falls back to English. */
export interface ContentText {
  language: Language;
  /** `numberValue` fills the number slot and is ignored for other phrases. */
  getPhraseTranslation: (phraseId: string, numberValue?: number) => string;
  getPhraseNote: (phraseId: string) => string | undefined;
  getKanjiMeanings: (kanjiId: string) => string[];
  getAllKanjiMeanings: () => ContentLocale['kanji'];
  getWordMeaning: (word: string) => string;
  /** Undefined for a level that is known by its number alone. */
  getLevelName: (levelId: string) => string | undefined;
  getLesson: (lessonId: string) => Article;
  getTip: (tipId: string) => Article;
  getStationName: (stampId: string) => string;
}

export function createContentText(language: Language, locale: ContentLocale): ContentText {
  type TableSelector<Value> = (source: ContentLocale) => Record<string, Value>;

  function findEntry<Value>(selectTable: TableSelector<Value>, key: string): Value | undefined {
    return selectTable(locale)[key] ?? selectTable(getFallbackLocale())[key];
  }

  function getEntry<Value>(selectTable: TableSelector<Value>, key: string): Value {
    const entry = findEntry(selectTable, key);
    if (entry === undefined) throw new Error(`No locale has an entry for key "${key}"`);
    return entry;
  }

  const getPluralRules = once(() => new Intl.PluralRules(language));

  function getPhraseTranslation(phraseId: string, numberValue = 1): string {
    const { translation } = getEntry(({ phrases }) => phrases, phraseId);
    if (typeof translation === 'string') return translation;
    const template = translation[getPluralRules().select(numberValue)] ?? translation.other ?? '';
    return template.replace('{{number}}', formatNumber(numberValue, language));
  }

  return {
    language,
    getPhraseTranslation,
    getPhraseNote: (phraseId) => getEntry(({ phrases }) => phrases, phraseId).note,
    getKanjiMeanings: (kanjiId) => getEntry(({ kanji }) => kanji, kanjiId),
    getAllKanjiMeanings: once(() => ({ ...getFallbackLocale().kanji, ...locale.kanji })),
    getWordMeaning: (word) => getEntry(({ words }) => words, word),
    getLevelName: (levelId) => findEntry(({ learning }) => learning.levels, levelId),
    getLesson: (lessonId) => getEntry(({ learning }) => learning.lessons, lessonId),
    getTip: (tipId) => getEntry(({ tips }) => tips.tips, tipId),
    getStationName: (stampId) => getEntry(({ tips }) => tips.stations, stampId),
  };
}
