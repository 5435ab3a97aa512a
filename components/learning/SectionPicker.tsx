import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePalette } from '@/providers/PaletteProvider';
import { SECTION_IDS, type SectionId } from '@/services/content/identifiers';
import { selectSealedSections } from '@/store/examResults';

import { SectionBadge } from './SectionBadge';

export function SectionPicker({
  value,
  onChange,
}: {
  value: SectionId;
  onChange: (section: SectionId) => void;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const sealedSections = useAppSelector(selectSealedSections);
  return (
    <View role="tablist" style={styles.picker}>
      {SECTION_IDS.map((section) => (
        <Touchable
          key={section}
          role="tab"
          aria-label={t(`sections.${section}`)}
          aria-selected={section === value}
          onPress={() => onChange(section)}
          style={styles.tab}
        >
          <SectionBadge section={section} size={42} isFilled={section === value} />
          {sealedSections.includes(section) && (
            <View
              style={[
                styles.sealDot,
                { backgroundColor: palette.vermilion, borderColor: palette.background },
              ]}
            />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need 308 of a small phone's 320 points.
  picker: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -10 },
  tab: { alignItems: 'center', justifyContent: 'center' },
  sealDot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
