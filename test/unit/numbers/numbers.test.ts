import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseFurigana } from '@/services/content/furigana';
import { getPhrase } from '@/services/content/phrases';
import { createUtterance } from '@/services/content/utterance';
import { getNumberSegment } from '@/services/numbers/numberSegment';

const readingCases = readFileSync(join(__dirname, 'readings.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

test.each(readingCases)('%s %s is read %s', (value, unit, acceptedReadings) => {
  const [numberSegment] = parseFurigana(getNumberSegment(unit, Number(value)).furigana);
  expect(acceptedReadings.split('|')).toContain(numberSegment.reading);
});

test('a yen phrase has the amount in its text, romaji and clips', () => {
  expect(createUtterance(getPhrase('total-yen'), 3500)).toMatchObject({
    japanese: expect.stringMatching(/、3,500円です。$/),
    romaji: expect.stringMatching(/ sanzen gohyaku en desu\.$/),
    clipIds: ['phrase-total-yen', 'number-yen-3500'],
  });
});

test('romaji is capitalized when the number starts a sentence', () => {
  expect(createUtterance(getPhrase('table-for'), 4).romaji).toMatch(/\. Yonin desu\.$/);
});

test.each([
  ['table-for', 11, 10],
  ['table-for', 0, 1],
  ['table-for', NaN, 2],
  ['tickets-count', Infinity, 6],
  ['total-yen', 3549, 3500],
  ['total-yen', -900, 100],
  ['total-yen', 10_100, 10_000],
])('%s resolves the value %d to %d', (phraseId, requestedValue, expectedValue) => {
  expect(createUtterance(getPhrase(phraseId), requestedValue).numberValue).toBe(expectedValue);
});
