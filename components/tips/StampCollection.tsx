import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { ALL_TIPS } from '@/services/content/tips';
import { selectStamps } from '@/store/stamps';

import { StampSlot } from './StampSlot';

export function StampCollection(): ReactNode {
  const { t } = useTranslation();
  const stamps = useAppSelector(selectStamps);
  const collectedCount = ALL_TIPS.filter((tip) => tip.stampId in stamps).length;
  return (
    <Section title={t('tips.collection')} detail={`${collectedCount} / ${ALL_TIPS.length}`}>
      {collectedCount < ALL_TIPS.length && (
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t('tips.collectionHint')}
        </AppText>
      )}
      <Grid minCellWidth={96}>
        {ALL_TIPS.map((tip) => (
          <StampSlot key={tip.id} tip={tip} isCollected={tip.stampId in stamps} />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
