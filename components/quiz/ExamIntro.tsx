import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Seal } from '@/components/learning/Seal';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { HeroPanel } from '@/components/ui/Panel';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Tag } from '@/components/ui/Tag';
import { useAppSelector } from '@/hooks/useAppStore';
import { useContentText } from '@/providers/LanguageProvider';
import type { SectionId } from '@/services/content/identifiers';
import { formatScore } from '@/services/localization/formatting';
import { selectBestExamScores, selectSealedSections } from '@/store/examResults';

export function ExamIntro({
  section,
  onStart,
}: {
  section: SectionId;
  onStart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const bestScore = useAppSelector(selectBestExamScores)[section];
  const hasSeal = useAppSelector(selectSealedSections).includes(section);
  return (
    <>
      <ScrollScreen>
        <HeroPanel>
          <Seal size={140} isEarned={hasSeal} />
          <AppText role="heading" variant="subtitle" centered>
            {t(`sections.${section}`)}
          </AppText>
          <AppText color="secondaryText" centered>
            {t('exam.intro')}
          </AppText>
          {bestScore !== undefined && (
            <Tag label={t('learn.bestScore', { score: formatScore(bestScore, language) })} />
          )}
        </HeroPanel>
      </ScrollScreen>
      <Footer>
        <Button testID="quiz-start" label={t('exam.start')} onPress={onStart} />
      </Footer>
    </>
  );
}
