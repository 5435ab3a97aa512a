import { ALL_KANJI } from '../../content/learningItems';
import type { ContentLocale } from '../../content/schemas';
import { getWord } from '../../content/words';
import { convertKanaToRomaji } from '../folding/romaji';
import type { Entry } from './corpus';

function createReadingEntries(convertKana: (kana: string) => string): Entry[] {
  const entries: Entry[] = [];
  ALL_KANJI.forEach((kanji, itemIndex) => {
    [...kanji.onyomi, ...kanji.kunyomi].forEach((reading) => {
      entries.push({ itemIndex, field: 'reading', text: convertKana(reading.replace('.', '')) });
    });
    kanji.examples.forEach((word) => {
      const text = convertKana(getWord(word).reading);
      entries.push({ itemIndex, field: 'example', text, exampleWord: word });
    });
  });
  return entries;
}

export function createJapaneseKanjiEntries(): Entry[] {
  const entries = createReadingEntries((kana) => kana);
  ALL_KANJI.forEach((kanji, itemIndex) => {
    entries.push({ itemIndex, field: 'kanji', text: kanji.char });
    kanji.examples.forEach((text) =>
      entries.push({ itemIndex, field: 'example', text, exampleWord: text }),
    );
  });
  return entries;
}

export function createRomajiKanjiEntries(): Entry[] {
  return createReadingEntries(convertKanaToRomaji);
}

export function createTranslatedKanjiEntries(locale: ContentLocale): Entry[] {
  const entries: Entry[] = [];
  ALL_KANJI.forEach((kanji, itemIndex) => {
    locale.kanji[kanji.id]?.forEach((text) => entries.push({ itemIndex, field: 'kanji', text }));
    kanji.examples.forEach((word) => {
      const text = locale.words[word];
      if (text) entries.push({ itemIndex, field: 'example', text, exampleWord: word });
    });
  });
  return entries;
}
