import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { PRO_FEATURE, useProGate } from '@/hooks/useProGate';
import type { SectionId } from '@/services/content/identifiers';
import { getSectionLevels } from '@/services/content/levels';
import { getCompletedLevels } from '@/services/learning/progress';
import { selectSealedSections } from '@/store/examResults';
import { selectLevelProgress } from '@/store/levelProgress';

import { Seal } from './Seal';

const MODES = ['exam', 'practice'] as const;

export function SectionSummary({ section }: { section: SectionId }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openRoute } = useProGate(PRO_FEATURE);
  const hasSeal = useAppSelector(selectSealedSections).includes(section);
  const completedCount = getCompletedLevels(section, useAppSelector(selectLevelProgress)).length;
  const levelCount = getSectionLevels(section).length;
  const progressText = t('learn.levelsDone', { done: completedCount, total: levelCount });

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.progress}>
          <AppText role="heading" variant="subtitle">
            {t(`sections.${section}`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {progressText}
          </AppText>
          <ProgressBar
            label={progressText}
            value={completedCount}
            max={levelCount}
            color={section}
          />
        </View>
        <Seal size={64} isEarned={hasSeal} />
      </View>
      <ButtonRow>
        {MODES.map((mode) => (
          <Button
            key={mode}
            variant="secondary"
            icon={isLocked ? 'lock' : mode}
            label={t(`${mode}.title`)}
            accessibilityHint={isLocked ? t('common.needsPro') : undefined}
            onPress={() => openRoute(`/learn/${mode}/${section}`)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
});
