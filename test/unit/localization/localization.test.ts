import { createContentText } from '@/services/localization/contentText';
import { resolveLanguage } from '@/services/localization/languages';
import { loadLocale } from '@/services/localization/locales';

test.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt'],
  [['ja-JP', 'th-TH', 'en-US'], 'th'],
  [['zh-CN'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['in-ID'], 'id'],
  [['nl-NL'], 'en'],
  [[], 'en'],
])('device languages %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

test('a missing translation falls back to English', async () => {
  const contentText = createContentText('es', { ...(await loadLocale('es')), kanji: {} });
  expect(contentText.getKanjiMeanings('駅')).toContain('station');
});

test.each([
  [1, 'A table for 1 person, please.'],
  [10, 'A table for 10 people, please.'],
])('the translation of a number phrase agrees with %d', async (numberValue, expectedText) => {
  const contentText = createContentText('en', await loadLocale('en'));
  expect(contentText.getPhraseTranslation('table-for', numberValue)).toBe(expectedText);
});

test('the number in a translation follows the locale', async () => {
  expect(
    createContentText('de', await loadLocale('de')).getPhraseTranslation('total-yen', 3500),
  ).toContain('3.500');
});
