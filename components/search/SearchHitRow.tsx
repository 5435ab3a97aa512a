import type { ReactNode } from 'react';

import { CharacterRow } from '@/components/characters/CharacterRow';
import { PhraseRow } from '@/components/phrases/PhraseRow';
import { AppText } from '@/components/ui/AppText';
import { MixedText } from '@/components/ui/MixedText';
import { useContentText } from '@/providers/LanguageProvider';
import { getItem } from '@/services/content/learningItems';
import { getPhrase } from '@/services/content/phrases';
import { LANGUAGE_ENDONYMS } from '@/services/localization/languages';
import type { SearchHit } from '@/services/search/types';

function MatchedText({ exampleWord, matchedText, matchedLanguage }: SearchHit): ReactNode {
  const { getWordMeaning } = useContentText();
  return (
    <>
      {exampleWord && (
        <MixedText
          variant="caption"
          color="accent"
          markup={`<ja>${exampleWord}</ja> · ${getWordMeaning(exampleWord)}`}
        />
      )}
      {matchedLanguage && (
        <AppText variant="caption" color="accent" language={matchedLanguage}>
          {`${LANGUAGE_ENDONYMS[matchedLanguage]}: ${matchedText}`}
        </AppText>
      )}
    </>
  );
}

export function SearchHitRow(hit: SearchHit): ReactNode {
  const matchedText = <MatchedText {...hit} />;
  return hit.kind === 'phrase' ? (
    <PhraseRow testID="search-result" phrase={getPhrase(hit.id)} numberValue={hit.numberValue}>
      {matchedText}
    </PhraseRow>
  ) : (
    <CharacterRow testID="search-result" item={getItem(hit.id)}>
      {matchedText}
    </CharacterRow>
  );
}
