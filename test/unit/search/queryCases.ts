import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getPhrase } from '@/services/content/phrases';
import { createUtterance } from '@/services/content/utterance';
import type { Language } from '@/services/localization/languages';
import type { SearchHit } from '@/services/search/types';

export interface QueryCase {
  language: Language;
  query: string;
  japanesePattern: string;
  kind: string;
}

/** Reads a TSV file of model-labelled cases. Queries are not trimmed. */
export function readQueryCases(fileName: string): QueryCase[] {
  const [, ...rows] = readFileSync(path.join(__dirname, fileName), 'utf8').trimEnd().split('\n');
  return rows.map((row) => {
    const [language, query = '', japanesePattern = '', kind = ''] = row.split('\t');
    return { language: language as Language, query, japanesePattern, kind };
  });
}

export function getJapaneseText(hit: SearchHit): string {
  return hit.kind === 'kanji'
    ? hit.id
    : createUtterance(getPhrase(hit.id), hit.numberValue).japanese;
}
