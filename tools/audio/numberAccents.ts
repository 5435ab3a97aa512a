import type { NumberUnit } from '@/services/content/identifiers';

const PEOPLE =
  "_ひと'り _ふたり' さんに'ん よに'ん ごに'ん ろく'にん なな'にん はち'にん きゅ'ーにん じゅ'ーにん".split(
    ' ',
  );
const TICKETS = "いち'まい に'まい さ'んまい よ'んまい ごまい ろく'まい".split(' ');
const THOUSANDS =
  "せ'ん にせ'ん さんぜ'ん よんせ'ん ごせ'ん ろ_くせ'ん ななせ'ん はっせ'ん きゅーせ'ん いちま'ん".split(
    ' ',
  );

/** 円 removes a final accent, so only the hundreds accented on their digit keep one. */
const HUNDREDS_BEFORE_YEN =
  "ひゃく にひゃく さ'んびゃく よ'んひゃく ごひゃく ろっぴゃく なな'ひゃく はっぴゃく きゅ'ーひゃく".split(
    ' ',
  );

function getWord(words: string[], multiplier: number): string {
  const word = words[multiplier - 1];
  if (!word)
    throw new RangeError(`multiplier must be from 1 to ${words.length}, received ${multiplier}`);
  return word;
}

/** です takes the accent only after an unaccented word. */
function appendCopula(word: string): string {
  return word.includes("'") ? `${word}で_す。` : `${word}で'_す。`;
}

/** Returns the number segment in accent notation. The dictionary misaccents most prices. */
export function getNumberNotation(unit: NumberUnit, value: number): string {
  if (unit === 'people') return appendCopula(getWord(PEOPLE, value));
  if (unit === 'tickets') return `${getWord(TICKETS, value)}/おねがいしま'_す。`;

  const thousands = Math.floor(value / 1000);
  const hundreds = (value % 1000) / 100;
  if (hundreds === 0) return appendCopula(`${getWord(THOUSANDS, thousands).replace("'", '')}えん`);

  const ending = appendCopula(`${getWord(HUNDREDS_BEFORE_YEN, hundreds)}えん`);
  return thousands === 0 ? ending : `${getWord(THOUSANDS, thousands)}/${ending}`;
}
