import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JapaneseText } from '@/components/ui/JapaneseText';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';
import type { SectionId } from '@/services/content/identifiers';

const BADGE_TEXTS: Record<SectionId, string> = {
  hiragana: 'あ',
  katakana: 'ア',
  n5: 'N5',
  n4: 'N4',
  n3: 'N3',
  n2: 'N2',
  n1: 'N1',
};

interface SectionBadgeProps {
  section: SectionId;
  size: number;
  isFilled?: boolean;
}

/** A ring in the section's colour, after the line symbols of Japanese subways. */
export function SectionBadge({ section, size, isFilled }: SectionBadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderWidth: Math.round(size / 10),
          borderColor: palette[section],
          backgroundColor: isFilled ? palette[section] : palette.surface,
        },
      ]}
    >
      <JapaneseText
        font="bold"
        size={Math.round(size * 0.38)}
        maxFontSizeMultiplier={1}
        color={isFilled ? 'onAccent' : 'text'}
      >
        {BADGE_TEXTS[section]}
      </JapaneseText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
