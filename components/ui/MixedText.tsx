import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { JAPANESE_FONTS } from '@/constants/typography';
import { getTextLanguageProps } from '@/platform/textLanguage';

import { AppText, type AppTextProps } from './AppText';

interface MixedTextProps extends Omit<AppTextProps, 'children'> {
  /** Text in the interface language, with any Japanese inside `<ja>…</ja>`. */
  markup: string;
}

export function MixedText({ markup, ...textProps }: MixedTextProps): ReactNode {
  return (
    <AppText {...textProps}>
      {markup.split(/<\/?ja>/).map((run, index) => {
        const isJapanese = index % 2 === 1;
        if (!isJapanese) return run;
        return (
          <Text key={index} {...getTextLanguageProps('ja')} style={styles.japanese}>
            {run}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ japanese: { fontFamily: JAPANESE_FONTS.regular } });
