import type { NumberUnit } from '../content/identifiers';

/** A number with its counter and the unit's fixed ending. One audio clip holds exactly this. */
export interface NumberSegment {
  japanese: string;
  furigana: string;
  romaji: string;
  pronunciation: string;
}

type Reading = readonly [kana: string, romaji: string];

const PEOPLE: readonly Reading[] = [
  ['ひとり', 'hitori'],
  ['ふたり', 'futari'],
  ['さんにん', 'sannin'],
  ['よにん', 'yonin'],
  ['ごにん', 'gonin'],
  ['ろくにん', 'rokunin'],
  ['ななにん', 'nananin'],
  ['はちにん', 'hachinin'],
  ['きゅうにん', 'kyūnin'],
  ['じゅうにん', 'jūnin'],
];

const TICKETS: readonly Reading[] = [
  ['いちまい', 'ichimai'],
  ['にまい', 'nimai'],
  ['さんまい', 'sanmai'],
  ['よんまい', 'yonmai'],
  ['ごまい', 'gomai'],
  ['ろくまい', 'rokumai'],
];

const HUNDREDS: readonly Reading[] = [
  ['ひゃく', 'hyaku'],
  ['にひゃく', 'nihyaku'],
  ['さんびゃく', 'sanbyaku'],
  ['よんひゃく', 'yonhyaku'],
  ['ごひゃく', 'gohyaku'],
  ['ろっぴゃく', 'roppyaku'],
  ['ななひゃく', 'nanahyaku'],
  ['はっぴゃく', 'happyaku'],
  ['きゅうひゃく', 'kyūhyaku'],
];

const THOUSANDS: readonly Reading[] = [
  ['せん', 'sen'],
  ['にせん', 'nisen'],
  ['さんぜん', 'sanzen'],
  ['よんせん', 'yonsen'],
  ['ごせん', 'gosen'],
  ['ろくせん', 'rokusen'],
  ['ななせん', 'nanasen'],
  ['はっせん', 'hassen'],
  ['きゅうせん', 'kyūsen'],
  ['いちまん', 'ichiman'],
];

const YEN: Reading = ['えん', 'en'];

const COUNTERS: Record<NumberUnit, string> = { people: '人', tickets: '枚', yen: '円' };

const STATEMENT_ENDING: NumberSegment = {
  japanese: 'です。',
  furigana: 'です。',
  romaji: 'desu.',
  pronunciation: 'です。',
};

const REQUEST_ENDING: NumberSegment = {
  japanese: 'お願いします。',
  furigana: 'お[願|ねが]いします。',
  romaji: 'onegai shimasu.',
  pronunciation: 'おねがい します。',
};

const ENDINGS: Record<NumberUnit, NumberSegment> = {
  people: STATEMENT_ENDING,
  tickets: REQUEST_ENDING,
  yen: STATEMENT_ENDING,
};

function getReading(readings: readonly Reading[], multiplier: number): Reading {
  const reading = readings[multiplier - 1];
  if (!reading) {
    throw new RangeError(
      `multiplier must be an integer from 1 to ${readings.length}, received ${multiplier}`,
    );
  }
  return reading;
}

function getWordReadings(unit: NumberUnit, value: number): Reading[] {
  if (unit === 'people') return [getReading(PEOPLE, value)];
  if (unit === 'tickets') return [getReading(TICKETS, value)];

  const thousands = Math.floor(value / 1000);
  const hundreds = (value % 1000) / 100;
  const words: Reading[] = [];
  if (thousands > 0) words.push(getReading(THOUSANDS, thousands));
  if (hundreds > 0) words.push(getReading(HUNDREDS, hundreds));
  return [...words, YEN];
}

/** Throws a RangeError when `value` is outside the range or step of `unit`. */
export function getNumberSegment(unit: NumberUnit, value: number): NumberSegment {
  const words = getWordReadings(unit, value);
  const kanaWords = words.map(([kana]) => kana);
  const romajiWords = words.map(([, romaji]) => romaji);
  const written = `${value.toLocaleString('ja-JP')}${COUNTERS[unit]}`;
  const ending = ENDINGS[unit];
  return {
    japanese: `${written}${ending.japanese}`,
    furigana: `[${written}|${kanaWords.join('')}]${ending.furigana}`,
    romaji: `${romajiWords.join(' ')} ${ending.romaji}`,
    pronunciation: `${kanaWords.join(' ').replaceAll('ゅう', 'ゅー')} ${ending.pronunciation}`,
  };
}
