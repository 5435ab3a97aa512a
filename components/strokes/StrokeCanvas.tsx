import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/providers/PaletteProvider';
import type { Stroke } from '@/services/content/schemas';
import { STROKE_GRID_SIZE } from '@/services/strokes/timeline';

const PEN_WIDTH = 3.6;
const CENTER = STROKE_GRID_SIZE / 2;

interface StrokeCanvasProps {
  strokes: readonly Stroke[];
  size: number;
  /** SVG elements drawn over the guide. Paths inherit the pen's width and caps. */
  children: ReactNode;
}

/** A writing grid with a faint guide of `strokes`. */
export function StrokeCanvas({ strokes, size, children }: StrokeCanvasProps): ReactNode {
  const { separator, strokeGuide, surface } = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STROKE_GRID_SIZE} ${STROKE_GRID_SIZE}`}>
      <G stroke={separator} strokeWidth={0.4}>
        <Rect
          x={0.5}
          y={0.5}
          width={STROKE_GRID_SIZE - 1}
          height={STROKE_GRID_SIZE - 1}
          rx={7}
          fill={surface}
        />
        <Path
          d={`M${CENTER} 0V${STROKE_GRID_SIZE}M0 ${CENTER}H${STROKE_GRID_SIZE}`}
          strokeDasharray={[2, 2]}
        />
      </G>
      <G fill="none" strokeWidth={PEN_WIDTH} strokeLinecap="round" strokeLinejoin="round">
        {strokes.map((stroke, index) => (
          <Path key={index} d={stroke.path} stroke={strokeGuide} />
        ))}
        {children}
      </G>
    </Svg>
  );
}
