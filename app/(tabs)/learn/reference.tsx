import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KanaReference } from '@/components/reference/KanaReference';
import { KanjiReference } from '@/components/reference/KanjiReference';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { SPACING } from '@/constants/layout';
import { EMPTY_KANJI_FILTER } from '@/services/reference/kanjiFilter';

const TABLES = ['hiragana', 'katakana', 'kanji'] as const;

export default function ReferenceScreen(): ReactNode {
  const { t } = useTranslation();
  const [table, setTable] = useState<(typeof TABLES)[number]>('hiragana');
  const [kanaOptions, setKanaOptions] = useState({ isRomajiVisible: true, isListenMode: false });
  const [kanjiFilter, setKanjiFilter] = useState(EMPTY_KANJI_FILTER);
  return (
    <>
      <Stack.Screen options={{ title: t('reference.title') }} />
      <View style={styles.picker}>
        <OptionPicker
          label={t('reference.title')}
          options={TABLES}
          value={table}
          getOptionLabel={(option) =>
            t(option === 'kanji' ? 'reference.kanji' : `sections.${option}`)
          }
          onChange={setTable}
        />
      </View>
      {table === 'kanji' ? (
        <KanjiReference filter={kanjiFilter} onFilterChange={setKanjiFilter} />
      ) : (
        <KanaReference script={table} options={kanaOptions} onOptionsChange={setKanaOptions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
