import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { findKanaCounterpart } from '@/services/content/relatedItems';
import type { Kana } from '@/services/content/schemas';

import { CharacterRow } from './CharacterRow';
import { WordRow } from './WordRow';

export function KanaSections({ kana }: { kana: Kana }): ReactNode {
  const { t } = useTranslation();
  const counterpart = findKanaCounterpart(kana);
  return (
    <>
      {kana.example && (
        <Section title={t('character.examples')}>
          <RowGroup>
            <WordRow {...kana.example} />
          </RowGroup>
        </Section>
      )}
      {counterpart && (
        <Section title={t(`character.counterpart.${counterpart.script}`)}>
          <RowGroup>
            <CharacterRow item={counterpart} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
