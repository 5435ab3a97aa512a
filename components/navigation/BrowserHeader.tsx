import type { NativeStackHeaderProps } from 'expo-router/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

/** The router's browser header has no large title, and its back button is small and untranslated. */
export function BrowserHeader({ options, navigation, back }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().background;

  if (options.headerLargeTitleEnabled) {
    return (
      <AppText role="heading" variant="title" style={[styles.largeTitle, { backgroundColor }]}>
        {options.title}
      </AppText>
    );
  }

  const backButton = back && (
    <IconButton icon="chevronLeft" label={t('common.back')} onPress={navigation.goBack} size={48} />
  );
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <View style={styles.side}>{options.headerLeft?.({}) ?? backButton}</View>
      <AppText
        role={options.title ? 'heading' : undefined}
        variant="headline"
        centered
        style={styles.title}
      >
        {options.title}
      </AppText>
      <View style={styles.side}>{options.headerRight?.({})}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  side: { minWidth: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
