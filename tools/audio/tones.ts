/** A rule model of Tokyo pitch accent. Tones are semitones above the voice's base pitch. */
import type { AccentPhrase, BreathGroup } from './accentNotation';
import { getPhonemes } from './morae';

const MAX_PEAK = 9;
const MIN_PEAK = 4.5;
/** Factors by which the peak drops from one accent phrase to the next. */
const DOWNSTEP = { afterAccented: 0.72, afterUnaccented: 0.92 };
/** Fraction of the peak. */
const DECLINATION_PER_MORA = 0.04;
const FINAL_LOWERING = 1.5;

/** Tones of the low morae, as fractions of the peak. */
const INITIAL_LOW = { full: 0.3, shallow: 0.7 };
const POST_ACCENT_LOW = { first: 0.35, later: 0.12 };

/** A question word carries the focus, which resets the peak. */
const QUESTION_WORD_PATTERN = /^(どこ|どれ|どの|どちら|どお|なに|なん|いくら|いかが)/;

function startsWithLongSyllable({ morae: [first, second] }: AccentPhrase): boolean {
  if (!first || !second) return false;
  return (
    second.kana === 'ん' || getPhonemes(second.kana).join('') === getPhonemes(first.kana).at(-1)
  );
}

function computePhraseTones(
  phrase: AccentPhrase,
  peak: number,
  followsHighTone: boolean,
): number[] {
  const { morae, accent } = phrase;
  const isShallow = followsHighTone || startsWithLongSyllable(phrase);
  return morae.map((_, index) => {
    if (accent > 0 && index === accent) return peak * POST_ACCENT_LOW.first;
    if (accent > 0 && index > accent) return peak * POST_ACCENT_LOW.later;
    if (index === 0 && accent !== 1)
      return peak * (isShallow ? INITIAL_LOW.shallow : INITIAL_LOW.full);
    return peak * (1 - DECLINATION_PER_MORA * index);
  });
}

/** Returns one tone per mora of `group`. */
export function computeTones({ phrases, punctuation }: BreathGroup): number[] {
  const tones: number[] = [];
  let peak = MAX_PEAK;
  phrases.forEach((phrase, index) => {
    if (QUESTION_WORD_PATTERN.test(phrase.morae.map(({ kana }) => kana).join(''))) peak = MAX_PEAK;
    tones.push(...computePhraseTones(phrase, peak, phrases[index - 1]?.accent === 0));
    const downstep = phrase.accent > 0 ? DOWNSTEP.afterAccented : DOWNSTEP.afterUnaccented;
    peak = Math.max(peak * downstep, MIN_PEAK);
  });

  const finalLowering = punctuation === '。' ? FINAL_LOWERING : 0;
  return tones.map((tone, index) => (index === tones.length - 1 ? tone - finalLowering : tone));
}
