import { upperFirst } from 'es-toolkit/string';

import { getNumberSegment } from '../numbers/numberSegment';
import { resolveNumberValue } from '../numbers/numberValue';
import { getNumberClipId, getPhraseClipId } from './clips';
import type { Phrase } from './schemas';

/** A phrase as it is displayed and spoken, with its number slot filled. */
export interface Utterance {
  japanese: string;
  furigana: string;
  romaji: string;
  pronunciation: string;
  clipIds: string[];
  numberValue?: number;
}

export function createUtterance(phrase: Phrase, requestedValue?: number): Utterance {
  const { japanese, furigana, romaji, pronunciation, numberSlot } = phrase;
  const phraseClipId = getPhraseClipId(phrase.id);
  if (!numberSlot) return { japanese, furigana, romaji, pronunciation, clipIds: [phraseClipId] };

  const numberValue = resolveNumberValue(numberSlot, requestedValue);
  const segment = getNumberSegment(numberSlot.unit, numberValue);
  const startsSentence = japanese.endsWith('。');
  return {
    japanese: japanese + segment.japanese,
    furigana: furigana + segment.furigana,
    romaji: `${romaji} ${startsSentence ? upperFirst(segment.romaji) : segment.romaji}`,
    pronunciation: `${pronunciation} ${segment.pronunciation}`,
    clipIds: [phraseClipId, getNumberClipId(numberSlot.unit, numberValue)],
    numberValue,
  };
}
