import { LANGUAGES } from '../localization/languages';
import { loadLocale } from '../localization/locales';
import { createSearchIndex, type SearchIndex } from './searchIndex';

let indexPromise: Promise<SearchIndex> | undefined;

async function buildSearchIndex(): Promise<SearchIndex> {
  const localeEntries = await Promise.all(
    LANGUAGES.map(async (language) => [language, await loadLocale(language)] as const),
  );
  return createSearchIndex(Object.fromEntries(localeEntries));
}

/** Builds the index of all languages once. A rejection is not cached, so the next call retries. */
export function loadSearchIndex(): Promise<SearchIndex> {
  indexPromise ??= buildSearchIndex().catch((error: unknown) => {
    indexPromise = undefined;
    throw error;
  });
  return indexPromise;
}
