import { readFileSync } from 'node:fs';
import path from 'node:path';

import { range, uniqBy } from 'es-toolkit';

import {
  getClipPath,
  getKanaClipId,
  getNumberClipId,
  getPhraseClipId,
} from '@/services/content/clips';
import { SPEEDS, VOICES, type Speed, type Voice } from '@/services/content/identifiers';
import type { Kana, NumberSlot, Phrase } from '@/services/content/schemas';
import { getNumberSegment } from '@/services/numbers/numberSegment';

import accentOverrides from './accentOverrides.json';
import { convertToHiragana } from './morae';
import { getNumberNotation } from './numberAccents';
import { CONTENT_DIRECTORY } from './paths';

export type ClipKind = 'phrase' | 'number' | 'kana';

export interface Clip {
  id: string;
  kind: ClipKind;
  japanese: string;
  pronunciation: string;
  /** Accent notation that replaces the dictionary's reading of `japanese`. */
  notation?: string;
}

/** One MP3 file. */
export interface ClipVariant {
  clip: Clip;
  voice: Voice;
  speed: Speed;
  /** Relative to the audio directory. */
  path: string;
}

const NOTATION_BY_PHRASE_ID: Record<string, string> = accentOverrides;

function readContent<Item>(fileName: string): Item[] {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8')) as Item[];
}

function createPhraseClip({ id, japanese, pronunciation }: Phrase): Clip {
  const notation = NOTATION_BY_PHRASE_ID[id];
  return { id: getPhraseClipId(id), kind: 'phrase', japanese, pronunciation, notation };
}

function createNumberClips({ unit, min, max, step }: NumberSlot): Clip[] {
  return range(min, max + 1, step).map((value) => {
    const { japanese, pronunciation } = getNumberSegment(unit, value);
    const notation = getNumberNotation(unit, value);
    return { id: getNumberClipId(unit, value), kind: 'number', japanese, pronunciation, notation };
  });
}

function createKanaClip({ soundId, char }: Kana): Clip {
  const pronunciation = convertToHiragana(char);
  return { id: getKanaClipId(soundId), kind: 'kana', japanese: char, pronunciation };
}

export function listClips(): Clip[] {
  const phrases = readContent<Phrase>('phrases.json');
  const clips = [
    ...phrases.map(createPhraseClip),
    ...phrases.flatMap(({ numberSlot }) => (numberSlot ? createNumberClips(numberSlot) : [])),
    ...readContent<Kana>('kana.json').map(createKanaClip),
  ];
  return uniqBy(clips, (clip) => clip.id);
}

export function listVariants(clip: Clip): ClipVariant[] {
  return VOICES.flatMap((voice) =>
    SPEEDS.map((speed) => ({ clip, voice, speed, path: getClipPath(clip.id, voice, speed) })),
  );
}
