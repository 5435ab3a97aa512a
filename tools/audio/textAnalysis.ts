import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertToHiragana, splitMorae } from './morae';
import { CACHE_DIRECTORY, DICTIONARY_DIRECTORY } from './paths';
import { VOICE_SETTINGS } from './settings';
import { runCommand, runInTemporaryDirectory } from './system';

/** Open JTalk's codes for part of speech, conjugation type and conjugation form. */
export type WordClass = readonly [string, string, string];

export interface WordContext {
  previous: WordClass;
  current: WordClass;
  next: WordClass;
}

export interface TextAnalysis {
  /** The dictionary's reading, in accent notation. */
  notation: string;
  /** One entry per mora of `notation`. */
  wordContexts: WordContext[];
}

interface DictionaryWord {
  surface: string;
  /** Katakana, with "’" after each devoiced mora. */
  pronunciation: string;
  /** Accent of the whole phrase when the word starts one. */
  accent: number;
  /** The word continues the preceding accent phrase. */
  isChained: boolean;
  isAuxiliaryVerb: boolean;
  isLightVerb: boolean;
  isNoun: boolean;
}

interface DictionaryPhrase {
  pronunciation: string;
  accent: number;
  separator: string;
}

function formatPhrase({ pronunciation, accent, separator }: DictionaryPhrase): string {
  const morae = [...convertToHiragana(pronunciation).matchAll(/(.[ぁぃぅぇぉゃゅょ]?)(’?)/g)].map(
    ([, kana, devoicingMark], index) =>
      `${devoicingMark ? '_' : ''}${kana}${index + 1 === accent ? "'" : ''}`,
  );
  return morae.join('') + separator;
}

function getSeparator(symbol: string): string {
  if (symbol === '？') return '？';
  return '。！'.includes(symbol) ? '。' : '、';
}

/** The dictionary pronounces エイ as エー, whereas authored pronunciations keep it. */
function restoreDiphthongs(pronunciation: string, reading: string): string {
  const chars = pronunciation.match(/.’?/g) ?? [];
  return chars
    .map((char, index) => (char === 'ー' && reading[index] === 'イ' ? 'イ' : char))
    .join('');
}

/** `row` is CSV that ends in: reading, pronunciation, accent/mora count, chain rule, chain flag. */
function parseWord(row: string): DictionaryWord {
  const [surface = '', ...features] = row.split(',');
  const [reading = '', pronunciation = '', accent = '', , chainFlag] = features.slice(-5);
  return {
    surface,
    pronunciation: restoreDiphthongs(pronunciation, reading),
    accent: parseInt(accent, 10),
    isChained: chainFlag === '1',
    isAuxiliaryVerb: row.includes(',動詞,非自立,'),
    isLightVerb: /,動詞,.*,(する|できる),/.test(row),
    isNoun: features[0] === '名詞',
  };
}

/** An unaccented phrase runs into a dependent verb (お願いします), which Open JTalk splits off. */
function isDependentVerb(word: DictionaryWord, previousWord: DictionaryWord | undefined): boolean {
  return word.isAuxiliaryVerb || (word.isLightVerb && previousWord?.isNoun === true);
}

function buildNotation(words: DictionaryWord[]): string {
  const phrases: DictionaryPhrase[] = [];
  words.forEach((word, index) => {
    const { pronunciation, accent } = word;
    const phrase = phrases.at(-1);
    const isOpen = phrase?.separator === '/';
    if (!/[ァ-ヴー]/.test(pronunciation)) {
      if (phrase) phrase.separator = getSeparator(word.surface);
    } else if (isOpen && word.isChained) {
      phrase.pronunciation += pronunciation;
    } else if (isOpen && phrase.accent === 0 && isDependentVerb(word, words[index - 1])) {
      if (accent > 0) phrase.accent = splitMorae(phrase.pronunciation).length + accent;
      phrase.pronunciation += pronunciation;
    } else {
      phrases.push({ pronunciation, accent, separator: '/' });
    }
  });
  return phrases.map(formatPhrase).join('').replace(/\/$/, '');
}

function parseWordClass(label: string, fieldName: string): WordClass {
  const field = label.split('/').find((part) => part.startsWith(`${fieldName}:`)) ?? '';
  const [, partOfSpeech = 'xx', type = 'xx', form = 'xx'] = field.split(/[-:_+]/);
  return [partOfSpeech, type, form];
}

function parseWordContexts(labels: string[]): WordContext[] {
  const moraFinalLabels = labels.filter((label) => /-([aiueoAIUEON]|cl)\+/.test(label));
  return moraFinalLabels.map((label) => ({
    previous: parseWordClass(label, 'B'),
    current: parseWordClass(label, 'C'),
    next: parseWordClass(label, 'D'),
  }));
}

function getTraceSection(trace: string, heading: string): string[] {
  const section = trace.split('\n\n').find((text) => text.startsWith(heading));
  if (!section) throw new Error(`open_jtalk trace has no section "${heading}"`);
  return section.split('\n').slice(1);
}

/** Analyzes written Japanese with Open JTalk's dictionary. */
export function analyzeText(japanese: string): Promise<TextAnalysis> {
  return runInTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'input.txt');
    const tracePath = path.join(directory, 'trace.txt');
    const voicePath = path.join(CACHE_DIRECTORY, VOICE_SETTINGS.female.voiceFile);
    await writeFile(inputPath, japanese);
    await runCommand('open_jtalk', [
      ...['-x', DICTIONARY_DIRECTORY, '-m', voicePath],
      // The waveform is unused, so a frame period of 1 sample minimizes vocoding time.
      ...['-p', 1, '-ot', tracePath, inputPath],
    ]);
    const trace = await readFile(tracePath, 'utf8');
    return {
      notation: buildNotation(getTraceSection(trace, '[Text analysis result]').map(parseWord)),
      wordContexts: parseWordContexts(getTraceSection(trace, '[Output label]')),
    };
  });
}
