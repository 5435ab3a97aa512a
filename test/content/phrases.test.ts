import { toHiragana } from 'wanakana';

import categoriesJson from '@/content/categories.json';
import phrasesJson from '@/content/phrases.json';
import englishJson from '@/locales/en/phrases.json';
import { getKanaReading, parseFurigana } from '@/services/content/furigana';
import { CATEGORY_IDS, NUMBER_UNITS } from '@/services/content/identifiers';
import {
  categorySchema,
  contentLocaleSchema,
  phraseSchema,
  type ContentLocale,
  type NumberSlot,
  type Phrase,
} from '@/services/content/schemas';

const phrases = phrasesJson as Phrase[];
const english: ContentLocale['phrases'] = englishJson;
const phraseIds = phrases.map((phrase) => phrase.id);
const freeIds = findPhraseIds((phrase) => !phrase.isPro);

const KANA_BY_VOWEL = {
  a: 'あかがさざただなはばぱまやらわゃぁ',
  i: 'いきぎしじちぢにひびぴみりぃ',
  u: 'うくぐすずつづぬふぶぷむゆるゅぅ',
  e: 'えけげせぜてでねへべぺめれぇ',
  o: 'おこごそぞとどのほぼぽもよろょぉ',
};

/** The kana that can spell the second half of each long vowel. */
const LONG_VOWEL_SPELLINGS = [
  { precedingKana: KANA_BY_VOWEL.a, spellings: 'あ' },
  { precedingKana: KANA_BY_VOWEL.i, spellings: 'い' },
  { precedingKana: KANA_BY_VOWEL.u, spellings: 'う' },
  { precedingKana: KANA_BY_VOWEL.e, spellings: 'え' },
  { precedingKana: KANA_BY_VOWEL.o, spellings: 'うお' },
];

/** Maps the pronunciation of a particle, or of a greeting that ends in one, to its spelling. */
const PARTICLE_SPELLINGS: Record<string, string> = {
  わ: 'は',
  え: 'へ',
  お: 'を',
  こんにちわ: 'こんにちは',
  こんばんわ: 'こんばんは',
};

/** Maps Hepburn spellings to the keyboard spellings that wanakana converts. */
const KEYBOARD_SPELLINGS: Record<string, string> = {
  ā: 'a-',
  ī: 'i-',
  ii: 'i-',
  ū: 'u-',
  ē: 'e-',
  ō: 'o-',
  tch: 'cch',
  ti: 'thi',
  di: 'dhi',
  tu: 'twu',
};

function findPhraseIds(predicate: (phrase: Phrase) => boolean): string[] {
  return phrases.filter(predicate).map((phrase) => phrase.id);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the English translation of `phrase`, or each plural form of a number phrase. */
function getTranslations(phrase: Phrase): string[] {
  const translation = english[phrase.id]?.translation ?? {};
  return typeof translation === 'string' ? [translation] : Object.values(translation);
}

function convertRomajiToPronunciation(romaji: string): string {
  let keyboardText = romaji.toLowerCase().replaceAll('-', '');
  for (const [hepburn, keyboard] of Object.entries(KEYBOARD_SPELLINGS)) {
    keyboardText = keyboardText.replaceAll(hepburn, keyboard);
  }
  return toHiragana(keyboardText).replace(/([、。？！]) /g, '$1');
}

/** Returns a pattern that matches every hiragana spelling of `pronunciation`. */
function buildSpellingPattern(pronunciation: string): RegExp {
  const source = pronunciation
    .replace(/[ぁ-んー]+/g, (word) => PARTICLE_SPELLINGS[word] ?? word)
    .replaceAll(' ', '')
    .replace(/(.)ー/g, (_longVowel, kana: string) => {
      const vowel = LONG_VOWEL_SPELLINGS.find(({ precedingKana }) => precedingKana.includes(kana));
      return `${kana}[ー${vowel?.spellings ?? ''}]`;
    });
  return new RegExp(`^${source}$`);
}

function getHiraganaReading(furigana: string): string {
  return getKanaReading(furigana).replace(/[ァ-ヴ]+/g, (katakana) => toHiragana(katakana));
}

describe('categories', () => {
  it('match the schema', () => {
    expect(categorySchema.array().safeParse(categoriesJson).error).toBeUndefined();
  });

  it('follow the order of CATEGORY_IDS', () => {
    expect(categoriesJson).toMatchObject(
      CATEGORY_IDS.map((id, index) => ({ id, order: index + 1 })),
    );
  });

  it.each(CATEGORY_IDS)('%s starts with a free phrase', (categoryId) => {
    expect(phrases.find((phrase) => phrase.categoryId === categoryId)?.isPro).toBe(false);
  });

  it.each(CATEGORY_IDS.filter((id) => id !== 'emergencies'))('%s has Pro phrases', (categoryId) => {
    const proIds = findPhraseIds((phrase) => phrase.categoryId === categoryId && phrase.isPro);
    expect(proIds).not.toEqual([]);
  });
});

describe('phrases', () => {
  it('match the schema', () => {
    expect(phraseSchema.array().safeParse(phrasesJson).error).toBeUndefined();
  });

  it('total 305', () => {
    expect(phrases).toHaveLength(305);
  });

  it('include 204 free phrases', () => {
    expect(freeIds).toHaveLength(204);
  });

  it('are grouped in category order', () => {
    const groupIds = phrases
      .map((phrase) => phrase.categoryId)
      .filter((categoryId, index, categoryIds) => categoryId !== categoryIds[index - 1]);
    expect(groupIds).toEqual(CATEGORY_IDS);
  });

  it('have ids that stay unique without hyphens', () => {
    expect(findDuplicates(phraseIds.map((id) => id.replaceAll('-', '')))).toEqual([]);
  });

  it('have unique Japanese text', () => {
    expect(findDuplicates(phrases.map((phrase) => phrase.japanese))).toEqual([]);
  });
});

describe('safety phrases', () => {
  it('are free in the emergencies category', () => {
    expect(findPhraseIds(({ categoryId, isPro }) => categoryId === 'emergencies' && isPro)).toEqual(
      [],
    );
  });

  it('are free for every allergy and diet', () => {
    expect(findPhraseIds(({ id, isPro }) => /^(allergy|diet)-/.test(id) && isPro)).toEqual([]);
  });

  it.each([
    'egg',
    'milk',
    'wheat',
    'buckwheat',
    'peanut',
    'tree-nuts',
    'shrimp',
    'crab',
    'shellfish',
    'fish',
    'soy',
    'sesame',
  ])('include the allergen %s', (allergen) => {
    expect(phraseIds).toContain(`allergy-${allergen}`);
  });
});

describe('staff phrases', () => {
  it('total 25', () => {
    expect(findPhraseIds((phrase) => phrase.replyIds !== undefined)).toHaveLength(25);
  });

  it('link only to existing phrases that the traveler says', () => {
    const travelerIds = findPhraseIds((phrase) => phrase.replyIds === undefined);
    const replyIds = phrases.flatMap((phrase) => phrase.replyIds ?? []);
    expect(replyIds.filter((id) => !travelerIds.includes(id))).toEqual([]);
  });

  it('link to a free reply when they are free', () => {
    const invalidIds = findPhraseIds(
      ({ isPro, replyIds }) =>
        !isPro && replyIds !== undefined && !replyIds.some((id) => freeIds.includes(id)),
    );
    expect(invalidIds).toEqual([]);
  });
});

describe('number phrases', () => {
  const numberPhrases = phrases.filter((phrase) => phrase.numberSlot !== null);

  it.each<NumberSlot>([
    { unit: 'people', min: 1, max: 10, step: 1 },
    { unit: 'tickets', min: 1, max: 6, step: 1 },
    { unit: 'yen', min: 100, max: 10000, step: 100 },
  ])('include three for $unit from $min to $max', (expectedSlot) => {
    const slots = numberPhrases
      .map((phrase) => phrase.numberSlot)
      .filter((slot) => slot?.unit === expectedSlot.unit);
    expect(slots).toEqual([expectedSlot, expectedSlot, expectedSlot]);
  });

  it.each(NUMBER_UNITS)('include a free phrase for %s', (unit) => {
    const ids = findPhraseIds(({ numberSlot, isPro }) => numberSlot?.unit === unit && !isPro);
    expect(ids).not.toEqual([]);
  });

  it('start the restaurants category with table-for', () => {
    expect(phrases.find((phrase) => phrase.categoryId === 'restaurants')?.id).toBe('table-for');
  });

  it.each(numberPhrases)('$id ends its lead-in with a pause', ({ japanese }) => {
    expect(japanese).toMatch(/[、。]$/);
  });

  it.each(numberPhrases)('$id has {{number}} in both English plural forms', ({ id }) => {
    expect(english[id]?.translation).toEqual({
      one: expect.stringContaining('{{number}}'),
      other: expect.stringContaining('{{number}}'),
    });
  });
});

describe('Japanese text fields', () => {
  it('end in sentence punctuation unless a number follows', () => {
    const invalidIds = findPhraseIds(
      ({ japanese, numberSlot }) => numberSlot === null && !/[。？！]$/.test(japanese),
    );
    expect(invalidIds).toEqual([]);
  });

  it('have furigana whose base text equals japanese', () => {
    const baseTexts = phrases.map(({ furigana }) =>
      parseFurigana(furigana)
        .map((segment) => segment.base)
        .join(''),
    );
    expect(baseTexts).toEqual(phrases.map((phrase) => phrase.japanese));
  });

  it('have a furigana reading for every kanji, digit and Latin letter', () => {
    const invalidIds = findPhraseIds(({ furigana }) =>
      /[^ぁ-んー、。？！]/.test(getHiraganaReading(furigana)),
    );
    expect(invalidIds).toEqual([]);
  });

  it('have a pronunciation that matches the furigana reading', () => {
    const invalidIds = findPhraseIds(
      ({ furigana, pronunciation }) =>
        !buildSpellingPattern(pronunciation).test(getHiraganaReading(furigana)),
    );
    expect(invalidIds).toEqual([]);
  });

  it('have romaji that matches the pronunciation', () => {
    expect(phrases.map((phrase) => convertRomajiToPronunciation(phrase.romaji))).toEqual(
      phrases.map((phrase) => phrase.pronunciation),
    );
  });

  it('write a long i in katakana with a macron', () => {
    expect(
      findPhraseIds(
        ({ japanese, romaji }) =>
          /[ィキギシジチニヒビピミリ]ー/.test(japanese) && !romaji.includes('ī'),
      ),
    ).toEqual([]);
  });

  it('have romaji that starts with a capital letter', () => {
    expect(findPhraseIds(({ romaji }) => !/^[A-ZĀĒŌŪ]/.test(romaji))).toEqual([]);
  });

  it('romanize the particles as wa, e and o', () => {
    expect(findPhraseIds(({ romaji }) => / (ha|he|wo)[ ,.?!]/.test(romaji))).toEqual([]);
  });
});

describe('English phrase text', () => {
  it('matches the schema', () => {
    expect(contentLocaleSchema.shape.phrases.safeParse(englishJson).error).toBeUndefined();
  });

  it('has one entry per phrase', () => {
    expect(Object.keys(english)).toEqual(phraseIds);
  });

  it('has unique translations', () => {
    expect(findDuplicates(phrases.map((phrase) => getTranslations(phrase).join()))).toEqual([]);
  });

  it('has 2 to 6 synonyms per phrase', () => {
    const invalidEntries = Object.entries(english).filter(
      ([, { synonyms }]) => synonyms.length < 2 || synonyms.length > 6,
    );
    expect(invalidEntries).toEqual([]);
  });

  it('wraps Japanese script in notes in <ja> tags', () => {
    const untaggedTexts = Object.values(english).map(({ note = '' }) =>
      note.replace(/<ja>.+?<\/ja>/g, ''),
    );
    expect(untaggedTexts.filter((text) => /[ぁ-ヿ一-鿿]/.test(text))).toEqual([]);
  });
});
