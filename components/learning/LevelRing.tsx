import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/providers/PaletteProvider';
import type { Level } from '@/services/content/schemas';
import type { LevelStatus } from '@/services/learning/progress';

const SIZE = 44;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 20, strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface LevelRingProps {
  level: Level;
  status: LevelStatus;
  /** From 0 to 100. Sets the filled fraction of the ring. */
  bestScore: number;
}

export function LevelRing({ level, status, bestScore }: LevelRingProps): ReactNode {
  const palette = usePalette();
  const sectionColor = palette[level.section];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} fill={palette.surface} stroke={palette.separator} />
        <Circle
          {...RING}
          fill="none"
          stroke={sectionColor}
          strokeDasharray={[(CIRCUMFERENCE * bestScore) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
        {status === 'open' && <Circle {...RING} r={15} fill={sectionColor} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {status === 'completed' && <Icon name="check" color={level.section} />}
        {status === 'locked' && <Icon name="lock" color="secondaryText" size={18} />}
        {(status === 'open' || status === 'unreached') && (
          <AppText
            variant="label"
            maxFontSizeMultiplier={1.2}
            color={status === 'open' ? 'onAccent' : 'secondaryText'}
          >
            {level.order}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
