import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { BOLD_SVG_FONT } from '@/components/ui/svgFont';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useStrokeAnimation } from '@/hooks/useStrokeAnimation';
import { loadStrokes } from '@/platform/strokeData';
import { usePalette } from '@/providers/PaletteProvider';
import type { LearningItem } from '@/services/content/schemas';
import { createStrokeTimeline } from '@/services/strokes/timeline';

import { AnimatedStroke } from './AnimatedStroke';
import { StrokeCanvas } from './StrokeCanvas';

const DIAGRAM_SIZE = 232;

export function StrokeOrder({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const timeline = createStrokeTimeline(useAsyncValue(loadStrokes, item) ?? []);
  const { elapsedMs, replayStrokes, stepForward, stepBack } = useStrokeAnimation(timeline);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('character.strokeOrder')}>
        <StrokeCanvas strokes={timeline} size={DIAGRAM_SIZE}>
          {timeline.map((stroke, index) => (
            <AnimatedStroke
              key={index}
              stroke={stroke}
              elapsedMs={elapsedMs}
              color={palette.text}
            />
          ))}
          {timeline.map(({ label: [x, y] }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              fontSize={6}
              {...BOLD_SVG_FONT}
              fill={palette.vermilion}
            >
              {index + 1}
            </SvgText>
          ))}
        </StrokeCanvas>
      </View>
      <View style={styles.controls}>
        <IconButton icon="stepBack" label={t('character.previousStroke')} onPress={stepBack} />
        <IconButton icon="replay" label={t('character.replay')} onPress={replayStrokes} />
        <IconButton icon="stepForward" label={t('character.nextStroke')} onPress={stepForward} />
        <Button
          variant="plain"
          icon="trace"
          label={t('trace.title')}
          onPress={() =>
            router.navigate({ pathname: '/trace/[character]', params: { character: item.char } })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, marginBottom: -SPACING.sm },
  controls: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
