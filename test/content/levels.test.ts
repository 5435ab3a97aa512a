import { range, xor } from 'es-toolkit';

import allKana from '@/content/kana.json';
import allKanji from '@/content/kanji.json';
import lessonData from '@/content/lessons.json';
import levelData from '@/content/levels.json';
import englishLearningData from '@/locales/en/learning.json';
import englishWords from '@/locales/en/words.json';
import { SECTION_IDS } from '@/services/content/identifiers';
import { contentLocaleSchema, lessonSchema, levelSchema } from '@/services/content/schemas';

const JAPANESE_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u;
const JAPANESE_ELEMENT = /<ja>[^<]+<\/ja>/g;

const levels = levelSchema.array().parse(levelData);
const lessons = lessonSchema.array().parse(lessonData);
const englishLearning = contentLocaleSchema.shape.learning.parse(englishLearningData);

describe('levels', () => {
  test('the levels list every item once, in content order, with its section and Pro flag', () => {
    const expectedItems = [
      ...allKana.map((kana) => ({ ...kana, section: kana.script })),
      ...allKanji.map((kanji) => ({ ...kanji, section: kanji.jlpt.toLowerCase() })),
    ].map(({ id, levelId, section, isPro }) => ({ id, levelId, section, isPro }));

    const listedItems = levels.flatMap(({ id: levelId, section, isPro, itemIds }) =>
      itemIds.map((id) => ({ id, levelId, section, isPro })),
    );

    expect(listedItems).toEqual(expectedItems);
  });

  test('level ids are unique', () => {
    expect(new Set(levels.map((level) => level.id)).size).toBe(levels.length);
  });

  test.each(SECTION_IDS)('the levels of %s are numbered consecutively from 1', (sectionId) => {
    const orders = levels.filter((level) => level.section === sectionId).map(({ order }) => order);
    expect(orders).toEqual(range(1, orders.length + 1));
  });

  test.each(['N3', 'N2', 'N1'])(
    '%s teaches a component before the kanji that contain it',
    (jlpt) => {
      const sectionKanji = allKanji.filter((kanji) => kanji.jlpt === jlpt);
      const sectionIds = sectionKanji.map((kanji) => kanji.id);
      const prematureKanji = sectionKanji.filter((kanji, index) =>
        kanji.components.some((component) => sectionIds.indexOf(component) > index),
      );
      expect(prematureKanji).toEqual([]);
    },
  );

  test('exactly the kana, N5 and N4 levels have English names', () => {
    const expectedIds = levels
      .filter((level) => ['hiragana', 'katakana', 'n5', 'n4'].includes(level.section))
      .map((level) => level.id);
    expect(xor(Object.keys(englishLearning.levels), expectedIds)).toEqual([]);
  });
});

describe('lessons', () => {
  const lessonIds = lessons.map((lesson) => lesson.id);
  const articles = Object.values(englishLearning.lessons);

  test('each lesson belongs to exactly one level', () => {
    expect(levels.flatMap((level) => level.lessonIds)).toEqual(lessonIds);
  });

  test.each(['small-tsu', 'long-vowels', 'long-vowel-mark', 'particles', 'kanji-readings'])(
    'the %s lesson is on a free level',
    (lessonId) => {
      expect(levels.find((level) => level.lessonIds.includes(lessonId))?.isPro).toBe(false);
    },
  );

  test('each lesson has an English article', () => {
    expect(xor(Object.keys(englishLearning.lessons), lessonIds)).toEqual([]);
  });

  test('each example has an English meaning', () => {
    const examples = lessons.flatMap((lesson) => lesson.examples);
    expect(examples.filter(({ japanese }) => !(japanese in englishWords))).toEqual([]);
  });

  test('titles have no Japanese script', () => {
    expect(articles.filter(({ title }) => JAPANESE_SCRIPT.test(title))).toEqual([]);
  });

  test('texts have Japanese script only inside <ja> elements', () => {
    const untaggedTexts = articles.map(({ text }) => text.replace(JAPANESE_ELEMENT, ''));
    expect(untaggedTexts.filter((text) => JAPANESE_SCRIPT.test(text))).toEqual([]);
  });
});
