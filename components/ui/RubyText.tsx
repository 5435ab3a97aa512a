import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JapaneseFont } from '@/constants/typography';
import { useSetting } from '@/hooks/useSetting';
import { getTextLanguageProps } from '@/platform/textLanguage';
import { parseFurigana } from '@/services/content/furigana';
import { groupUnbreakableRuns } from '@/services/content/lineBreaking';

import { JapaneseText } from './JapaneseText';

const READING_SIZE_RATIO = 0.42;
const MIN_READING_SIZE = 11;

interface RubyTextProps {
  /** Furigana markup, such as `[駅|えき]はどこ`. */
  markup: string;
  size: number;
  font?: JapaneseFont;
  centered?: boolean;
}

/** Japanese text with its readings above it, or without them when the furigana setting is off. */
export function RubyText({ markup, size, font, centered }: RubyTextProps): ReactNode {
  const [showFurigana] = useSetting('showFurigana');
  const segments = parseFurigana(markup);
  const plainText = segments.map((segment) => segment.base).join('');

  if (!showFurigana || plainText === markup) {
    return (
      <JapaneseText size={size} font={font} centered={centered}>
        {plainText}
      </JapaneseText>
    );
  }

  const readingSize = Math.max(MIN_READING_SIZE, Math.round(size * READING_SIZE_RATIO));
  return (
    <View
      {...getTextLanguageProps('ja')}
      accessible
      role="group"
      aria-label={plainText}
      style={[styles.lines, centered && styles.centered]}
    >
      {groupUnbreakableRuns(segments).map((run, runIndex) => (
        <View key={runIndex} style={styles.run}>
          {run.map(({ base, reading }, segmentIndex) => (
            <View key={segmentIndex} style={styles.segment}>
              {reading && (
                <JapaneseText
                  aria-hidden
                  size={readingSize}
                  color="secondaryText"
                  style={styles.reading}
                >
                  {reading}
                </JapaneseText>
              )}
              <JapaneseText size={size} font={font}>
                {base}
              </JapaneseText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  centered: { justifyContent: 'center' },
  run: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  segment: { alignItems: 'center', flexShrink: 1 },
  reading: { marginBottom: -4 },
});
