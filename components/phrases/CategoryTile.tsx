import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePalette } from '@/providers/PaletteProvider';
import { getCategoryPhrases } from '@/services/content/phrases';
import type { Category } from '@/services/content/schemas';
import { selectHasPro } from '@/store/entitlement';

export function CategoryTile({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().surface;
  const hasPro = useAppSelector(selectHasPro);
  const phrases = getCategoryPhrases(category.id);
  const freeCount = phrases.filter((phrase) => !phrase.isPro).length;

  return (
    <Touchable
      onPress={() => router.navigate(`/phrases/category/${category.id}`)}
      style={[styles.tile, { backgroundColor }]}
    >
      <View style={styles.summary}>
        <IconBadge
          name={category.icon}
          tone={category.id === 'emergencies' ? 'danger' : 'accent'}
        />
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          {hasPro
            ? t('phrases.count', { count: phrases.length })
            : t('phrases.freeCount', { free: freeCount, total: phrases.length })}
        </AppText>
      </View>
      <AppText variant="label">{t(`categories.${category.id}`)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  count: { flex: 1, textAlign: 'right' },
});
