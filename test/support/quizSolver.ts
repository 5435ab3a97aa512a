import allKana from '@/content/kana.json';
import allKanji from '@/content/kanji.json';
import kanjiMeanings from '@/locales/en/kanji.json';

/** Finds the right option from the displayed texts alone, as a learner would. */
export function findCorrectOptionIndex(prompt, optionTexts) {
  const kanji = allKanji.find((candidate) => candidate.char === prompt);
  const acceptedTexts = kanji
    ? [
        ...kanjiMeanings[prompt],
        ...kanji.onyomi,
        ...kanji.kunyomi.map((reading) => reading.replace('.', '')),
      ]
    : allKana
        .filter((kana) => kana.char === prompt || kana.romaji === prompt)
        .flatMap((kana) => [kana.char, kana.romaji]);
  const matches = optionTexts.filter((text) => acceptedTexts.includes(text));
  if (matches.length !== 1) {
    throw new Error(`Prompt "${prompt}" has ${matches.length} right options in [${optionTexts}]`);
  }
  return optionTexts.indexOf(matches[0]);
}

export function chooseOptionIndex(prompt, optionTexts, shouldBeCorrect) {
  const correctIndex = findCorrectOptionIndex(prompt, optionTexts);
  return shouldBeCorrect ? correctIndex : (correctIndex + 1) % optionTexts.length;
}
