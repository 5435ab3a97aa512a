type IndexLoader = typeof import('@/services/search/loadSearchIndex');

const mockLoadLocale = jest.fn();
jest.mock('@/services/localization/locales', () => ({ loadLocale: mockLoadLocale }));

let loadSearchIndex: IndexLoader['loadSearchIndex'];

beforeEach(async () => {
  jest.resetModules();
  mockLoadLocale.mockReset().mockResolvedValue({ phrases: {}, kanji: {}, words: {} });
  ({ loadSearchIndex } = await import('@/services/search/loadSearchIndex'));
});

test('loads all 14 locales', async () => {
  await loadSearchIndex();
  expect(mockLoadLocale).toHaveBeenCalledTimes(14);
});

test('returns the same index on every call', async () => {
  expect(await loadSearchIndex()).toBe(await loadSearchIndex());
});

test('retries after a locale fails to load', async () => {
  mockLoadLocale.mockRejectedValueOnce(new Error('Chunk load failed'));
  await expect(loadSearchIndex()).rejects.toThrow('Chunk load failed');
  await expect(loadSearchIndex()).resolves.toHaveProperty('phraseCorpora');
});
