import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { resetProgress } from '@/store/reset';

export function ResetRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    dispatch(resetProgress());
    setIsConfirming(false);
  }

  return (
    <>
      <LinkRow
        icon="trash"
        tone="danger"
        title={t('settings.reset')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmLabel={t('settings.resetConfirm')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
