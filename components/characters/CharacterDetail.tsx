import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { PhraseSection } from '@/components/phrases/PhraseSection';
import { Footer } from '@/components/ui/Footer';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { isKanji } from '@/services/content/learningItems';
import { getLevel } from '@/services/content/levels';
import { getPhrasesContaining } from '@/services/content/phrases';
import type { LearningItem } from '@/services/content/schemas';

import { AdjacentItemButtons } from './AdjacentItemButtons';
import { CharacterFacts } from './CharacterFacts';

export function CharacterDetail({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  const level = getLevel(item.levelId);
  return (
    <>
      <Stack.Screen
        options={{
          title: `${t(`sections.${level.section}`)} · ${t('learn.level', { number: level.order })}`,
          headerRight: () => (
            <FavoriteButton itemType={isKanji(item) ? 'kanji' : 'kana'} itemId={item.id} />
          ),
        }}
      />
      <ScrollScreen>
        <CharacterFacts item={item} />
        {isKanji(item) && (
          <PhraseSection title={t('character.phrases')} phrases={getPhrasesContaining(item.char)} />
        )}
      </ScrollScreen>
      <Footer>
        <AdjacentItemButtons item={item} />
      </Footer>
    </>
  );
}
