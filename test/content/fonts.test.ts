import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import { openSync, type Font } from 'fontkit';

import allKana from '@/content/kana.json';
import allKanji from '@/content/kanji.json';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const TEXT_FONT_NAMES = ['NotoSansJP-Regular', 'NotoSansJP-Bold'];
const TEXTBOOK_FONT_NAME = 'KleeOne-SemiBold';

function openFont(fontName: string): Font {
  const font = openSync(path.join(REPOSITORY_DIRECTORY, 'assets/fonts', `${fontName}.ttf`));
  assert(font.type === 'TTF', `${fontName} is not a TrueType font`);
  return font;
}

function findMissingChars(fontName: string, text: string): string[] {
  const supportedChars = openFont(fontName).characterSet.map((code) => String.fromCodePoint(code));
  return difference(uniq([...text]), supportedChars);
}

/** Returns the text of every JSON file under `repositoryPath`, with `\u` escapes decoded. */
function readJsonText(repositoryPath: string): string {
  const directory = path.join(REPOSITORY_DIRECTORY, repositoryPath);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .map((json) => JSON.stringify(JSON.parse(json)))
    .join('');
}

test.each([...TEXT_FONT_NAMES, TEXTBOOK_FONT_NAME])(
  'the PostScript name of %s equals its file name',
  (fontName) => {
    expect(openFont(fontName).postscriptName).toBe(fontName);
  },
);

// After a content or locale change, `npm run generate:fonts` in tools/ adds the missing characters.
describe.each(TEXT_FONT_NAMES)('%s', (fontName) => {
  test('covers every character in content/', () => {
    expect(findMissingChars(fontName, readJsonText('content'))).toEqual([]);
  });

  test('covers every <ja> element in locales/', () => {
    const elements = readJsonText('locales').match(/<ja>.*?<\/ja>/g) ?? [];
    expect(elements).not.toEqual([]);
    expect(findMissingChars(fontName, elements.join(''))).toEqual([]);
  });

  test('covers the punctuation and seal text of the interface', () => {
    expect(findMissingChars(fontName, '、。「」！？・〜¥合格満点済駅日本語')).toEqual([]);
  });
});

test(`${TEXTBOOK_FONT_NAME} covers every kana and kanji item`, () => {
  const itemChars = [...allKana, ...allKanji].map((item) => item.char);
  expect(findMissingChars(TEXTBOOK_FONT_NAME, itemChars.join(''))).toEqual([]);
});
