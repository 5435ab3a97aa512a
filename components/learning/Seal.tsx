import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { JAPANESE_FONTS } from '@/constants/typography';
import { usePalette } from '@/providers/PaletteProvider';

/** The seal for a perfect exam, reading 満点 ("full marks"). A dashed outline until it is earned. */
export function Seal({ size, isEarned }: { size: number; isEarned: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const detailColor = isEarned ? palette.surface : palette.separator;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isEarned ? 'learn.sealEarned' : 'learn.sealMissing')}
      testID={isEarned ? 'seal' : undefined}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {isEarned && <Circle cx={50} cy={50} r={49} fill={palette.vermilion} />}
        <Circle
          cx={50}
          cy={50}
          r={44}
          fill="none"
          stroke={detailColor}
          strokeWidth={2}
          strokeDasharray={isEarned ? undefined : [5, 5]}
        />
        <G
          fill={detailColor}
          fontFamily={JAPANESE_FONTS.textbook}
          fontSize={34}
          textAnchor="middle"
        >
          <SvgText x={50} y={46}>
            満
          </SvgText>
          <SvgText x={50} y={79}>
            点
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}
