import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JapaneseFont } from '@/constants/typography';
import { useSetting } from '@/hooks/useSetting';
import { getTextLanguageProps } from '@/platform/textLanguage';
import { parseFurigana } from '@/services/content/furigana';
import {
  type Cluster,
  joinBases,
  splitIntoWordGroups,
  type WordGroup,
} from '@/services/content/lineBreaking';

import { JapaneseText } from './JapaneseText';

const READING_SIZE_RATIO = 0.42;
const MIN_READING_SIZE = 11;

interface RubyTextProps {
  /** Furigana markup, such as `[駅|えき]はどこ`. */
  markup: string;
  /** Its spaces mark where lines should break. Omitted for a single word. */
  pronunciation?: string;
  size: number;
  font?: JapaneseFont;
}

function RubyCluster({
  cluster,
  size,
  font,
}: Pick<RubyTextProps, 'size' | 'font'> & { cluster: Cluster }): ReactNode {
  const readingSize = Math.max(MIN_READING_SIZE, Math.round(size * READING_SIZE_RATIO));
  return (
    <View style={styles.cluster}>
      {cluster.map(({ base, reading }, index) => (
        <View key={index} style={styles.segment}>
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
  );
}

/** Japanese text with its readings above it, or without them when the furigana setting is off. */
export function RubyText({ markup, pronunciation = '', size, font }: RubyTextProps): ReactNode {
  const [showFurigana] = useSetting('showFurigana');

  function renderGroup(group: WordGroup, groupIndex: number): ReactNode {
    const segments = group.flat();
    if (!showFurigana || segments.every((segment) => !segment.reading)) {
      return (
        <JapaneseText key={groupIndex} size={size} font={font}>
          {joinBases(segments)}
        </JapaneseText>
      );
    }
    return (
      <View key={groupIndex} style={styles.wrappingRow}>
        {group.map((cluster, clusterIndex) => (
          <RubyCluster key={clusterIndex} cluster={cluster} size={size} font={font} />
        ))}
      </View>
    );
  }

  return (
    <View
      {...getTextLanguageProps('ja')}
      accessible
      role="group"
      aria-label={joinBases(parseFurigana(markup))}
      style={styles.wrappingRow}
    >
      {splitIntoWordGroups(markup, pronunciation).map(renderGroup)}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  cluster: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  segment: { alignItems: 'center', flexShrink: 1 },
  reading: { marginBottom: -4 },
});
