import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Tone } from './IconBadge';
import type { IconName } from './iconDefinitions';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  success: 'check',
  warning: 'clock',
  danger: 'warning',
};

interface StatusMessageProps {
  tone: Tone;
  message: string;
  detail?: string;
  testID?: string;
}

/** An inline result that screen readers announce. */
export function StatusMessage({ tone, message, detail, testID }: StatusMessageProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Fill`];
  useAnnouncement(message);
  return (
    <View role="alert" testID={testID} style={[styles.container, { backgroundColor }]}>
      <Icon name={TONE_ICONS[tone]} color={tone} size={20} />
      <View style={styles.body}>
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  body: { flex: 1 },
});
