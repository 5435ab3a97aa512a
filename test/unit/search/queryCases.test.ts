import { getJapaneseText, readQueryCases } from './queryCases';
import { searchHits, TOP_ROW_COUNT } from './searchFixture';

describe.each(['search.tsv', 'multilingual.tsv'])('%s', (fileName) => {
  test.each(readQueryCases(fileName))(
    '$kind: $query in $language',
    ({ language, query, japanesePattern }) => {
      const topTexts = searchHits(query, language).slice(0, TOP_ROW_COUNT).map(getJapaneseText);
      expect(topTexts).toContainEqual(expect.stringMatching(japanesePattern));
    },
  );
});
