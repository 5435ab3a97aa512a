import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Voice } from '@/services/content/identifiers';

import { getPhonemes, splitMorae, VOWELS } from './morae';
import { CACHE_DIRECTORY } from './paths';
import { runCommand, runInTemporaryDirectory } from './system';

export const RECOGNIZER_SAMPLE_RATE = 16000;

/** A vocabulary of equally probable words. */
export interface Grammar {
  /** Hiragana without spaces. */
  words: string[];
  /** Accepts any sequence of words when true, exactly one word when false. */
  isLoop: boolean;
}

/**
 * Julius automata run from the end of the utterance. Each row is: state, category, next state,
 * accept flag, initial flag. Category 0 is leading silence, 1 a word and 2 trailing silence.
 */
const SINGLE_WORD_AUTOMATON = ['0 2 1 0 1', '1 1 2 0 0', '2 0 3 0 0', '3 -1 -1 1 0'];
const LOOP_AUTOMATON = [...SINGLE_WORD_AUTOMATON, '2 1 2 0 0'];

const INSERTION_PENALTY = -6;
const DECODER_ARGS = [
  ...['-h', path.join(CACHE_DIRECTORY, 'hmmdefs_ptm_gid.binhmm')],
  ...['-hlist', path.join(CACHE_DIRECTORY, 'logicalTri')],
  ...['-penalty1', INSERTION_PENALTY, '-penalty2', INSERTION_PENALTY],
];

/** A single word has no cross-word context for the second pass to rescore. */
const SINGLE_WORD_ARGS = ['-1pass', '-b', 600];

/** Vocal tract length normalization: warping factor, then lower and upper cutoff in Hz. */
const NORMALIZATION_ARGS: Record<Voice, (string | number)[]> = {
  female: ['-vtln', 0.9, 300, 4800],
  male: [],
};

/** The acoustic model has no "v", and names the geminate "q". */
const PHONEME_SUBSTITUTES: Record<string, string> = { cl: 'q', v: 'b' };

function formatPhonemes(kana: string): string {
  const phonemes: string[] = [];
  for (const phoneme of splitMorae(kana).flatMap(getPhonemes)) {
    if (VOWELS.includes(phoneme) && phonemes.at(-1) === phoneme) {
      phonemes[phonemes.length - 1] = `${phoneme}:`;
    } else {
      phonemes.push(PHONEME_SUBSTITUTES[phoneme] ?? phoneme);
    }
  }
  return phonemes.join(' ');
}

function formatDictionary({ words, isLoop }: Grammar): string[] {
  return [
    '0 [] silB',
    ...words.map((word) => `1 [${word}] ${formatPhonemes(word)}`),
    ...(isLoop ? ['1 [] silE'] : []),
    '2 [] silE',
  ];
}

async function writeLines(filePath: string, lines: string[]): Promise<void> {
  await writeFile(filePath, `${lines.join('\n')}\n`);
}

/** Returns one hiragana transcript per WAV file. A failed search gives an empty transcript. */
export function recognizeFiles(
  wavPaths: string[],
  grammar: Grammar,
  voice: Voice,
): Promise<string[]> {
  return runInTemporaryDirectory(async (directory) => {
    const automatonPath = path.join(directory, 'grammar.dfa');
    const dictionaryPath = path.join(directory, 'grammar.dict');
    const fileListPath = path.join(directory, 'files.txt');
    await writeLines(automatonPath, grammar.isLoop ? LOOP_AUTOMATON : SINGLE_WORD_AUTOMATON);
    await writeLines(dictionaryPath, formatDictionary(grammar));
    await writeLines(fileListPath, wavPaths);

    const output = await runCommand(path.join(CACHE_DIRECTORY, 'julius'), [
      ...DECODER_ARGS,
      ...NORMALIZATION_ARGS[voice],
      ...(grammar.isLoop ? [] : SINGLE_WORD_ARGS),
      ...['-dfa', automatonPath, '-v', dictionaryPath, '-input', 'file', '-filelist', fileListPath],
    ]);
    const results = output.toString().split('input speechfile:').slice(1);
    if (results.length !== wavPaths.length) {
      throw new Error(`julius returned ${results.length} results for ${wavPaths.length} files`);
    }
    return results.map(
      (result) => /^sentence1:(.*)$/m.exec(result)?.[1]?.replaceAll(' ', '') ?? '',
    );
  });
}
