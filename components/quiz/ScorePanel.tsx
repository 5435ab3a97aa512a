import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { HeroPanel } from '@/components/ui/Panel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentText } from '@/providers/LanguageProvider';
import { type Answer, countCorrectAnswers, scoreAnswers } from '@/services/learning/answers';
import { formatScore } from '@/services/localization/formatting';

interface ScorePanelProps {
  title: string;
  hint?: string;
  answers: readonly Answer[];
  /** The illustration above the title. */
  children: ReactNode;
}

export function ScorePanel({ title, hint, answers, children }: ScorePanelProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const countText = t('quiz.scoreLine', {
    correct: countCorrectAnswers(answers),
    total: answers.length,
  });
  useAnnouncement(`${title}. ${countText}`);
  return (
    <HeroPanel>
      {children}
      <AppText role="heading" variant="subtitle" centered>
        {title}
      </AppText>
      <AppText centered>{`${countText} · ${formatScore(scoreAnswers(answers), language)}`}</AppText>
      {hint && (
        <AppText variant="detail" color="secondaryText" centered>
          {hint}
        </AppText>
      )}
    </HeroPanel>
  );
}
