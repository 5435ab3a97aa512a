import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StrokeOrder } from '@/components/strokes/StrokeOrder';
import { Panel } from '@/components/ui/Panel';
import { getItem, isKanji } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';

import { CharacterHeading } from './CharacterHeading';
import { CharacterSection } from './CharacterSection';
import { KanaSections } from './KanaSections';
import { KanjiSections } from './KanjiSections';

/** The content that a study card and a detail screen share. */
export function CharacterFacts({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <CharacterHeading item={item} />
        <StrokeOrder item={item} />
      </Panel>
      {isKanji(item) ? <KanjiSections kanji={item} /> : <KanaSections kana={item} />}
      <CharacterSection
        title={t('character.lookAlikes')}
        currentItem={item}
        items={item.lookAlikes.map(getItem)}
      />
    </>
  );
}
