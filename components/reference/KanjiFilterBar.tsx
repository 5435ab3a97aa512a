import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { STATUS_FILTERS } from '@/services/reference/kanjiFilter';

import type { KanjiFilterProps } from './kanjiFilterProps';
import { ComponentPicker, StrokeCountPicker } from './KanjiFilterPickers';

type PickerName = 'components' | 'strokes';

export function KanjiFilterBar(filterProps: KanjiFilterProps): ReactNode {
  const { filter, onFilterChange } = filterProps;
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<PickerName>();

  function renderPickerChip(name: PickerName, selectionLabel: string | undefined): ReactNode {
    const isOpen = openPicker === name;
    return (
      <Chip
        role="button"
        aria-expanded={isOpen}
        icon={isOpen ? 'chevronUp' : 'chevronDown'}
        label={selectionLabel ?? t(`reference.${name}`)}
        isSelected={selectionLabel !== undefined}
        onPress={() => setOpenPicker(isOpen ? undefined : name)}
      />
    );
  }

  function selectStrokeCount(strokeCount: number | undefined): void {
    onFilterChange({ ...filter, strokeCount });
    setOpenPicker(undefined);
  }

  const componentCount = filter.components.length;
  return (
    <View style={styles.bar}>
      <View style={styles.inset}>
        <SearchField
          testID="kanji-filter"
          placeholder={t('reference.filterPlaceholder')}
          value={filter.query}
          onChangeText={(query) => onFilterChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.inset, styles.chips]}
      >
        {renderPickerChip(
          'components',
          componentCount > 0 ? `${t('reference.components')} · ${componentCount}` : undefined,
        )}
        {renderPickerChip(
          'strokes',
          filter.strokeCount
            ? t('reference.strokeCount', { count: filter.strokeCount })
            : undefined,
        )}
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            label={t(status === 'favorite' ? 'favorites.title' : `reference.mastery.${status}`)}
            isSelected={filter.status === status}
            onPress={() =>
              onFilterChange({ ...filter, status: filter.status === status ? undefined : status })
            }
          />
        ))}
      </ScrollView>
      {openPicker === 'components' && <ComponentPicker {...filterProps} />}
      {openPicker === 'strokes' && (
        <StrokeCountPicker value={filter.strokeCount} onChange={selectStrokeCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  inset: { paddingHorizontal: SPACING.lg },
  chips: { gap: SPACING.sm },
});
