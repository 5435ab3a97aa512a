import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StampCollection } from '@/components/tips/StampCollection';
import { TipCard } from '@/components/tips/TipCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useDailyTip } from '@/hooks/useDailyTip';

export default function TipsScreen(): ReactNode {
  const { t } = useTranslation();
  const tip = useDailyTip();
  return (
    <ScrollScreen>
      {tip && (
        <>
          <Section title={t('tips.today')}>
            <TipCard tip={tip} />
          </Section>
          <StampCollection />
        </>
      )}
    </ScrollScreen>
  );
}
