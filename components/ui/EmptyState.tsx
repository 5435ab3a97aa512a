import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import type { IconName } from './iconDefinitions';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={64} />
      <AppText role="heading" variant="subtitle" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl, maxWidth: '100%' },
});
