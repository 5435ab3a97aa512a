import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContinueCard } from '@/components/learning/ContinueCard';
import { LevelRow } from '@/components/learning/LevelRow';
import { SectionPicker } from '@/components/learning/SectionPicker';
import { SectionSummary } from '@/components/learning/SectionSummary';
import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import { KANJI_SECTION_IDS, type SectionId } from '@/services/content/identifiers';
import { getSectionLevels } from '@/services/content/levels';
import { selectContinueLevel, selectCurrentSection } from '@/store/learningPath';
import { selectLevelProgress } from '@/store/levelProgress';

const INITIAL_LEVEL_COUNT = 6;

function LevelList({ section }: { section: SectionId }): ReactNode {
  const levels = getSectionLevels(section);
  const mountedLevels = useProgressiveList(levels, INITIAL_LEVEL_COUNT);
  return (
    <View style={styles.levels}>
      {mountedLevels.map((level) => (
        <LevelRow key={level.id} level={level} isLast={level.order === levels.length} />
      ))}
    </View>
  );
}

function SectionBrowser({ initialSection }: { initialSection: SectionId }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState(initialSection);
  return (
    <View style={styles.group}>
      <SectionPicker value={section} onChange={setSection} />
      <RowGroup>
        <SectionSummary section={section} />
        <LevelList key={section} section={section} />
      </RowGroup>
      {KANJI_SECTION_IDS.some((kanjiSection) => kanjiSection === section) && (
        <AppText variant="caption" color="secondaryText" centered>
          {t('learn.jlptNote')}
        </AppText>
      )}
    </View>
  );
}

export default function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const currentSection = useAppSelector(selectCurrentSection);
  const continueLevel = useAppSelector(selectContinueLevel);
  const hasProgress = Object.keys(useAppSelector(selectLevelProgress)).length > 0;
  return (
    <ScrollScreen>
      <View style={styles.group}>
        {continueLevel && <ContinueCard level={continueLevel} hasProgress={hasProgress} />}
        <RowGroup>
          <LinkRow
            icon="grid"
            title={t('reference.title')}
            subtitle={t('reference.subtitle')}
            onPress={() => router.navigate('/learn/reference')}
          />
        </RowGroup>
      </View>
      <SectionBrowser key={currentSection} initialSection={currentSection} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  levels: { paddingVertical: SPACING.sm },
});
