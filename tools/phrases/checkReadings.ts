/**
 * Checks every furigana reading in content/phrases.json. Requires the Debian package "edict".
 *
 * A phrase passes when its full reading equals IPADIC's, which depends on context. Otherwise each
 * `base|reading` pair of the phrase must be in EDICT or in `READING_EXCEPTIONS`. EDICT shows only
 * that a reading exists, not that it is the correct one for the sentence.
 */
import phrases from '@/content/phrases.json';
import { getKanaReading, parseFurigana } from '@/services/content/furigana';

import { loadEdictPairs } from './edict';
import { foldKatakana, getSentenceReading, loadTokenizer } from './ipadic';
import { READING_EXCEPTIONS } from './readingExceptions';

function getReadingPairs(furigana: string): string[] {
  return parseFurigana(furigana)
    .filter((segment) => segment.reading !== undefined)
    .map((segment) => `${segment.base}|${segment.reading}`);
}

async function checkReadings(): Promise<void> {
  const edictPairs = loadEdictPairs();
  const tokenizer = await loadTokenizer();

  const ipadicMismatches = phrases.filter(
    ({ japanese, furigana }) =>
      foldKatakana(getKanaReading(furigana)) !== getSentenceReading(tokenizer, japanese),
  );
  const unlistedReadings = ipadicMismatches
    .flatMap(({ id, furigana }) => getReadingPairs(furigana).map((pair) => ({ id, pair })))
    .filter(({ pair }) => !edictPairs.has(pair));
  const failures = unlistedReadings.filter(({ pair }) => !READING_EXCEPTIONS.has(pair));
  const unusedExceptions = [...READING_EXCEPTIONS].filter(
    (exception) => !unlistedReadings.some(({ pair }) => pair === exception),
  );

  for (const { id, pair } of failures) console.error(`${id}: no dictionary lists [${pair}]`);
  for (const pair of unusedExceptions) console.error(`READING_EXCEPTIONS: [${pair}] is unused`);
  console.log(
    `${phrases.length - ipadicMismatches.length} of ${phrases.length} phrases match IPADIC. ` +
      `${ipadicMismatches.length} were checked against EDICT, ` +
      `with ${READING_EXCEPTIONS.size} exceptions and ${failures.length} failures.`,
  );
  if (failures.length > 0 || unusedExceptions.length > 0) process.exitCode = 1;
}

void checkReadings();
