import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TraceProgress } from '@/services/learning/traceProgress';

const STATUS_HEIGHT = 76;

/** Reserves a constant height, so that the pad does not move under the finger between strokes. */
export function TraceStatus({
  progress,
  strokeCount,
}: {
  progress: TraceProgress;
  strokeCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const minHeight = STATUS_HEIGHT * useWindowDimensions().fontScale;
  const { completedCount, isHintVisible, lastMistake } = progress;
  const isDone = completedCount === strokeCount;
  const guidance = isHintVisible ? 'hint' : (lastMistake ?? 'instruction');
  const message = t(`trace.${isDone ? 'done' : guidance}`);
  useAnnouncement(message);

  if (isDone) {
    return (
      <View testID="trace-done" style={[styles.status, { minHeight }]}>
        <IconBadge name="check" tone="success" />
        <AppText variant="subtitle" color="success" centered>
          {message}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.status, { minHeight }]}>
      <AppText variant="subtitle" centered>
        {t('trace.progress', { current: completedCount + 1, total: strokeCount })}
      </AppText>
      <AppText
        variant="detail"
        color={guidance === 'instruction' ? 'secondaryText' : 'vermilion'}
        centered
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', gap: SPACING.xs } });
