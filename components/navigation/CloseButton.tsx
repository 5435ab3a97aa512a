import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { closeScreen } from './routes';

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />;
}
