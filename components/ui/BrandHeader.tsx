import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

export function BrandHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Image aria-hidden source={require('@/assets/icon/icon.png')} style={styles.icon} />
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  icon: { width: 84, height: 84, borderRadius: 20, marginBottom: SPACING.sm },
});
