import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { ConfirmDialogProps } from './confirmDialogProps';
import { Panel } from './Panel';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: palette.scrim }]}>
        <Panel style={styles.dialog}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              style={{ backgroundColor: palette.danger }}
            />
          </ButtonRow>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 360, padding: SPACING.xl },
});
