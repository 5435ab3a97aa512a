import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { BOLD_SVG_FONT } from '@/components/ui/svgFont';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { usePalette } from '@/providers/PaletteProvider';
import type { StampArt } from '@/services/content/schemas';
import { getStamp } from '@/services/content/tips';

async function loadStampArt(stampId: string): Promise<StampArt | undefined> {
  const artById: Record<string, StampArt> = (await import('@/assets/stamps/art.json')).default;
  return artById[stampId];
}

/** Decorative: the station's translated name is always printed beside it. */
export function StampImage({ stampId, size }: { stampId: string; size: number }): ReactNode {
  const color = usePalette().vermilion;
  const art = useAsyncValue(loadStampArt, stampId);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path d={art?.fillPath} fill={color} fillRule="evenodd" />
        <Path
          d={art?.strokePath}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <SvgText x={60} y={98} fill={color} {...BOLD_SVG_FONT} fontSize={12} textAnchor="middle">
          {getStamp(stampId).japaneseName}
        </SvgText>
      </Svg>
    </View>
  );
}
