import { countBy, sortBy, uniq, xor } from 'es-toolkit';
import { isHiragana, isKatakana } from 'wanakana';

import pickerComponents from '@/content/components.json';
import kanjiData from '@/content/kanji.json';
import wordData from '@/content/words.json';
import englishKanji from '@/locales/en/kanji.json';
import englishWords from '@/locales/en/words.json';
import { getKanaReading, parseFurigana } from '@/services/content/furigana';
import { contentLocaleSchema, kanjiSchema, wordSchema } from '@/services/content/schemas';

const allKanji = kanjiSchema.array().parse(kanjiData);
const kanjiById = new Map(allKanji.map((kanji) => [kanji.id, kanji]));
const words = wordSchema.array().parse(wordData);

describe('kanji set', () => {
  test('has 1,097 distinct kanji', () => {
    expect(kanjiById.size).toBe(1097);
  });

  test('has the documented count in each section', () => {
    const sectionCounts = countBy(allKanji, (kanji) => kanji.jlpt);
    expect(sectionCounts).toEqual({ N5: 103, N4: 181, N3: 346, N2: 393, N1: 74 });
  });

  test('the 54 kanji of the first six levels are free', () => {
    const freeChars = allKanji.filter((kanji) => !kanji.isPro).map((kanji) => kanji.char);
    expect(freeChars.join('')).toBe(
      '一二三四五六七八九十百千万円高安店食飲駅車電出入口東西南北' +
        '上下左右中大小山川日月火水木金土休時分半年人男女本',
    );
  });

  test('each kanji has one to three English meanings', () => {
    const meaningsById = contentLocaleSchema.shape.kanji.parse(englishKanji);
    expect(xor(Object.keys(meaningsById), [...kanjiById.keys()])).toEqual([]);
  });

  test('look-alikes are symmetric', () => {
    const asymmetricKanji = allKanji.filter((kanji) =>
      kanji.lookAlikes.some((id) => !kanjiById.get(id)?.lookAlikes.includes(kanji.id)),
    );
    expect(asymmetricKanji).toEqual([]);
  });
});

describe('kanji readings', () => {
  test('each kanji has at least one official reading', () => {
    expect(allKanji.filter(({ onyomi, kunyomi }) => onyomi.length + kunyomi.length === 0)).toEqual(
      [],
    );
  });

  test('on readings are katakana', () => {
    const readings = allKanji.flatMap((kanji) => kanji.onyomi);
    expect(readings.filter((reading) => !isKatakana(reading))).toEqual([]);
  });

  test('kun readings are hiragana with at most one okurigana separator', () => {
    const readings = allKanji.flatMap((kanji) => kanji.kunyomi);
    expect(readings.filter((reading) => !isHiragana(reading.replace('.', '')))).toEqual([]);
  });

  test('no kanji lists a reading twice', () => {
    const kanjiWithDuplicates = allKanji.filter(({ onyomi, kunyomi, otherReadings }) => {
      const readings = [...onyomi, ...kunyomi, ...otherReadings];
      return uniq(readings).length < readings.length;
    });
    expect(kanjiWithDuplicates).toEqual([]);
  });

  test('the most useful reading precedes the order of the Jōyō table', () => {
    expect(kanjiById.get('食')?.kunyomi).toEqual(['た.べる', 'く.う', 'く.らう']);
  });

  test('unofficial dictionary readings are in otherReadings, without dashes', () => {
    expect(kanjiById.get('人')?.otherReadings).toEqual(['り', 'と']);
  });
});

describe('kanji components', () => {
  test.each([
    ['休', ['亻', '木']],
    ['時', ['日', '寺', '土', '寸']],
    ['国', ['囗', '玉', '王']],
    ['安', ['宀', '女']],
    ['三', []],
  ])('%s has the visible components %j', (id, expectedComponents) => {
    expect(kanjiById.get(id)?.components).toEqual(expectedComponents);
  });

  test('no kanji is its own component', () => {
    expect(allKanji.filter((kanji) => kanji.components.includes(kanji.char))).toEqual([]);
  });

  test('each picker component occurs in at least three kanji', () => {
    const rareComponents = pickerComponents.filter(
      ({ char }) => allKanji.filter((kanji) => kanji.components.includes(char)).length < 3,
    );
    expect(rareComponents).toEqual([]);
  });

  test('picker components are ordered by stroke count', () => {
    expect(pickerComponents).toEqual(sortBy(pickerComponents, ['strokeCount']));
  });
});

describe('kanji example words', () => {
  test('N5 and N4 kanji have three examples', () => {
    const beginnerKanji = allKanji.filter((kanji) => ['N5', 'N4'].includes(kanji.jlpt));
    expect(beginnerKanji.filter((kanji) => uniq(kanji.examples).length !== 3)).toEqual([]);
  });

  test('each example contains its kanji', () => {
    const mismatchedKanji = allKanji.filter(({ char, examples }) =>
      examples.some((word) => !word.includes(char)),
    );
    expect(mismatchedKanji).toEqual([]);
  });

  test('words.json has each example exactly once', () => {
    const expectedWords = uniq(allKanji.flatMap((kanji) => kanji.examples));
    expect(words.map(({ word }) => word).sort()).toEqual(expectedWords.sort());
  });

  test('each word has an English meaning', () => {
    expect(words.filter(({ word }) => !(word in englishWords))).toEqual([]);
  });

  test('the base text of the furigana equals the word', () => {
    const mismatchedWords = words.filter(({ word, furigana }) => {
      const bases = parseFurigana(furigana).map((segment) => segment.base);
      return bases.join('') !== word;
    });
    expect(mismatchedWords).toEqual([]);
  });

  test('the kana of the furigana equal the reading', () => {
    expect(words.filter((word) => getKanaReading(word.furigana) !== word.reading)).toEqual([]);
  });

  test.each([
    ['食べる', '[食|た]べる'],
    ['電車', '[電車|でんしゃ]'],
    ['飲み物', '[飲|の]み[物|もの]'],
  ])('%s has the furigana %s', (spelling, expectedFurigana) => {
    expect(words.find(({ word }) => word === spelling)?.furigana).toBe(expectedFurigana);
  });
});
