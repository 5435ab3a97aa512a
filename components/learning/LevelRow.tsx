import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { useProGate } from '@/hooks/useProGate';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import type { Level } from '@/services/content/schemas';
import { formatScore } from '@/services/localization/formatting';
import { selectLevelStatus } from '@/store/learningPath';
import { selectLevelProgress } from '@/store/levelProgress';

import { LevelCharacters } from './LevelCharacters';
import { LevelRing } from './LevelRing';

const UNREACHED_LINE_OPACITY = 0.25;

export function LevelRow({ level, isLast }: { level: Level; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const backgroundColor = usePalette()[level.section];
  const title = useLevelTitle(level);
  const { openRoute } = useProGate(level);
  const status = useAppSelector((state) => selectLevelStatus(state, level));
  const bestScore = useAppSelector((state) => selectLevelProgress(state)[level.id]?.bestScore);
  const isReached = status === 'completed' || status === 'open';
  const textColor = isReached ? 'text' : 'secondaryText';

  const scoreText =
    bestScore === undefined
      ? undefined
      : t('learn.bestScore', { score: formatScore(bestScore, language) });
  const statusText = {
    completed: `${t('learn.completed')} · ${scoreText}`,
    open: scoreText,
    unreached: t('learn.unreached', { number: level.order - 1 }),
    locked: t('common.needsPro'),
  }[status];

  function renderLine(isVisible: boolean, isSolid: boolean): ReactNode {
    const opacity = isSolid ? 1 : UNREACHED_LINE_OPACITY;
    return <View style={[styles.line, isVisible && { backgroundColor, opacity }]} />;
  }

  return (
    <Touchable
      testID={`level-${level.id}`}
      onPress={() => openRoute(`/learn/level/${level.id}`)}
      style={styles.row}
    >
      <View style={styles.lineColumn}>
        {renderLine(level.order > 1, isReached)}
        <LevelRing level={level} status={status} bestScore={bestScore ?? 0} />
        {renderLine(!isLast, status === 'completed')}
      </View>
      <View style={styles.body}>
        <AppText variant="label" color={textColor}>
          {title}
        </AppText>
        <LevelCharacters level={level} color={textColor} />
        {statusText && (
          <AppText variant="caption" color={isReached ? level.section : 'secondaryText'}>
            {statusText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  lineColumn: { alignItems: 'center' },
  line: { flex: 1, width: 8 },
  body: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
