import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import { kanjiSchema } from '@/services/content/schemas';

import { REPOSITORY_DIRECTORY } from '../learning/paths';

const ASCII = getCharacterRange(' ', '~');
const KANA = `${getCharacterRange('ぁ', 'ゖ')}゛゜ゝゞ${getCharacterRange('ァ', 'ヾ')}`;
const JAPANESE_PUNCTUATION = '\u3000、。々〆〇「」『』【】〒〜！？（），．：；／～…¥￥';
/** Japanese that components display without a content file, such as the text of seals. */
const INTERFACE_TEXT = '合格満点済駅日本語';
const JAPANESE_TAG_PATTERN = /<ja>(.*?)<\/ja>/g;

function getCharacterRange(first: string, last: string): string {
  return String.fromCharCode(...range(first.charCodeAt(0), last.charCodeAt(0) + 1));
}

/** Returns the text of every JSON file under `repositoryPath`, with `\u` escapes decoded. */
function readJsonText(repositoryPath: string): string {
  const directory = path.join(REPOSITORY_DIRECTORY, repositoryPath);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .map((json) => JSON.stringify(JSON.parse(json)))
    .join('\n');
}

/** Returns text that contains every character displayed in Noto Sans JP. */
export function collectDisplayedText(): string {
  const taggedText = readJsonText('locales').match(JAPANESE_TAG_PATTERN) ?? [];
  const contentText = readJsonText('content');
  return [ASCII, KANA, JAPANESE_PUNCTUATION, INTERFACE_TEXT, contentText, ...taggedText].join('');
}

/** Returns text that contains every character displayed in Klee One. */
export function collectTaughtText(): string {
  const json = readFileSync(path.join(REPOSITORY_DIRECTORY, 'content/kanji.json'), 'utf8');
  const kanji = kanjiSchema.array().parse(JSON.parse(json));
  return KANA + kanji.map(({ char }) => char).join('');
}
