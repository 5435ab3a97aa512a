import { xor } from 'es-toolkit/array';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';
import { ALL_KANJI } from '@/services/content/learningItems';
import { getComponentOptions, getStrokeCounts } from '@/services/reference/kanjiFilter';

import type { KanjiFilterProps } from './kanjiFilterProps';

const MAX_WINDOW_FRACTION = 0.27;

function PickerArea({ children }: PropsWithChildren): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const backgroundColor = usePalette().fill;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight, backgroundColor }}
      contentContainerStyle={styles.options}
    >
      {children}
    </ScrollView>
  );
}

interface StrokeCountPickerProps {
  value: number | undefined;
  onChange: (strokeCount: number | undefined) => void;
}

export function StrokeCountPicker({ value, onChange }: StrokeCountPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerArea>
      {getStrokeCounts(ALL_KANJI).map((count) => (
        <Chip
          key={count}
          label={String(count)}
          aria-label={t('reference.strokeCount', { count })}
          isSelected={count === value}
          onPress={() => onChange(count === value ? undefined : count)}
        />
      ))}
    </PickerArea>
  );
}

/** Lists components by their stroke count, which is printed before each run. */
export function ComponentPicker({ filter, matches, onFilterChange }: KanjiFilterProps): ReactNode {
  const options = getComponentOptions(matches, filter.components);
  return (
    <PickerArea>
      {options.map(({ char, strokeCount }, index) => (
        <Fragment key={char}>
          {strokeCount !== options[index - 1]?.strokeCount && (
            <View style={styles.strokeCount}>
              <AppText variant="label" color="accent">
                {strokeCount}
              </AppText>
            </View>
          )}
          <Chip
            isJapanese
            label={char}
            isSelected={filter.components.includes(char)}
            onPress={() =>
              onFilterChange({ ...filter, components: xor(filter.components, [char]) })
            }
          />
        </Fragment>
      ))}
    </PickerArea>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  strokeCount: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
