import type { NumberUnit, Speed, Voice } from './identifiers';

export function getPhraseClipId(phraseId: string): string {
  return `phrase-${phraseId}`;
}

export function getNumberClipId(unit: NumberUnit, value: number): string {
  return `number-${unit}-${value}`;
}

export function getKanaClipId(soundId: string): string {
  return `kana-${soundId}`;
}

/** Returns the clip's path relative to `assets/audio`. */
export function getClipPath(clipId: string, voice: Voice, speed: Speed): string {
  return `${voice}/${speed}/${clipId}.mp3`;
}
