import { createRequire } from 'node:module';
import path from 'node:path';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';
import { toHiragana } from 'wanakana';

export type IpadicTokenizer = Tokenizer<IpadicFeatures>;

/** Builds a tokenizer from the IPADIC dictionary that the kuromoji package includes. */
export function loadTokenizer(): Promise<IpadicTokenizer> {
  const packagePath = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const dicPath = path.join(path.dirname(packagePath), 'dict');
  return new Promise((resolve, reject) => {
    kuromoji.builder({ dicPath }).build((error, tokenizer) => {
      if (error) reject(error);
      else resolve(tokenizer);
    });
  });
}

/** Converts katakana in `text` to hiragana. Keeps ー and every other character. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヴ]+/g, (katakana) => toHiragana(katakana));
}

/** Returns the hiragana reading of `sentence`. A token with no dictionary entry stays as written. */
export function getSentenceReading(tokenizer: IpadicTokenizer, sentence: string): string {
  const readings = tokenizer.tokenize(sentence).map((token) => token.reading ?? token.surface_form);
  return foldKatakana(readings.join(''));
}
