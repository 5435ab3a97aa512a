import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JapaneseText } from '@/components/ui/JapaneseText';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import type { Kanji } from '@/services/content/schemas';
import { getWord } from '@/services/content/words';

import { ReadingsRow } from './ReadingsRow';
import { WordRow } from './WordRow';

export function KanjiSections({ kanji }: { kanji: Kanji }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {kanji.onyomi.length > 0 && (
          <ReadingsRow title={t('character.onReadings')} readings={kanji.onyomi} />
        )}
        {kanji.kunyomi.length > 0 && (
          <ReadingsRow title={t('character.kunReadings')} readings={kanji.kunyomi} />
        )}
      </RowGroup>
      <Section title={t('character.examples')}>
        <RowGroup>
          {kanji.examples.map((word) => (
            <WordRow key={word} word={word} furigana={getWord(word).furigana} />
          ))}
        </RowGroup>
      </Section>
      {kanji.components.length > 0 && (
        <Section title={t('reference.components')}>
          <Panel style={styles.components}>
            {kanji.components.map((component) => (
              <JapaneseText key={component} size={26}>
                {component}
              </JapaneseText>
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  components: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
