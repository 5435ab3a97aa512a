import type { Kana } from '@/services/content/schemas';

import type { Answer, AnswerRules } from './types';

const COMBINING_VOICING_MARK = /[\u3099\u309a]/;

function createKanaAnswer(kana: Kana, text: string): Answer<Kana> {
  const voicingMark = COMBINING_VOICING_MARK.exec(kana.char.normalize('NFD'))?.[0];
  // ヴ is in the extended group, but would be the only single character among those options.
  const shape = kana.char.length === 1 ? 'single' : kana.group;
  const voicing = voicingMark ? 'marked' : 'unmarked';
  return { item: kana, text, format: `${shape}-${voicing}`, variant: voicingMark };
}

/** Returns the rules for kana questions whose options show `optionField`. */
export function createKanaRules(optionField: 'char' | 'romaji'): AnswerRules<Kana> {
  return {
    getAnswers: (kana) => [createKanaAnswer(kana, kana[optionField])],
    isAmbiguous: ({ item }, candidate) =>
      item.soundId === candidate.item.soundId || item.romaji === candidate.item.romaji,
    areRelated: (first, second) => first.chartRow === second.chartRow,
  };
}
