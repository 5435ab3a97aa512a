/** Generates the learning content, its English locale files and its stroke data from `source/`. */
import { SECTION_IDS } from '@/services/content/identifiers';
import { contentLocaleSchema, type Kanji, type Level } from '@/services/content/schemas';

import { buildPickerComponents } from './components';
import { buildKana, readKanaExamples } from './kana';
import { buildKanji, readKanjiSources, type KanjiSource } from './kanji';
import { buildLesson, readLessonSources, type LessonSource } from './lessons';
import { buildLevels, readLevelSources, type LevelSource } from './levels';
import type { SourceExample } from './sourceTable';
import { buildStrokes } from './strokes';
import {
  findSectionErrors,
  findStrokeCountErrors,
  findUnknownWords,
  findUnofficialReadings,
  findUnsupportedMeanings,
  findWordConflicts,
} from './validation';
import { buildWords } from './words';
import { writeJson } from './writeJson';

interface Sources {
  levels: LevelSource[];
  lessons: LessonSource[];
  kanaExamples: Map<string, SourceExample>;
  kanji: KanjiSource[];
}

function listKanjiExamples(sources: Sources): SourceExample[] {
  return sources.kanji.flatMap((source) => source.examples);
}

function listAllExamples(sources: Sources): SourceExample[] {
  return [
    ...sources.kanaExamples.values(),
    ...sources.lessons.flatMap((lesson) => lesson.examples),
    ...listKanjiExamples(sources),
  ];
}

function validateSources(sources: Sources, kanji: Kanji[]): void {
  const kanaWords = [...sources.kanaExamples.values()].map(({ word }) => ({ word, reading: word }));
  const errors = [
    ...findSectionErrors(sources.kanji),
    ...findUnofficialReadings(sources.kanji),
    ...findStrokeCountErrors(kanji),
    ...findUnsupportedMeanings(sources.kanji),
    ...findUnknownWords([...kanaWords, ...listKanjiExamples(sources)]),
    ...findWordConflicts(listKanjiExamples(sources), 'reading'),
    ...findWordConflicts(listAllExamples(sources), 'meaning'),
  ];
  if (errors.length > 0) {
    throw new Error(`Source validation failed:\n${errors.join('\n')}`);
  }
}

function writeEnglishLocale(sources: Sources): void {
  const locale = contentLocaleSchema.pick({ kanji: true, words: true, learning: true }).parse({
    kanji: Object.fromEntries(sources.kanji.map(({ char, meanings }) => [char, meanings])),
    words: Object.fromEntries(listAllExamples(sources).map(({ word, meaning }) => [word, meaning])),
    learning: {
      levels: Object.fromEntries(
        sources.levels.filter(({ name }) => name !== undefined).map(({ id, name }) => [id, name]),
      ),
      lessons: Object.fromEntries(
        sources.lessons.map(({ id, title, text }) => [id, { title, text }]),
      ),
    },
  });
  writeJson('locales/en/kanji.json', locale.kanji);
  writeJson('locales/en/words.json', locale.words);
  writeJson('locales/en/learning.json', locale.learning, { recordDepth: 2 });
}

function writeStrokes(levels: Level[]): void {
  for (const sectionId of SECTION_IDS) {
    const strokeEntries = levels
      .filter((level) => level.section === sectionId)
      .flatMap((level) => level.itemIds)
      .map((itemId) => [itemId, buildStrokes(itemId)]);
    writeJson(`assets/strokes/${sectionId}.json`, Object.fromEntries(strokeEntries));
  }
}

async function generateLearningContent(): Promise<void> {
  const sources: Sources = {
    levels: readLevelSources(),
    lessons: readLessonSources(),
    kanaExamples: readKanaExamples(),
    kanji: await readKanjiSources(),
  };
  const levels = buildLevels(sources.levels, sources.lessons);
  const kana = buildKana(levels, sources.kanaExamples);
  const components = buildPickerComponents(sources.kanji.map(({ char }) => char));
  const kanji = buildKanji(levels, sources.kanji, components);
  validateSources(sources, kanji);
  const words = buildWords(listKanjiExamples(sources));

  writeJson('content/levels.json', levels);
  writeJson('content/lessons.json', sources.lessons.map(buildLesson));
  writeJson('content/kana.json', kana);
  writeJson('content/kanji.json', kanji);
  writeJson('content/words.json', words);
  writeJson('content/components.json', components);
  writeEnglishLocale(sources);
  writeStrokes(levels);
  console.log(
    `Wrote ${kana.length} kana, ${kanji.length} kanji, ${words.length} words and ${levels.length} levels`,
  );
}

generateLearningContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
