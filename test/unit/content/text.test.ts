import { parseFurigana } from '@/services/content/furigana';
import { fitLines, splitIntoWordGroups } from '@/services/content/lineBreaking';
import { ALL_PHRASES, getPhrase } from '@/services/content/phrases';
import { formatReading, romanizeReading } from '@/services/content/readings';
import { createUtterance } from '@/services/content/utterance';

const BOX = { width: 288, height: 360 };

function fitPhrase(phrase) {
  const { furigana, pronunciation } = createUtterance(phrase);
  return fitLines(splitIntoWordGroups(furigana, pronunciation), BOX, 1.5);
}

test('furigana markup splits into annotated and plain segments', () => {
  expect(parseFurigana('お[願|ねが]い')).toEqual([
    { base: 'お' },
    { base: '願', reading: 'ねが' },
    { base: 'い' },
  ]);
});

test('lines break between word groups', () => {
  const { lines } = fitPhrase(getPhrase('table-for'));
  expect(lines).toEqual(['テーブル席を', 'お願いします。', '2人です。']);
});

test('no line of any phrase starts with punctuation or a small kana', () => {
  const lines = ALL_PHRASES.flatMap((phrase) => fitPhrase(phrase).lines);
  expect(lines.filter((line) => /^[、。？！ーっゃゅょッャュョ]/.test(line))).toEqual([]);
});

test('wrapping keeps the whole text of every phrase', () => {
  const texts = ALL_PHRASES.map((phrase) => fitPhrase(phrase).lines.join(''));
  expect(texts).toEqual(ALL_PHRASES.map((phrase) => createUtterance(phrase).japanese));
});

test('every phrase fits the display area of a small phone', () => {
  const overflowingPhrases = ALL_PHRASES.filter((phrase) => {
    const { lines, fontSize } = fitPhrase(phrase);
    return (
      lines.length * fontSize * 1.5 > BOX.height ||
      lines.some((line) => line.length * fontSize > BOX.width)
    );
  });
  expect(overflowingPhrases).toEqual([]);
});

test.each([
  ['コウ', 'kō'],
  ['ジュウ', 'jū'],
  ['おも.う', 'omou'],
  ['おお.きい', 'ōkii'],
  ['みっ.つ', 'mittsu'],
])('the reading %s is romanized as %s', (reading, expectedRomaji) => {
  expect(romanizeReading(reading)).toBe(expectedRomaji);
});

test('okurigana is displayed in parentheses', () => {
  expect(formatReading('た.べる')).toBe('た(べる)');
});
