/** Builds full-context labels in the HTS_TTS_JPN 1.0 format, whose fields are named A to K. */
import { sumBy } from 'es-toolkit';

import type { AccentPhrase, BreathGroup, Mora } from './accentNotation';
import { getPhonemes } from './morae';
import type { WordClass, WordContext } from './textAnalysis';
import { computeTones } from './tones';

export interface Label {
  /** Open JTalk phoneme. Devoiced vowels are upper case; "sil" and "pau" are silence. */
  phoneme: string;
  /** Set on the silence after a breath group. */
  punctuation?: string;
  /** Pitch target in semitones. Set on the last phoneme of each mora. */
  tone?: number;
  text: string;
}

interface Utterance {
  groups: BreathGroup[];
  phrases: AccentPhrase[];
  morae: Mora[];
  wordContexts: WordContext[];
}

const NO_WORD: WordClass = ['xx', 'xx', 'xx'];
const NO_CONTEXT: WordContext = { previous: NO_WORD, current: NO_WORD, next: NO_WORD };

function countMorae(phrases: AccentPhrase[]): number {
  return sumBy(phrases, (phrase) => phrase.morae.length);
}

function listPhrases(groups: BreathGroup[]): AccentPhrase[] {
  return groups.flatMap((group) => group.phrases);
}

/** The format encodes an unaccented phrase as accented on its last mora. */
function getAccentType(phrase: AccentPhrase): number {
  return phrase.accent === 0 ? phrase.morae.length : phrase.accent;
}

/** Formats the one-based positions from the start and from the end. */
function formatPosition(index: number, count: number, separator: string): string {
  return `${index + 1}${separator}${count - index}`;
}

function formatWords({ previous, current, next }: WordContext): string {
  return [
    `B:${previous[0]}-${previous[1]}_${previous[2]}`,
    `C:${current[0]}_${current[1]}+${current[2]}`,
    `D:${next[0]}+${next[1]}_${next[2]}`,
  ].join('/');
}

/** The interrogative flag after `separator` is always 0, because neither voice uses it. */
function formatPhrase(phrase: AccentPhrase | undefined, separator: string): string {
  if (!phrase) return `xx_xx${separator}xx_xx`;
  return `${phrase.morae.length}_${getAccentType(phrase)}${separator}0_xx`;
}

function formatGroup(group: BreathGroup | undefined, separator: string): string {
  if (!group) return `xx${separator}xx`;
  return `${group.phrases.length}${separator}${countMorae(group.phrases)}`;
}

function formatAdjacency(neighbor: AccentPhrase | undefined, group: BreathGroup): string {
  if (!neighbor) return 'xx';
  return group.phrases.includes(neighbor) ? '1' : '0';
}

function formatTotals({ groups, phrases, morae }: Utterance): string {
  return `K:${groups.length}+${phrases.length}-${morae.length}`;
}

/** Formats the context of the silence before the group at `groupIndex`. */
function formatSilenceContext(utterance: Utterance, groupIndex: number): string {
  const { groups, phrases, wordContexts } = utterance;
  const precedingPhrases = listPhrases(groups.slice(0, groupIndex));
  const moraIndex = countMorae(precedingPhrases);
  return [
    'A:xx+xx+xx',
    formatWords({
      previous: wordContexts[moraIndex - 1]?.current ?? NO_WORD,
      current: NO_WORD,
      next: wordContexts[moraIndex]?.current ?? NO_WORD,
    }),
    `E:${formatPhrase(precedingPhrases.at(-1), '!')}-xx`,
    'F:xx_xx#xx_xx@xx_xx|xx_xx',
    `G:${formatPhrase(phrases[precedingPhrases.length], '%')}_xx`,
    `H:${formatGroup(groups[groupIndex - 1], '_')}`,
    'I:xx-xx@xx+xx&xx-xx|xx+xx',
    `J:${formatGroup(groups[groupIndex], '_')}`,
    formatTotals(utterance),
  ].join('/');
}

function formatPhrasePosition(group: BreathGroup, phrase: AccentPhrase): string {
  const phraseIndex = group.phrases.indexOf(phrase);
  const moraIndex = countMorae(group.phrases.slice(0, phraseIndex));
  return [
    `@${formatPosition(phraseIndex, group.phrases.length, '_')}`,
    `|${formatPosition(moraIndex, countMorae(group.phrases), '_')}`,
  ].join('');
}

function formatGroupPosition({ groups, phrases, morae }: Utterance, groupIndex: number): string {
  const precedingPhrases = listPhrases(groups.slice(0, groupIndex));
  return [
    `@${formatPosition(groupIndex, groups.length, '+')}`,
    `&${formatPosition(precedingPhrases.length, phrases.length, '-')}`,
    `|${formatPosition(countMorae(precedingPhrases), morae.length, '+')}`,
  ].join('');
}

function formatMoraContext(
  utterance: Utterance,
  group: BreathGroup,
  phrase: AccentPhrase,
  mora: Mora,
): string {
  const { groups, phrases, morae, wordContexts } = utterance;
  const groupIndex = groups.indexOf(group);
  const previousPhrase = phrases[phrases.indexOf(phrase) - 1];
  const nextPhrase = phrases[phrases.indexOf(phrase) + 1];
  const moraIndex = phrase.morae.indexOf(mora);
  const accentOffset = moraIndex + 1 - getAccentType(phrase);
  return [
    `A:${accentOffset}+${formatPosition(moraIndex, phrase.morae.length, '+')}`,
    formatWords(wordContexts[morae.indexOf(mora)] ?? NO_CONTEXT),
    `E:${formatPhrase(previousPhrase, '!')}-${formatAdjacency(previousPhrase, group)}`,
    `F:${formatPhrase(phrase, '#')}${formatPhrasePosition(group, phrase)}`,
    `G:${formatPhrase(nextPhrase, '%')}_${formatAdjacency(nextPhrase, group)}`,
    `H:${formatGroup(groups[groupIndex - 1], '_')}`,
    `I:${formatGroup(group, '-')}${formatGroupPosition(utterance, groupIndex)}`,
    `J:${formatGroup(groups[groupIndex + 1], '_')}`,
    formatTotals(utterance),
  ].join('/');
}

function getSpokenPhonemes({ kana, isDevoiced }: Mora): string[] {
  return getPhonemes(kana).map((phoneme) =>
    isDevoiced && /^[iu]$/.test(phoneme) ? phoneme.toUpperCase() : phoneme,
  );
}

function buildMoraLabels(mora: Mora, text: string, tone: number | undefined): Label[] {
  const phonemes = getSpokenPhonemes(mora);
  return phonemes.map((phoneme, index) =>
    index === phonemes.length - 1 ? { phoneme, tone, text } : { phoneme, text },
  );
}

/** Prefixes each label's text with its phoneme and the two phonemes on either side. */
function addQuinphones(labels: Label[]): Label[] {
  return labels.map((label, index) => {
    const getPhoneme = (offset: number): string => labels[index + offset]?.phoneme ?? 'xx';
    const before = `${getPhoneme(-2)}^${getPhoneme(-1)}`;
    const after = `${getPhoneme(1)}=${getPhoneme(2)}`;
    return { ...label, text: `${before}-${label.phoneme}+${after}/${label.text}` };
  });
}

/** `wordContexts` has one entry per mora of `groups`. */
export function buildLabels(groups: BreathGroup[], wordContexts: WordContext[]): Label[] {
  const phrases = listPhrases(groups);
  const morae = phrases.flatMap((phrase) => phrase.morae);
  const utterance = { groups, phrases, morae, wordContexts };
  const tones = groups.flatMap(computeTones);
  const labels: Label[] = [{ phoneme: 'sil', text: formatSilenceContext(utterance, 0) }];

  groups.forEach((group, groupIndex) => {
    for (const phrase of group.phrases) {
      for (const mora of phrase.morae) {
        const text = formatMoraContext(utterance, group, phrase, mora);
        labels.push(...buildMoraLabels(mora, text, tones[morae.indexOf(mora)]));
      }
    }
    labels.push({
      phoneme: groupIndex === groups.length - 1 ? 'sil' : 'pau',
      punctuation: group.punctuation,
      text: formatSilenceContext(utterance, groupIndex + 1),
    });
  });
  return addQuinphones(labels);
}
