import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/layout';
import { triggerResultHaptic } from '@/platform/haptics';
import { usePalette } from '@/providers/PaletteProvider';
import type { Stroke } from '@/services/content/schemas';
import { applyVerdict, INITIAL_TRACE_PROGRESS } from '@/services/learning/traceProgress';
import { judgeStroke, type Point } from '@/services/tracing/judgeStroke';

import { StrokeHint } from './StrokeHint';
import { TracePad } from './TracePad';
import { TraceStatus } from './TraceStatus';

export function TraceExercise({ strokes }: { strokes: readonly Stroke[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [progress, setProgress] = useState(INITIAL_TRACE_PROGRESS);
  const expectedStroke = strokes[progress.completedCount];

  function handleStrokeEnd(points: Point[]): void {
    const verdict = judgeStroke(points, strokes, progress.completedCount);
    triggerResultHaptic(verdict === 'correct');
    setProgress(applyVerdict(progress, verdict));
  }

  return (
    <View style={styles.exercise}>
      <TraceStatus progress={progress} strokeCount={strokes.length} />
      <TracePad
        strokes={strokes}
        isEnabled={expectedStroke !== undefined}
        onStrokeEnd={handleStrokeEnd}
      >
        {strokes.slice(0, progress.completedCount).map((stroke, index) => (
          <Path key={index} d={stroke.path} stroke={palette.text} />
        ))}
        {expectedStroke && progress.isHintVisible && (
          <StrokeHint key={progress.missCount} stroke={expectedStroke} />
        )}
      </TracePad>
      <ButtonRow>
        <Button
          variant="plain"
          icon="replay"
          label={t('trace.restart')}
          onPress={() => setProgress(INITIAL_TRACE_PROGRESS)}
        />
        <Button
          variant="plain"
          icon="tips"
          label={t('trace.showStroke')}
          disabled={!expectedStroke}
          onPress={() => setProgress({ ...progress, isHintVisible: true })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  exercise: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
