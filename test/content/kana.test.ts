import { countBy, difference, uniq } from 'es-toolkit';
import { isHiragana, isKatakana, toKatakana, toRomaji } from 'wanakana';

import kanaData from '@/content/kana.json';
import levels from '@/content/levels.json';
import englishWords from '@/locales/en/words.json';
import { kanaSchema, type Kana } from '@/services/content/schemas';

const allKana = kanaSchema.array().parse(kanaData);
const kanaById = new Map(allKana.map((kana) => [kana.id, kana]));
const hiragana = allKana.filter((kana) => kana.script === 'hiragana');
const katakana = allKana.filter((kana) => kana.script === 'katakana');
const examples = allKana.flatMap((kana) => (kana.example ? { kana, ...kana.example } : []));

/** Splits `word` into kana ids. Small tsu and the long vowel mark are not items and are omitted. */
function splitIntoKanaIds(word: string): string[] {
  return word.match(/[^っッー][ゃゅょャュョァィゥェォ]?/g) ?? [];
}

/** Returns the ids of the items in the level of `kana` and in all earlier levels. */
function listTaughtIds(kana: Kana): string[] {
  const levelIndex = levels.findIndex((level) => level.id === kana.levelId);
  return levels.slice(0, levelIndex + 1).flatMap((level) => level.itemIds);
}

describe('kana chart', () => {
  test('hiragana has 46 basic kana, 25 voiced kana and 33 combinations', () => {
    const groupCounts = countBy(hiragana, (kana) => kana.group);
    expect(groupCounts).toEqual({ basic: 46, voiced: 25, combination: 33 });
  });

  test('katakana also has 22 extended kana', () => {
    const groupCounts = countBy(katakana, (kana) => kana.group);
    expect(groupCounts).toEqual({ basic: 46, voiced: 25, combination: 33, extended: 22 });
  });

  test('the basic hiragana are in gojūon order', () => {
    const basicChars = hiragana.filter((kana) => kana.group === 'basic').map((kana) => kana.char);
    expect(basicChars.join('')).toBe(
      'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん',
    );
  });

  test('no two kana share a chart cell', () => {
    const cells = allKana.map((kana) =>
      [kana.script, kana.group, kana.chartRow, kana.chartColumn].join(),
    );
    expect(cells).toEqual(uniq(cells));
  });

  test('exactly the basic kana are free', () => {
    const freeKana = allKana.filter((kana) => !kana.isPro);
    expect(freeKana).toEqual(allKana.filter((kana) => kana.group === 'basic'));
  });

  test('look-alikes are symmetric', () => {
    const asymmetricKana = allKana.filter((kana) =>
      kana.lookAlikes.some((id) => !kanaById.get(id)?.lookAlikes.includes(kana.id)),
    );
    expect(asymmetricKana).toEqual([]);
  });
});

describe('kana sounds', () => {
  test('hiragana romaji equals the Hepburn romanization of wanakana', () => {
    expect(hiragana.filter((kana) => kana.romaji !== toRomaji(kana.char))).toEqual([]);
  });

  test('each hiragana has the soundId of the corresponding katakana', () => {
    const mismatchedKana = hiragana.filter(
      (kana) => kanaById.get(toKatakana(kana.char))?.soundId !== kana.soundId,
    );
    expect(mismatchedKana).toEqual([]);
  });

  test.each([
    ['ぢ', 'ji'],
    ['づ', 'zu'],
    ['を', 'o'],
    ['ヴァ', 'ba'],
  ])('the homophone %s has the soundId %s', (id, expectedSoundId) => {
    expect(kanaById.get(id)?.soundId).toBe(expectedSoundId);
  });
});

describe('kana examples', () => {
  test('ヲ is the only basic kana without an example', () => {
    const kanaWithoutExample = allKana.filter((kana) => kana.group === 'basic' && !kana.example);
    expect(kanaWithoutExample.map((kana) => kana.id)).toEqual(['ヲ']);
  });

  test('each example contains its kana', () => {
    expect(examples.filter(({ kana, word }) => !splitIntoKanaIds(word).includes(kana.id))).toEqual(
      [],
    );
  });

  test('each example is written in the script of its kana', () => {
    const mixedScriptExamples = examples.filter(({ kana, word }) =>
      kana.script === 'hiragana' ? !isHiragana(word) : !isKatakana(word),
    );
    expect(mixedScriptExamples).toEqual([]);
  });

  test('each example uses only kana of the same or an earlier level', () => {
    const prematureExamples = examples.filter(
      ({ kana, word }) => difference(splitIntoKanaIds(word), listTaughtIds(kana)).length > 0,
    );
    expect(prematureExamples).toEqual([]);
  });

  test('each example has an English meaning', () => {
    expect(examples.filter(({ word }) => !(word in englishWords))).toEqual([]);
  });
});
