import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import type { ConfirmDialogProps } from './confirmDialogProps';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): null {
  const { t } = useTranslation();
  const showAlert = useEffectEvent(() => {
    Alert.alert(
      title,
      message,
      [
        { text: t('common.cancel'), style: 'cancel', onPress: onCancel },
        { text: confirmLabel, style: 'destructive', onPress: onConfirm },
      ],
      { cancelable: true, onDismiss: onCancel },
    );
  });
  useEffect(() => showAlert(), []);
  return null;
}
