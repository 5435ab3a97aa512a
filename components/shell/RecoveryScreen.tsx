import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/providers/PaletteProvider';

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().background;
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <EmptyState
        icon="warning"
        title={t('errors.renderTitle')}
        message={t('errors.renderMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
