import type { ReactNode } from 'react';

import {
  JAPANESE_FONTS,
  JAPANESE_LINE_HEIGHT_RATIO,
  type JapaneseFont,
} from '@/constants/typography';

import { AppText, type AppTextProps } from './AppText';

/** Text scaling stops at this size, so that display characters stay inside their cards. */
const MAX_SCALED_FONT_SIZE = 56;

export interface JapaneseTextProps extends Omit<AppTextProps, 'variant' | 'language'> {
  size?: number;
  font?: JapaneseFont;
}

export function JapaneseText({
  size = 17,
  font = 'regular',
  style,
  ...textProps
}: JapaneseTextProps): ReactNode {
  const fontStyle = {
    fontFamily: JAPANESE_FONTS[font],
    fontSize: size,
    lineHeight: Math.round(size * JAPANESE_LINE_HEIGHT_RATIO),
  };
  return (
    <AppText
      language="ja"
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / size)}
      {...textProps}
      style={[fontStyle, style]}
    />
  );
}
