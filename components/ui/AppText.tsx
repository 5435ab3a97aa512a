import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { getTextLanguageProps } from '@/platform/textLanguage';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import type { Language } from '@/services/localization/languages';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Defaults to the interface language. */
  language?: Language | 'ja';
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  language,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const interfaceLanguage = useContentText().language;
  const languageProps = getTextLanguageProps(language ?? interfaceLanguage);
  return (
    <Text
      {...languageProps}
      {...textProps}
      style={[
        styles[variant],
        { color: palette[color] },
        centered && styles.centered,
        languageProps.style,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
