import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WordRow } from '@/components/characters/WordRow';
import { AppText } from '@/components/ui/AppText';
import { MixedText } from '@/components/ui/MixedText';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useContentText } from '@/providers/LanguageProvider';
import { getLesson } from '@/services/content/lessons';

export function LessonCard({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const { title, text } = useContentText().getLesson(lessonId);
  return (
    <>
      <Panel>
        <AppText variant="tag" color="accent">
          {t('learn.lesson')}
        </AppText>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <MixedText markup={text} />
      </Panel>
      <Section title={t('character.examples')}>
        <RowGroup>
          {getLesson(lessonId).examples.map(({ japanese, romaji }) => (
            <WordRow key={japanese} word={japanese} romaji={romaji} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
